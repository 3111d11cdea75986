//! The station's link to Yandex Disk or Google Drive, and the clients that write to them.
//!
//! A call passes down through [`Drive`], the provider's module, `session` (the access token and its
//! refresh) and `transport` (timeouts, error classes and brief retries).

mod backoff;
mod config;
mod drive;
mod encryption;
mod error;
mod google;
mod items;
mod link;
mod oauth;
mod pending_writes;
mod provider;
mod refresh;
mod revocation;
mod routes;
mod session;
mod transport;
mod yandex;

pub use config::CloudConfig;
pub use drive::{Drive, FileUpload, WriteReport, open_drive};
pub use error::DriveError;
pub use items::delete_station_items;
pub use link::CloudLinkState;
pub use provider::CloudProvider;
pub use refresh::refresh_yandex_links;
pub use revocation::revoke_link;
pub use routes::{build_public_routes, build_routes};

use crate::state::AppState;

pub async fn expire_cloud_records(state: AppState) -> anyhow::Result<()> {
    routes::purge_expired_authorizations(&state.pool).await?;
    pending_writes::purge_expired_writes(&state.pool).await?;
    items::expire_reservations(&state.pool).await?;
    Ok(())
}

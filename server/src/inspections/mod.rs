//! Inspection records. Phones create them; the server merges what they send.

mod changes;
mod drafts;
mod identifiers;
mod load;
mod log;
mod request;
mod response;
mod retry;
mod upsert;

pub use changes::{lock_station, record_changes};
pub use drafts::purge_stale_drafts;
pub use identifiers::{ClientId, Slot};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(log::list_inspections))
        .routes(routes!(
            log::get_inspection,
            upsert::put_inspection,
            drafts::delete_draft
        ))
        .routes(routes!(retry::retry_inspection))
}

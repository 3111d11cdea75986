//! Photo bytes: resumable upload, storage, download and thumbnails.

mod cleanup;
mod download;
mod files;
mod record;
mod thumbnail;
mod upload;
mod verification;

use std::path::PathBuf;

pub use cleanup::{delete_archived_originals, delete_orphaned_files, delete_station_files};
pub use files::PhotoFiles;
pub use record::{PhotoState, count_undelivered_photos};
use utoipa_axum::routes;

use crate::http::ApiRouter;

#[derive(Clone, clap::Args)]
pub struct PhotoConfig {
    /// Holds undelivered photos and thumbnails. All instances must share it.
    #[arg(long, env = "PHOTO_DIRECTORY")]
    pub photo_directory: PathBuf,
    /// The most undelivered bytes that one station may store.
    #[arg(
        long,
        env = "STATION_STORAGE_LIMIT_BYTES",
        default_value_t = 5_000_000_000
    )]
    pub station_storage_limit_bytes: i64,
    /// An upload that sends no byte for this long is ended.
    #[arg(long, env = "UPLOAD_IDLE_TIMEOUT_SECONDS", default_value_t = 60)]
    #[arg(value_parser = clap::value_parser!(u64).range(1..))]
    pub upload_idle_timeout_seconds: u64,
}

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(upload::upload_photo, download::get_photo))
        .routes(routes!(download::get_thumbnail))
}

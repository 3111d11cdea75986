//! Photo bytes: resumable upload, storage, download and thumbnails.

use std::path::PathBuf;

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
    pub upload_idle_timeout_seconds: u64,
}

//! The layout of `PHOTO_DIRECTORY`: `<kind>/<station ID>/<inspection ID>.<photo ID>.jpg`.

use std::io;
use std::path::PathBuf;

use bytes::Bytes;
use uuid::Uuid;

use super::verification::compute_sha256;
use crate::state::AppState;

pub(super) const ORIGINALS_DIRECTORY: &str = "originals";
pub(super) const THUMBNAILS_DIRECTORY: &str = "thumbnails";

pub struct PhotoFiles {
    pub original_path: PathBuf,
    pub thumbnail_path: PathBuf,
}

impl PhotoFiles {
    pub fn new(state: &AppState, station_id: Uuid, inspection_id: &str, photo_id: &str) -> Self {
        let root = &state.config.photos.photo_directory;
        let relative_path = format!("{station_id}/{inspection_id}.{photo_id}.jpg");
        Self {
            original_path: root.join(ORIGINALS_DIRECTORY).join(&relative_path),
            thumbnail_path: root.join(THUMBNAILS_DIRECTORY).join(&relative_path),
        }
    }

    /// An upload never starts beyond the end of the file, so its length is the received prefix.
    pub async fn count_received_bytes(&self) -> io::Result<i32> {
        let metadata = ignore_not_found(tokio::fs::metadata(&self.original_path).await)?;
        metadata
            .map_or(0, |metadata| metadata.len())
            .try_into()
            .map_err(io::Error::other)
    }

    pub async fn delete_original(&self) -> io::Result<()> {
        ignore_not_found(tokio::fs::remove_file(&self.original_path).await).map(drop)
    }

    /// Returns `None` when the original is missing, or no longer matches `expected_sha256`.
    pub async fn read_intact_original(&self, expected_sha256: &str) -> io::Result<Option<Bytes>> {
        let content = ignore_not_found(tokio::fs::read(&self.original_path).await)?;
        Ok(content
            .filter(|bytes| compute_sha256(bytes) == expected_sha256)
            .map(Bytes::from))
    }
}

pub(super) fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}

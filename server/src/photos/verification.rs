use std::fs::File;
use std::path::{Path, PathBuf};

use jpeg_decoder::{Decoder, ImageInfo};
use sha2::{Digest, Sha256};
use tokio::sync::Semaphore;

use super::files::ignore_not_found;
use crate::http::{ApiResult, ErrorCode, Problem};

const MAX_SIDE_LENGTH: u16 = 4096;

/// Each verification holds a whole photo in memory.
static VERIFICATION_PERMITS: Semaphore = Semaphore::const_new(32);

pub(super) fn compute_sha256(bytes: &[u8]) -> String {
    hex::encode(Sha256::digest(bytes))
}

/// Verifies a fully received file and makes it durable. An invalid file is deleted.
pub(super) async fn verify_and_sync(path: PathBuf, expected_sha256: String) -> ApiResult<()> {
    let _permit = VERIFICATION_PERMITS.acquire().await;
    let verification = tokio::task::spawn_blocking(move || {
        let bytes = ignore_not_found(std::fs::read(&path))?.unwrap_or_default();
        if let Err(problem) = verify_content(&bytes, &expected_sha256) {
            ignore_not_found(std::fs::remove_file(&path))?;
            return Err(problem);
        }
        Ok(sync_file_and_directory(&path)?)
    });
    verification.await.map_err(anyhow::Error::from)?
}

fn verify_content(bytes: &[u8], expected_sha256: &str) -> ApiResult<()> {
    let actual_sha256 = compute_sha256(bytes);
    if actual_sha256 != expected_sha256 {
        return Err(Problem::new(
            ErrorCode::ChecksumMismatch,
            format!("sha256 is {actual_sha256}, expected {expected_sha256}"),
        ));
    }
    let mut decoder = Decoder::new(bytes);
    decoder.read_info().map_err(|error| {
        Problem::new(
            ErrorCode::UnsupportedMediaType,
            format!("not a JPEG: {error}"),
        )
    })?;
    let ImageInfo { width, height, .. } = decoder.info().expect("read_info has succeeded");
    if width.max(height) > MAX_SIDE_LENGTH {
        return Err(Problem::new(
            ErrorCode::PayloadTooLarge,
            format!("{width}x{height} exceeds {MAX_SIDE_LENGTH} pixels per side"),
        ));
    }
    Ok(())
}

fn sync_file_and_directory(path: &Path) -> std::io::Result<()> {
    path.ancestors()
        .take(2)
        .try_for_each(|entry| File::open(entry)?.sync_all())
}

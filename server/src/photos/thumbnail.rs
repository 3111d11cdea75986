use std::sync::LazyLock;

use image::ImageFormat;
use image::codecs::jpeg::JpegEncoder;
use tokio::io::AsyncWriteExt;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::PhotoFiles;
use super::files::ignore_not_found;

const MAX_SIDE_LENGTH: u32 = 480;
const JPEG_QUALITY: u8 = 75;

/// Decoding dominates the server's CPU and memory, so it gets at most half of the cores.
static DECODER_PERMITS: LazyLock<Semaphore> = LazyLock::new(|| {
    Semaphore::new(
        std::thread::available_parallelism().map_or(1, |core_count| core_count.get().div_ceil(2)),
    )
});

/// Returns the thumbnail of a complete photo, creating it on first use.
///
/// Returns `None` when the original is missing or cannot be decoded.
pub(super) async fn load_or_create_thumbnail(
    files: &PhotoFiles,
) -> anyhow::Result<Option<Vec<u8>>> {
    if let Some(thumbnail) = ignore_not_found(tokio::fs::read(&files.thumbnail_path).await)? {
        return Ok(Some(thumbnail));
    }
    let permit = DECODER_PERMITS.acquire().await?;
    let Some(original) = ignore_not_found(tokio::fs::read(&files.original_path).await)? else {
        // The delivery job may have replaced the original by its thumbnail during the wait.
        return Ok(ignore_not_found(
            tokio::fs::read(&files.thumbnail_path).await,
        )?);
    };
    let encoding = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        encode_thumbnail(&original)
            .inspect_err(|error| tracing::warn!(%error, "cannot create a thumbnail"))
            .ok()
    });
    let thumbnail = encoding.await?;
    if let Some(bytes) = &thumbnail {
        save_thumbnail(files, bytes).await?;
    }
    Ok(thumbnail)
}

fn encode_thumbnail(original: &[u8]) -> image::ImageResult<Vec<u8>> {
    let image = image::load_from_memory_with_format(original, ImageFormat::Jpeg)?;
    let mut bytes = Vec::new();
    image
        .thumbnail(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH)
        .write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY))?;
    Ok(bytes)
}

/// The temporary file is among the originals, where the orphan job deletes it after a crash.
async fn save_thumbnail(files: &PhotoFiles, bytes: &[u8]) -> std::io::Result<()> {
    let temporary_path = files
        .original_path
        .with_file_name(Uuid::new_v4().to_string());
    let mut file = tokio::fs::File::create(&temporary_path).await?;
    file.write_all(bytes).await?;
    file.sync_all().await?;
    tokio::fs::create_dir_all(files.thumbnail_path.with_file_name("")).await?;
    tokio::fs::rename(temporary_path, &files.thumbnail_path).await
}

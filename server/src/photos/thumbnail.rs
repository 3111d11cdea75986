use std::sync::LazyLock;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GrayImage, RgbImage};
use jpeg_decoder::{Decoder, PixelFormat};
use tokio::io::AsyncWriteExt;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::PhotoFiles;
use super::files::ignore_not_found;

const MAX_SIDE_LENGTH: u16 = 480;
const JPEG_QUALITY: u8 = 75;

/// Decoding dominates the server's CPU and memory, so it gets at most half of the cores.
static DECODER_PERMITS: LazyLock<Semaphore> = LazyLock::new(|| {
    Semaphore::new(
        std::thread::available_parallelism().map_or(1, |core_count| core_count.get().div_ceil(2)),
    )
});

/// Returns `None` when there is neither a saved thumbnail nor an original that can be decoded.
pub(super) async fn load_thumbnail(files: &PhotoFiles) -> anyhow::Result<Option<Vec<u8>>> {
    // The original comes first, because the delivery job saves the thumbnail before deleting it.
    match create_thumbnail(files).await? {
        None => Ok(ignore_not_found(
            tokio::fs::read(&files.thumbnail_path).await,
        )?),
        thumbnail => Ok(thumbnail),
    }
}

/// Only an archived photo gets a thumbnail file, so none outlives a deleted draft.
pub(super) async fn save_thumbnail(files: &PhotoFiles) -> anyhow::Result<()> {
    let Some(bytes) = create_thumbnail(files).await? else {
        return Ok(());
    };
    // The temporary file is among the originals, where the orphan job deletes it after a crash.
    let temporary_path = files
        .original_path
        .with_file_name(Uuid::new_v4().to_string());
    let mut file = tokio::fs::File::create(&temporary_path).await?;
    file.write_all(&bytes).await?;
    // `sync_all` does not report the failure of a buffered write.
    file.flush().await?;
    file.sync_all().await?;
    tokio::fs::create_dir_all(files.thumbnail_path.with_file_name("")).await?;
    Ok(tokio::fs::rename(temporary_path, &files.thumbnail_path).await?)
}

/// Returns `None` when the original is missing or cannot be decoded.
async fn create_thumbnail(files: &PhotoFiles) -> anyhow::Result<Option<Vec<u8>>> {
    // A request for a saved thumbnail must not wait for a decoder.
    if !tokio::fs::try_exists(&files.original_path).await? {
        return Ok(None);
    }
    let permit = DECODER_PERMITS.acquire().await?;
    let Some(original) = ignore_not_found(tokio::fs::read(&files.original_path).await)? else {
        return Ok(None);
    };
    let encoding = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        encode_thumbnail(&original)
            .inspect_err(|error| tracing::warn!(%error, "cannot create a thumbnail"))
            .ok()
    });
    Ok(encoding.await?)
}

fn encode_thumbnail(original: &[u8]) -> anyhow::Result<Vec<u8>> {
    let mut image = decode_downscaled(original)?;
    if image.width().max(image.height()) > MAX_SIDE_LENGTH.into() {
        image = image.thumbnail(MAX_SIDE_LENGTH.into(), MAX_SIDE_LENGTH.into());
    }
    let mut bytes = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY))?;
    Ok(bytes)
}

/// Scales by 1/2, 1/4 or 1/8 while decoding, which the decoder of `image` cannot do. That is several
/// times faster than resizing, and takes the app's 1920 pixels straight to `MAX_SIDE_LENGTH`.
fn decode_downscaled(jpeg: &[u8]) -> anyhow::Result<DynamicImage> {
    let mut decoder = Decoder::new(jpeg);
    let (width, height) = decoder.scale(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH)?;
    let (width, height, pixels) = (width.into(), height.into(), decoder.decode()?);
    let image = match decoder.info().map(|info| info.pixel_format) {
        Some(PixelFormat::RGB24) => RgbImage::from_raw(width, height, pixels).map(Into::into),
        Some(PixelFormat::L8) => GrayImage::from_raw(width, height, pixels).map(Into::into),
        _ => None,
    };
    image.context("the pixel format is neither RGB nor 8-bit grayscale")
}

use bytes::Bytes;
use image::codecs::jpeg::JpegEncoder;
use image::{GrayImage, Luma};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

#[derive(Clone)]
pub struct TestPhoto {
    pub id: String,
    pub slot: String,
    pub version: u32,
    pub taken_at: &'static str,
    pub bytes: Bytes,
}

impl TestPhoto {
    /// Returns a photo with unique content for the slot at `slot_index`, from 0 to 7.
    pub fn new(slot_index: usize, version: u32) -> Self {
        Self {
            id: generate_id(),
            slot: format!(
                "{}-{}",
                ["entry", "exit"][slot_index / 4],
                slot_index % 4 + 1
            ),
            version,
            taken_at: "2025-01-09T11:06:00Z",
            bytes: encode_jpeg(64, 48),
        }
    }

    pub fn build_record(&self, author_id: Uuid) -> Value {
        json!({
            "id": self.id,
            "slot": self.slot,
            "version": self.version,
            "takenAt": self.taken_at,
            "byteCount": self.bytes.len(),
            "sha256": hex::encode(Sha256::digest(&self.bytes)),
            "authorId": author_id,
        })
    }
}

pub fn generate_id() -> String {
    Uuid::new_v4().simple().to_string()[..21].to_owned()
}

/// Returns a JPEG of random noise.
pub fn encode_jpeg(width: u32, height: u32) -> Bytes {
    let mut bytes = Vec::new();
    let image = GrayImage::from_fn(width, height, |_, _| Luma([rand::random()]));
    image
        .write_with_encoder(JpegEncoder::new(&mut bytes))
        .unwrap();
    bytes.into()
}

use std::collections::HashSet;
use std::hash::Hash;

use chrono::{DateTime, Datelike, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ClientId, Slot};
use crate::http::{ApiResult, ErrorCode, Problem};
use crate::validation::{
    is_safe_path_segment, validate_coordinates, validate_range, validate_text,
};

pub(super) const MAX_PLATE_LENGTH: usize = 12;
const MAX_PHOTO_BYTE_COUNT: i32 = 5 * 1024 * 1024;

/// An inspection as one phone knows it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct InspectionUpsert {
    pub station_id: Uuid,
    pub expert_id: Option<Uuid>,
    pub plate: String,
    /// The plate with script, spaces and look-alikes folded by the app; `search` matches it.
    pub plate_search_key: String,
    pub note: Option<String>,
    pub entry_started_at: DateTime<Utc>,
    pub exit_finished_at: Option<DateTime<Utc>>,
    /// Null for a draft. Acceptance needs all eight photos, and freezes every field but `photos`.
    pub accepted_at: Option<DateTime<Utc>>,
    pub utc_offset_minutes: i32,
    pub lat: f64,
    pub lon: f64,
    pub distance_meters: Option<i32>,
    pub date_directory_name: String,
    pub directory_name: String,
    /// The eight names on the drive, in slot order.
    pub file_names: Vec<String>,
    /// The current photo of each filled slot.
    pub photos: Vec<PhotoUpsert>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PhotoUpsert {
    pub id: ClientId,
    pub slot: Slot,
    pub version: i32,
    pub taken_at: DateTime<Utc>,
    pub byte_count: i32,
    /// Lower-case hexadecimal.
    pub sha256: String,
    /// On a shared phone, the author may not be the caller.
    pub author_id: Option<Uuid>,
}

impl InspectionUpsert {
    pub fn validate(&self) -> ApiResult<()> {
        validate_text("plate", &self.plate, 4..=MAX_PLATE_LENGTH)?;
        validate_text(
            "plateSearchKey",
            &self.plate_search_key,
            1..=MAX_PLATE_LENGTH,
        )?;
        validate_text("note", self.note.as_deref().unwrap_or_default(), 0..=200)?;
        validate_time("entryStartedAt", Some(self.entry_started_at))?;
        validate_time("exitFinishedAt", self.exit_finished_at)?;
        validate_time("acceptedAt", self.accepted_at)?;
        validate_range(
            "utcOffsetMinutes",
            self.utc_offset_minutes,
            -12 * 60..=14 * 60,
        )?;
        validate_coordinates(self.lat, self.lon)?;
        validate_range(
            "distanceMeters",
            self.distance_meters.unwrap_or_default(),
            0..=i32::MAX,
        )?;
        self.validate_names()?;
        self.validate_photos()
    }

    fn validate_names(&self) -> ApiResult<()> {
        validate_range(
            "length of fileNames",
            self.file_names.len(),
            Slot::COUNT..=Slot::COUNT,
        )?;
        validate_distinct("fileNames", self.file_names.iter())?;
        let mut names = self
            .file_names
            .iter()
            .chain([&self.date_directory_name, &self.directory_name]);
        match names.find(|name| !is_safe_path_segment(name)) {
            Some(name) => Err(Problem::invalid_request(format!(
                "{name:?} is not a safe path segment"
            ))),
            None => Ok(()),
        }
    }

    fn validate_photos(&self) -> ApiResult<()> {
        let min_photo_count = if self.accepted_at.is_some() {
            Slot::COUNT
        } else {
            0
        };
        validate_range(
            "length of photos",
            self.photos.len(),
            min_photo_count..=Slot::COUNT,
        )?;
        validate_distinct("photos.slot", self.photos.iter().map(|photo| photo.slot))?;
        validate_distinct(
            "photos.id",
            self.photos.iter().map(|photo| photo.id.as_str()),
        )?;
        self.photos.iter().try_for_each(PhotoUpsert::validate)
    }
}

impl PhotoUpsert {
    fn validate(&self) -> ApiResult<()> {
        if self.byte_count > MAX_PHOTO_BYTE_COUNT {
            let detail = format!(
                "byteCount {} exceeds {MAX_PHOTO_BYTE_COUNT}",
                self.byte_count
            );
            return Err(Problem::new(ErrorCode::PayloadTooLarge, detail));
        }
        let is_hexadecimal = self
            .sha256
            .bytes()
            .all(|byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f'));
        if self.sha256.len() != 64 || !is_hexadecimal {
            return Err(Problem::invalid_request(
                "sha256 is not 64 lower-case hexadecimal digits",
            ));
        }
        validate_range("byteCount", self.byte_count, 1..=MAX_PHOTO_BYTE_COUNT)?;
        validate_range("version", self.version, 1..=10_000)?;
        validate_time("takenAt", Some(self.taken_at))
    }
}

/// The range is wide, because a phone with a wrong clock must still deliver its photos.
fn validate_time(field_name: &str, time: Option<DateTime<Utc>>) -> ApiResult<()> {
    time.map_or(Ok(()), |time| {
        validate_range(&format!("year of {field_name}"), time.year(), 1970..=2200)
    })
}

fn validate_distinct<T: Hash + Eq>(
    field_name: &str,
    mut values: impl Iterator<Item = T>,
) -> ApiResult<()> {
    let mut seen_values = HashSet::new();
    if values.all(|value| seen_values.insert(value)) {
        return Ok(());
    }
    Err(Problem::invalid_request(format!(
        "{field_name} has a repeated value"
    )))
}

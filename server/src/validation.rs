//! Checks on request fields that several features share.

use std::ops::RangeInclusive;

use crate::http::{ApiResult, Problem};

const MAX_PATH_SEGMENT_LENGTH: usize = 100;

/// Checks the character count of `value`. NUL is refused because PostgreSQL cannot store it.
pub fn validate_text(
    field_name: &str,
    value: &str,
    length: RangeInclusive<usize>,
) -> ApiResult<()> {
    if value.contains('\0') {
        return Err(Problem::invalid_request(format!(
            "{field_name} contains NUL"
        )));
    }
    validate_range(
        &format!("length of {field_name}"),
        value.chars().count(),
        length,
    )
}

pub fn validate_range<T>(field_name: &str, value: T, range: RangeInclusive<T>) -> ApiResult<()>
where
    T: PartialOrd + std::fmt::Debug,
{
    if range.contains(&value) {
        return Ok(());
    }
    Err(Problem::invalid_request(format!(
        "{field_name} is {value:?}, expected {range:?}"
    )))
}

pub fn validate_coordinates(lat: f64, lon: f64) -> ApiResult<()> {
    validate_range("lat", lat, -90.0..=90.0)?;
    validate_range("lon", lon, -180.0..=180.0)
}

/// Whether `name` can be one file or directory name on either drive.
pub fn is_safe_path_segment(name: &str) -> bool {
    let has_reserved_character = name
        .chars()
        .any(|character| character.is_control() || "/\\:".contains(character));
    (1..=MAX_PATH_SEGMENT_LENGTH).contains(&name.chars().count())
        && name == name.trim()
        && !matches!(name, "." | "..")
        && !has_reserved_character
}

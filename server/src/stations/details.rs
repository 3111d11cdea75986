use std::ops::RangeInclusive;

use axum::extract::State;
use chrono_tz::Tz;
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::accounts::{Account, load_account};
use crate::auth::Administrator;
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, Json, Problem};
use crate::state::AppState;
use crate::validation::{validate_coordinates, validate_text};

const NAME_LENGTH: RangeInclusive<usize> = 2..=80;
const REGISTRY_NO_LENGTH: RangeInclusive<usize> = 0..=20;

/// The fields of a station that its administrator enters.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct StationDetails {
    pub name: String,
    pub registry_no: Option<String>,
    pub lat: f64,
    pub lon: f64,
    /// An IANA name, such as `Europe/Moscow`.
    pub time_zone: String,
}

impl StationDetails {
    /// Returns the details as they are stored, or a problem that names the invalid field.
    pub fn normalize_fields(self) -> ApiResult<Self> {
        let name = normalize_text(&self.name);
        let registry_no = normalize_text(self.registry_no.as_deref().unwrap_or_default());
        validate_text("name", &name, NAME_LENGTH)?;
        validate_text("registryNo", &registry_no, REGISTRY_NO_LENGTH)?;
        validate_coordinates(self.lat, self.lon)?;
        if self.time_zone.parse::<Tz>().is_err() {
            return Err(Problem::invalid_request(
                "timeZone is not an IANA time zone name",
            ));
        }
        Ok(Self {
            name,
            registry_no: (!registry_no.is_empty()).then_some(registry_no),
            ..self
        })
    }
}

fn normalize_text(input: &str) -> String {
    let words: Vec<&str> = input.split_whitespace().collect();
    words.join(" ").nfc().collect()
}

/// Replaces the station's details. Existing inspections keep their coordinates and UTC offset.
#[utoipa::path(put, path = "/station", request_body = StationDetails, responses((status = OK, body = Account)))]
pub(super) async fn update_station(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Json(details): Json<StationDetails>,
) -> ApiResult<Json<Account>> {
    let details = details.normalize_fields()?;
    sqlx::query!(
        "UPDATE stations SET name = $2, registry_no = $3, lat = $4, lon = $5, time_zone = $6
         WHERE station_id = $1",
        administrator.station_id,
        details.name,
        details.registry_no,
        details.lat,
        details.lon,
        details.time_zone,
    )
    .execute(&state.pool)
    .await?;
    publish_event(&state.pool, administrator.station_id, Event::AccountChanged).await?;
    Ok(Json(
        load_account(&state.pool, administrator.user_id).await?,
    ))
}

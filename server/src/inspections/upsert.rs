use axum::extract::State;
use sqlx::PgConnection;

use super::load::load_inspection;
use super::request::{InspectionUpsert, PhotoUpsert};
use super::response::Inspection;
use super::{ClientId, Slot, lock_station};
use crate::auth::Member;
use crate::delivery;
use crate::http::{ApiResult, ErrorCode, Json, Path, Problem};
use crate::state::AppState;

/// Creates or updates an inspection, and returns the merged result. Repeating it is harmless.
///
/// A photo must be listed here before its bytes are sent. In each slot, the photo with the greatest
/// (`version`, `takenAt`, `id`) is current.
#[utoipa::path(put, path = "/inspections/{id}", responses((status = OK, body = Inspection)), params(("id" = ClientId, Path)))]
pub(super) async fn put_inspection(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<ClientId>,
    Json(mut inspection): Json<InspectionUpsert>,
) -> ApiResult<Json<Inspection>> {
    let (station_id, inspection_id) = (member.station_id, id.as_str());
    if inspection.station_id != station_id {
        return Err(Problem::new(
            ErrorCode::NotStationMember,
            "stationId is not the caller's station",
        ));
    }
    inspection.validate()?;

    let mut transaction = state.pool.begin().await?;
    lock_station(&mut transaction, station_id).await?;
    let stored = load_stored_state(&mut transaction, inspection_id, &inspection).await?;
    inspection
        .photos
        .retain(|photo| !stored.photo_ids.iter().any(|id| id == photo.id.as_str()));
    check_storage_limit(&state, &stored, &inspection.photos)?;
    if !stored.is_accepted {
        if inspection.accepted_at.is_some() {
            inspection.directory_name =
                find_free_directory_name(&mut transaction, &inspection).await?;
        }
        save_fields(&mut transaction, inspection_id, &inspection).await?;
    }
    for photo in &inspection.photos {
        insert_photo(&mut transaction, inspection_id, &inspection, photo).await?;
    }
    if stored.is_accepted || inspection.accepted_at.is_some() {
        delivery::schedule_delivery(&mut transaction, station_id, inspection_id).await?;
    }
    let merged = load_inspection(&state, &mut transaction, station_id, inspection_id).await?;
    transaction.commit().await?;
    Ok(Json(merged))
}

struct StoredState {
    is_accepted: bool,
    photo_ids: Vec<String>,
    /// The size of the station's photos that are not archived, received or not.
    station_byte_count: i64,
}

/// Also refuses another station's inspection, and a new one that started after the access period.
async fn load_stored_state(
    transaction: &mut PgConnection,
    inspection_id: &str,
    inspection: &InspectionUpsert,
) -> ApiResult<StoredState> {
    let row = sqlx::query!(
        r#"SELECT inspections.station_id AS "owner_station_id?",
                  accepted_at IS NOT NULL AS "is_accepted!",
                  greatest(trial_ends_at, paid_until) AS "access_ends_at!",
                  ARRAY(SELECT photo_id FROM photos WHERE inspection_id = $2) AS "photo_ids!",
                  (
                      SELECT coalesce(sum(byte_count), 0) FROM photos
                      WHERE station_id = $1 AND state <> 'archived'
                  ) AS "station_byte_count!"
           FROM stations LEFT JOIN inspections ON inspection_id = $2
           WHERE stations.station_id = $1"#,
        inspection.station_id,
        inspection_id,
    )
    .fetch_one(transaction)
    .await?;
    match row.owner_station_id {
        Some(station_id) if station_id != inspection.station_id => {
            Err(Problem::not_found("inspection"))
        }
        None if inspection.entry_started_at > row.access_ends_at => Err(Problem::new(
            ErrorCode::SubscriptionExpired,
            format!(
                "entryStartedAt is after the end of access, {}",
                row.access_ends_at
            ),
        )),
        _ => Ok(StoredState {
            is_accepted: row.is_accepted,
            photo_ids: row.photo_ids,
            station_byte_count: row.station_byte_count,
        }),
    }
}

fn check_storage_limit(
    state: &AppState,
    stored: &StoredState,
    new_photos: &[PhotoUpsert],
) -> ApiResult<()> {
    let limit = state.config.photos.station_storage_limit_bytes;
    let new_byte_count: i64 = new_photos
        .iter()
        .map(|photo| i64::from(photo.byte_count))
        .sum();
    if new_byte_count > 0 && stored.station_byte_count + new_byte_count > limit {
        return Err(Problem::new(
            ErrorCode::StorageLimitReached,
            format!("the station's undelivered photos would exceed {limit} bytes"),
        ));
    }
    Ok(())
}

/// The same plate in the same minute gets the suffix `_2`, `_3` and so on.
async fn find_free_directory_name(
    transaction: &mut PgConnection,
    inspection: &InspectionUpsert,
) -> sqlx::Result<String> {
    let reserved_names = sqlx::query_scalar!(
        "SELECT directory_name FROM inspections
         WHERE station_id = $1 AND date_directory_name = $2 AND starts_with(directory_name, $3)
           AND accepted_at IS NOT NULL",
        inspection.station_id,
        inspection.date_directory_name,
        inspection.directory_name,
    )
    .fetch_all(transaction)
    .await?;
    let mut name = inspection.directory_name.clone();
    let mut suffix = 1;
    while reserved_names.contains(&name) {
        suffix += 1;
        name = format!("{}_{suffix}", inspection.directory_name);
    }
    Ok(name)
}

/// An `expertId` that is not a member of the station, such as a deleted account, is stored as NULL.
async fn save_fields(
    transaction: &mut PgConnection,
    inspection_id: &str,
    inspection: &InspectionUpsert,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO inspections (
             inspection_id, station_id, expert_id, entry_started_at, utc_offset_minutes, lat, lon,
             distance_meters, plate, plate_search_key, note, exit_finished_at, accepted_at,
             date_directory_name, directory_name, file_names
         )
         VALUES (
             $1, $2, (SELECT user_id FROM users WHERE user_id = $3 AND station_id = $2),
             $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16
         )
         ON CONFLICT (inspection_id) DO UPDATE
         SET distance_meters = $8, plate = $9, plate_search_key = $10, note = $11,
             exit_finished_at = $12, accepted_at = $13, date_directory_name = $14,
             directory_name = $15, file_names = $16, updated_at = now()
         WHERE inspections.station_id = $2",
        inspection_id,
        inspection.station_id,
        inspection.expert_id,
        inspection.entry_started_at,
        inspection.utc_offset_minutes,
        inspection.lat,
        inspection.lon,
        inspection.distance_meters,
        inspection.plate,
        inspection.plate_search_key,
        inspection.note,
        inspection.exit_finished_at,
        inspection.accepted_at,
        inspection.date_directory_name,
        inspection.directory_name,
        &inspection.file_names,
    )
    .execute(transaction)
    .await?;
    match result.rows_affected() {
        0 => Err(Problem::not_found("inspection")),
        _ => Ok(()),
    }
}

async fn insert_photo(
    transaction: &mut PgConnection,
    inspection_id: &str,
    inspection: &InspectionUpsert,
    photo: &PhotoUpsert,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO photos (
             inspection_id, station_id, photo_id, slot, version, taken_at, byte_count, sha256,
             author_id
         )
         VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8,
             (SELECT user_id FROM users WHERE user_id = $9 AND station_id = $2)
         )",
        inspection_id,
        inspection.station_id,
        photo.id.as_str(),
        photo.slot as Slot,
        photo.version,
        photo.taken_at,
        photo.byte_count,
        photo.sha256,
        photo.author_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

//! Builds responses from the rows of inspections, photos and destinations.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use super::Slot;
use super::response::{DeliveryDelay, Destination, Inspection, Photo, PhotoVersion};
use crate::cloud::CloudProvider;
use crate::delivery::DeliveryDelayReason;
use crate::http::{ApiResult, Problem};
use crate::photos::{PhotoFiles, PhotoState};
use crate::state::AppState;

type ByInspectionId<T> = HashMap<String, Vec<T>>;

pub(super) async fn load_inspection(
    state: &AppState,
    connection: &mut PgConnection,
    station_id: Uuid,
    inspection_id: &str,
) -> ApiResult<Inspection> {
    let mut inspections =
        load_inspections(state, connection, station_id, &[inspection_id.to_owned()]).await?;
    inspections
        .pop()
        .ok_or_else(|| Problem::not_found("inspection"))
}

/// Returns the inspections newest first.
///
/// `revision` is read before the photos, so a concurrent change makes a response newer than its
/// revision, never older, and the change feed then sends the inspection again.
pub(super) async fn load_inspections(
    state: &AppState,
    connection: &mut PgConnection,
    station_id: Uuid,
    inspection_ids: &[String],
) -> ApiResult<Vec<Inspection>> {
    let rows = sqlx::query!(
        r#"SELECT inspection_id, expert_id, users.email AS "expert_email?", plate, note,
                  entry_started_at, exit_finished_at, accepted_at, utc_offset_minutes, lat, lon,
                  distance_meters, directory_name, revision,
                  delay_reason AS "delay_reason?: DeliveryDelayReason",
                  attempt_count AS "attempt_count?",
                  CASE WHEN lease_id IS NULL THEN due_at END AS next_attempt_at
           FROM inspections
           LEFT JOIN delivery_jobs USING (inspection_id)
           LEFT JOIN users ON user_id = expert_id
           WHERE inspections.station_id = $1 AND inspection_id = ANY($2)
           ORDER BY entry_started_at DESC, inspection_id DESC"#,
        station_id,
        inspection_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut photos = load_photos(state, connection, inspection_ids).await?;
    let has_accepted_inspection = rows.iter().any(|row| row.accepted_at.is_some());
    let mut destinations = if has_accepted_inspection {
        load_destinations(connection, inspection_ids).await?
    } else {
        HashMap::new()
    };

    let inspections = rows.into_iter().map(|row| Inspection {
        photos: photos.remove(&row.inspection_id).unwrap_or_default(),
        destinations: destinations.remove(&row.inspection_id).unwrap_or_default(),
        id: row.inspection_id,
        station_id,
        expert_id: row.expert_id,
        expert_email: row.expert_email,
        plate: row.plate,
        note: row.note,
        entry_started_at: row.entry_started_at,
        exit_finished_at: row.exit_finished_at,
        accepted_at: row.accepted_at,
        utc_offset_minutes: row.utc_offset_minutes,
        lat: row.lat,
        lon: row.lon,
        distance_meters: row.distance_meters,
        directory_name: row.directory_name,
        revision: row.revision,
        delivery_delay: row.delay_reason.map(|reason| DeliveryDelay {
            reason,
            attempts: row.attempt_count.unwrap_or_default(),
            next_attempt_at: row.next_attempt_at,
        }),
    });
    Ok(inspections.collect())
}

async fn load_photos(
    state: &AppState,
    connection: &mut PgConnection,
    inspection_ids: &[String],
) -> ApiResult<ByInspectionId<Photo>> {
    let rows = sqlx::query!(
        r#"SELECT station_id, inspection_id, photo_id, slot AS "slot: Slot", version, taken_at,
                  byte_count, sha256, state AS "state: PhotoState", author_id,
                  (SELECT email FROM users WHERE user_id = author_id) AS author_email
           FROM photos
           WHERE inspection_id = ANY($1)
           ORDER BY slot, version DESC, taken_at DESC, photo_id DESC"#,
        inspection_ids,
    )
    .fetch_all(connection)
    .await?;

    let mut photos_by_inspection = ByInspectionId::<Photo>::new();
    for row in rows {
        let identity = PhotoVersion {
            id: row.photo_id,
            version: row.version,
            taken_at: row.taken_at,
            author_id: row.author_id,
            author_email: row.author_email,
        };
        let photos = photos_by_inspection
            .entry(row.inspection_id.clone())
            .or_default();
        if let Some(current_photo) = photos.last_mut().filter(|photo| photo.slot == row.slot) {
            current_photo.earlier_versions.push(identity);
            continue;
        }
        let received_bytes = match row.state {
            PhotoState::Receiving => {
                PhotoFiles::new(state, row.station_id, &row.inspection_id, &identity.id)
                    .count_received_bytes()
                    .await?
            }
            _ => row.byte_count,
        };
        photos.push(Photo {
            identity,
            slot: row.slot,
            byte_count: row.byte_count,
            sha256: row.sha256,
            state: row.state,
            received_bytes,
            earlier_versions: Vec::new(),
        });
    }
    Ok(photos_by_inspection)
}

async fn load_destinations(
    connection: &mut PgConnection,
    inspection_ids: &[String],
) -> sqlx::Result<ByInspectionId<Destination>> {
    let rows = sqlx::query!(
        r#"SELECT inspection_id, provider AS "provider: CloudProvider", account_label, display_path,
                  web_url,
                  ARRAY(
                      SELECT slot FROM current_photos photo
                      WHERE photo.inspection_id = destinations.inspection_id
                        AND photo.account_key = destinations.account_key
                  ) AS "slots!: Vec<Slot>"
           FROM destinations
           WHERE inspection_id = ANY($1)"#,
        inspection_ids,
    )
    .fetch_all(connection)
    .await?;

    let mut destinations = ByInspectionId::new();
    for row in rows.into_iter().filter(|row| !row.slots.is_empty()) {
        destinations
            .entry(row.inspection_id)
            .or_default()
            .push(Destination {
                provider: row.provider,
                account_label: row.account_label,
                path: row.display_path,
                web_url: row.web_url,
                slots: row.slots,
            });
    }
    Ok(destinations)
}

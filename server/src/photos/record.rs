use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::PhotoFiles;
use crate::http::{ApiResult, Problem};
use crate::inspections::{ClientId, Slot};
use crate::state::AppState;

/// How far a photo has come.
///
/// - `receiving`: the server waits for its bytes.
/// - `stored`: verified and durable on the server.
/// - `delivered`: confirmed by the drive.
/// - `archived`: the drive has confirmed all eight, so the server keeps only a thumbnail.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "photo_state", rename_all = "snake_case")]
pub enum PhotoState {
    Receiving,
    Stored,
    Delivered,
    Archived,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub(super) struct SlotPath {
    pub id: ClientId,
    pub slot: Slot,
}

pub(super) struct PhotoRecord {
    pub station_id: Uuid,
    pub inspection_id: String,
    pub photo_id: String,
    pub byte_count: i32,
    pub sha256: String,
    pub state: PhotoState,
    pub account_key: Option<String>,
    pub remote_id: Option<String>,
}

impl PhotoRecord {
    pub fn locate_files(&self, state: &AppState) -> PhotoFiles {
        PhotoFiles::new(state, self.station_id, &self.inspection_id, &self.photo_id)
    }
}

pub(super) async fn find_current_photo(
    state: &AppState,
    station_id: Uuid,
    path: &SlotPath,
) -> ApiResult<PhotoRecord> {
    sqlx::query_as!(
        PhotoRecord,
        r#"SELECT station_id AS "station_id!", inspection_id AS "inspection_id!",
                  photo_id AS "photo_id!", byte_count AS "byte_count!", sha256 AS "sha256!",
                  state AS "state!: PhotoState", account_key, remote_id
           FROM current_photos
           WHERE station_id = $1 AND inspection_id = $2 AND slot = $3"#,
        station_id,
        path.id.as_str(),
        path.slot as Slot,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Problem::not_found("photo"))
}

/// Counts the slots, of drafts too, whose current photo no drive has confirmed.
pub async fn count_undelivered_photos(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM current_photos
           WHERE state IN ('receiving', 'stored') AND inspection_id = ANY(ARRAY(
               SELECT inspection_id FROM photos WHERE station_id = $1 AND state <> 'archived'
           ))"#,
        station_id,
    )
    .fetch_one(executor)
    .await
}

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;

use super::authorship::remove_authors_from_batch;
use crate::auth::{Administrator, Caller, Role};
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::inspections::lock_station;
use crate::photos::count_undelivered_photos;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct StationDeletionPreview {
    /// Photos that the server knows of and the drive has not confirmed.
    undelivered_photo_count: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct AccountDeletionRequest {
    /// The administrator's confirmation. Case, spaces and punctuation are ignored.
    station_name: Option<String>,
}

/// Reports what the administrator would lose by deleting their account.
#[utoipa::path(get, path = "/account/deletion", responses((status = OK, body = StationDeletionPreview)))]
pub(super) async fn preview_station_deletion(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
) -> ApiResult<Json<StationDeletionPreview>> {
    let undelivered_photo_count =
        count_undelivered_photos(&state.pool, administrator.station_id).await?;
    Ok(Json(StationDeletionPreview {
        undelivered_photo_count,
    }))
}

/// Deletes the caller's account. Files on the drive stay.
///
/// An expert's inspections remain, without their author. An administrator's request deletes the
/// station and all its members: access ends at once, and a scheduled job purges the remaining data.
#[utoipa::path(post, path = "/account/deletion", request_body = AccountDeletionRequest, responses((status = NO_CONTENT)))]
pub(super) async fn delete_account(
    State(state): State<AppState>,
    caller: Caller,
    Json(request): Json<AccountDeletionRequest>,
) -> ApiResult<StatusCode> {
    let administered_station_id = caller
        .station_id
        .filter(|_| caller.role == Some(Role::Admin));
    let mut transaction = state.pool.begin().await?;
    if let Some(station_id) = administered_station_id {
        let typed_name = request.station_name.as_deref();
        mark_station_deleted(&mut transaction, station_id, typed_name).await?;
    }
    if let Some(station_id) = caller.station_id {
        // No upsert in progress may name the caller as an author after this commits.
        lock_station(&mut transaction, station_id).await?;
        publish_event(&mut *transaction, station_id, Event::SessionsRevoked).await?;
    }
    let user_ids = sqlx::query_scalar!(
        "WITH deleted AS (DELETE FROM users WHERE user_id = $1 OR station_id = $2 RETURNING user_id)
         INSERT INTO deleted_users SELECT user_id FROM deleted RETURNING user_id",
        caller.user_id,
        administered_station_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    // The purge job continues a long history, and repeats a batch that failed.
    if let Err(error) = remove_authors_from_batch(&state.pool, &user_ids).await {
        tracing::warn!(%error, "cannot remove deleted users from inspections");
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Schedules the station for the purge job. Fails unless `typed_name` matches its name.
async fn mark_station_deleted(
    transaction: &mut PgConnection,
    station_id: Uuid,
    typed_name: Option<&str>,
) -> ApiResult<()> {
    let name = sqlx::query_scalar!(
        "UPDATE stations SET deleted_at = now() WHERE station_id = $1 RETURNING name",
        station_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if typed_name.map(build_comparison_key) != Some(build_comparison_key(&name)) {
        return Err(Problem::new(
            ErrorCode::StationNameMismatch,
            "stationName does not match the station's name",
        ));
    }
    Ok(())
}

/// Names often contain guillemets or `ё`, which are hard to find on a phone keyboard.
fn build_comparison_key(name: &str) -> String {
    let characters = name.nfc().filter(|character| character.is_alphanumeric());
    characters
        .collect::<String>()
        .to_lowercase()
        .replace('ё', "е")
}

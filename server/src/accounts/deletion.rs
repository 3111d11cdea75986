use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Administrator, Caller, Role};
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::inspections::{lock_station, record_changes};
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
    let mut transaction = state.pool.begin().await?;
    if let Some(station_id) = caller.station_id {
        if caller.role == Some(Role::Admin) {
            delete_station(
                &mut transaction,
                station_id,
                request.station_name.as_deref(),
            )
            .await?;
        } else {
            record_author_removal(&mut transaction, station_id, caller.user_id).await?;
        }
        publish_event(&mut *transaction, station_id, Event::SessionsRevoked).await?;
    }
    sqlx::query!("DELETE FROM users WHERE user_id = $1", caller.user_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Makes phones reload the inspections whose cached copies contain the address of `user_id`.
async fn record_author_removal(
    transaction: &mut PgConnection,
    station_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    lock_station(transaction, station_id).await?;
    let inspection_ids = sqlx::query_scalar!(
        "SELECT inspection_id FROM inspections
         WHERE station_id = $1 AND accepted_at IS NOT NULL AND (
             expert_id = $2
             OR inspection_id IN (SELECT inspection_id FROM photos WHERE author_id = $2)
         )",
        station_id,
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    record_changes(transaction, station_id, &inspection_ids).await
}

/// Marks the station for the purge job, and deletes its members.
async fn delete_station(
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
    sqlx::query!("DELETE FROM users WHERE station_id = $1", station_id)
        .execute(transaction)
        .await?;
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

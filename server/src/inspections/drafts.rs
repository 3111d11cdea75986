//! Deleting drafts. Their files become orphans, which `photos::delete_orphaned_files` removes.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};

use super::{ClientId, lock_station};
use crate::auth::{Member, Role};
use crate::http::{ApiResult, ErrorCode, Path, Problem};
use crate::state::AppState;

const MAX_IDLE_PERIOD: TimeDelta = TimeDelta::days(30);

/// Deletes a draft. Only its expert or the administrator may.
#[utoipa::path(delete, path = "/inspections/{id}", responses((status = NO_CONTENT)), params(("id" = ClientId, Path)))]
pub(super) async fn delete_draft(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<ClientId>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_station(&mut transaction, member.station_id).await?;
    let inspection = sqlx::query!(
        "SELECT expert_id, accepted_at FROM inspections
         WHERE station_id = $1 AND inspection_id = $2
         FOR UPDATE",
        member.station_id,
        id.as_str(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| Problem::not_found("inspection"))?;
    if inspection.accepted_at.is_some() {
        return Err(Problem::new(
            ErrorCode::InspectionAlreadyAccepted,
            "only a draft can be deleted",
        ));
    }
    if member.role != Role::Admin && inspection.expert_id != Some(member.user_id) {
        return Err(Problem::new(
            ErrorCode::DraftAuthorRequired,
            "the draft's expertId is not the caller",
        ));
    }
    sqlx::query!(
        "DELETE FROM inspections WHERE inspection_id = $1",
        id.as_str()
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The phone still has such a draft, and sends it again when it next finds it missing.
pub async fn purge_stale_drafts(state: AppState) -> anyhow::Result<()> {
    let cutoff_time = Utc::now() - MAX_IDLE_PERIOD;
    let station_ids = sqlx::query_scalar!(
        "SELECT DISTINCT station_id FROM inspections WHERE accepted_at IS NULL AND updated_at < $1",
        cutoff_time,
    )
    .fetch_all(&state.pool)
    .await?;
    for station_id in station_ids {
        let mut transaction = state.pool.begin().await?;
        lock_station(&mut transaction, station_id).await?;
        sqlx::query!(
            "DELETE FROM inspections
             WHERE station_id = $1 AND accepted_at IS NULL AND updated_at < $2",
            station_id,
            cutoff_time,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
    }
    Ok(())
}

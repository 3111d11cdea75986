//! Deleting drafts. Their files become orphans, which `photos::delete_orphaned_files` removes.

use axum::extract::State;
use axum::http::StatusCode;

use super::{ClientId, lock_station};
use crate::auth::{Member, Role};
use crate::http::{ApiResult, ErrorCode, Path, Problem};
use crate::state::AppState;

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
    // The join takes the lock of `lock_station`, so no upsert in progress loses its photos.
    sqlx::query!(
        "DELETE FROM inspections WHERE inspection_id IN (
             SELECT inspection_id FROM inspections JOIN stations USING (station_id)
             WHERE accepted_at IS NULL AND updated_at < now() - interval '30 days'
             FOR NO KEY UPDATE SKIP LOCKED
         )"
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

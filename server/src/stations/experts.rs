use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::invite_code::replace_invite_code;
use crate::accounts::{Account, load_account};
use crate::auth::Administrator;
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, Json, Path, Problem};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub(super) struct Expert {
    id: Uuid,
    email: String,
}

/// Lists the station's experts, ordered by e-mail address.
#[utoipa::path(get, path = "/station/experts", responses((status = OK, body = Vec<Expert>)))]
pub(super) async fn list_experts(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
) -> ApiResult<Json<Vec<Expert>>> {
    let experts = sqlx::query_as!(
        Expert,
        "SELECT user_id AS id, email FROM users
         WHERE station_id = $1 AND role = 'expert' ORDER BY email",
        administrator.station_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(experts))
}

/// Removes an expert and revokes their tokens. The invite code changes, so they cannot rejoin.
#[utoipa::path(
    delete,
    path = "/station/experts/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Account)),
)]
pub(super) async fn remove_expert(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Path(expert_id): Path<Uuid>,
) -> ApiResult<Json<Account>> {
    let station_id = administrator.station_id;
    let mut transaction = state.pool.begin().await?;
    replace_invite_code(&mut *transaction, station_id).await?;
    let result = sqlx::query!(
        "UPDATE users SET station_id = NULL, role = NULL
         WHERE user_id = $1 AND station_id = $2 AND role = 'expert'",
        expert_id,
        station_id,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(Problem::not_found("expert"));
    }
    sqlx::query!(
        "UPDATE sessions SET is_revoked_by_removal = true WHERE user_id = $1",
        expert_id
    )
    .execute(&mut *transaction)
    .await?;
    publish_event(&mut *transaction, station_id, Event::SessionsRevoked).await?;
    transaction.commit().await?;
    Ok(Json(
        load_account(&state.pool, administrator.user_id).await?,
    ))
}

use axum::extract::State;

use super::ClientId;
use super::load::load_inspection;
use super::response::Inspection;
use crate::auth::Member;
use crate::delivery;
use crate::http::{ApiResult, Json, Path};
use crate::state::AppState;

/// Makes the inspection's delivery due now, and resets its attempt count.
#[utoipa::path(post, path = "/inspections/{id}/retry", responses((status = OK, body = Inspection)), params(("id" = ClientId, Path)))]
pub(super) async fn retry_inspection(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<ClientId>,
) -> ApiResult<Json<Inspection>> {
    let mut transaction = state.pool.begin().await?;
    delivery::requeue_deliveries(&mut transaction, member.station_id, Some(id.as_str())).await?;
    let inspection =
        load_inspection(&state, &mut transaction, member.station_id, id.as_str()).await?;
    transaction.commit().await?;
    Ok(Json(inspection))
}

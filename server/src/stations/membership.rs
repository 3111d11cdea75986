//! The two ways to become a member: creating a station and joining one.

use axum::extract::State;
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::details::StationDetails;
use super::invite_code::{generate_invite_code, normalize_invite_code};
use crate::accounts::{Account, load_account};
use crate::auth::{Caller, Role};
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::rate_limit::{ClientNetwork, RateCounter, RateLimit};
use crate::state::AppState;

const TRIAL_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct JoinStationRequest {
    /// Case and separators are ignored.
    invite_code: String,
}

/// Creates a station with the caller as its administrator, and starts its trial.
#[utoipa::path(post, path = "/stations", request_body = StationDetails, responses((status = OK, body = Account)))]
pub(super) async fn create_station(
    State(state): State<AppState>,
    caller: Caller,
    Json(details): Json<StationDetails>,
) -> ApiResult<Json<Account>> {
    let details = details.normalize_fields()?;
    let mut transaction = state.pool.begin().await?;
    let station_id = sqlx::query_scalar!(
        "INSERT INTO stations (name, registry_no, lat, lon, time_zone, invite_code, trial_ends_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING station_id",
        details.name,
        details.registry_no,
        details.lat,
        details.lon,
        details.time_zone,
        generate_invite_code(),
        Utc::now() + TRIAL_PERIOD,
    )
    .fetch_one(&mut *transaction)
    .await?;
    add_member(&mut *transaction, station_id, caller.user_id, Role::Admin).await?;
    transaction.commit().await?;
    Ok(Json(load_account(&state.pool, caller.user_id).await?))
}

/// Makes the caller an expert of the station that has the invite code.
#[utoipa::path(post, path = "/stations/join", request_body = JoinStationRequest, responses((status = OK, body = Account)))]
pub(super) async fn join_station(
    State(state): State<AppState>,
    caller: Caller,
    ClientNetwork(network): ClientNetwork,
    Json(request): Json<JoinStationRequest>,
) -> ApiResult<Json<Account>> {
    let failure_counters = [
        RateCounter::new(
            &state.config,
            RateLimit::InviteFailuresPerUser,
            caller.user_id,
        ),
        RateCounter::new(&state.config, RateLimit::InviteFailuresPerIp, network),
    ];
    for counter in &failure_counters {
        counter.increment(&state.pool).await?;
    }
    let mut transaction = state.pool.begin().await?;
    // The row lock orders this against a concurrent deletion of the station or change of its code.
    let station_id = sqlx::query_scalar!(
        "SELECT station_id FROM stations WHERE invite_code = $1 AND deleted_at IS NULL FOR SHARE",
        normalize_invite_code(&request.invite_code),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| Problem::new(ErrorCode::UnknownInviteCode, "no station has inviteCode"))?;
    add_member(&mut *transaction, station_id, caller.user_id, Role::Expert).await?;
    for counter in &failure_counters {
        counter.decrement(&mut *transaction).await?;
    }
    publish_event(&mut *transaction, station_id, Event::AccountChanged).await?;
    transaction.commit().await?;
    Ok(Json(load_account(&state.pool, caller.user_id).await?))
}

async fn add_member(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
    user_id: Uuid,
    role: Role,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE users SET station_id = $1, role = $3 WHERE user_id = $2 AND station_id IS NULL",
        station_id,
        user_id,
        role as Role,
    )
    .execute(executor)
    .await?;
    if result.rows_affected() == 0 {
        return Err(Problem::new(
            ErrorCode::AlreadyStationMember,
            "the caller already belongs to a station",
        ));
    }
    Ok(())
}

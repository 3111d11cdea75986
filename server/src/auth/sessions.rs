//! A token names a row of `sessions`, so deleting the row revokes the token.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{Caller, Role};
use crate::events::{self, Event};
use crate::http::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

const KEY_PURPOSE: &str = "session-token";
const MAX_IDLE_PERIOD: TimeDelta = TimeDelta::days(180);
/// `last_used_at` is only this precise, which keeps writes off the path of most requests.
const LAST_USE_PRECISION: TimeDelta = TimeDelta::days(1);

/// There is no `exp` claim: a session ends after `MAX_IDLE_PERIOD`, so daily use never signs out.
#[derive(Clone, Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

/// Starts a session for `user_id` and returns its token.
pub async fn create_session(state: &AppState, user_id: Uuid) -> anyhow::Result<String> {
    let sid = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id) VALUES ($1) RETURNING session_id",
        user_id
    )
    .fetch_one(&state.pool)
    .await?;
    let key = EncodingKey::from_secret(&state.config.derive_key(KEY_PURPOSE))?;
    Ok(jsonwebtoken::encode(
        &Header::default(),
        &Claims { sid },
        &key,
    )?)
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Caller> {
    let session_id =
        decode_session_id(state, token).map_err(|_| create_unauthenticated_problem())?;
    let session = sqlx::query!(
        r#"SELECT user_id, station_id, role AS "role: Role", last_used_at, is_revoked_by_removal
           FROM sessions JOIN users USING (user_id)
           WHERE session_id = $1 AND last_used_at > $2"#,
        session_id,
        Utc::now() - MAX_IDLE_PERIOD,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_unauthenticated_problem)?;
    if session.is_revoked_by_removal {
        return Err(Problem::new(
            ErrorCode::RemovedFromStation,
            "the session ended when its user was removed from the station",
        ));
    }
    if Utc::now() - session.last_used_at > LAST_USE_PRECISION {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = now() WHERE session_id = $1",
            session_id
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(Caller {
        session_id,
        user_id: session.user_id,
        station_id: session.station_id,
        role: session.role,
    })
}

fn decode_session_id(state: &AppState, token: &str) -> jsonwebtoken::errors::Result<Uuid> {
    let key = DecodingKey::from_secret(&state.config.derive_key(KEY_PURPOSE))?;
    let mut validation = Validation::default();
    validation.required_spec_claims.clear();
    Ok(jsonwebtoken::decode::<Claims>(token, &key, &validation)?
        .claims
        .sid)
}

pub(super) fn create_unauthenticated_problem() -> Problem {
    Problem::new(
        ErrorCode::Unauthenticated,
        "the session token is missing, invalid or revoked",
    )
}

/// Signs out: revokes the caller's token.
#[utoipa::path(delete, path = "/auth/session", responses((status = NO_CONTENT)))]
pub(super) async fn delete_session(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM sessions WHERE session_id = $1",
        caller.session_id
    )
    .execute(&state.pool)
    .await?;
    if let Some(station_id) = caller.station_id {
        events::publish_event(&state.pool, station_id, Event::SessionsRevoked).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

pub async fn purge_idle_sessions(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE last_used_at < $1",
        Utc::now() - MAX_IDLE_PERIOD
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

//! Liveness and readiness probes.

use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::Connection;
use utoipa_axum::routes;

use crate::http::{ApiResult, ApiRouter, ErrorCode, Problem};
use crate::state::AppState;

const DATABASE_TIMEOUT: Duration = Duration::from_secs(3);

pub fn build_public_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(check_health))
        .routes(routes!(check_readiness))
}

/// Answers while the process runs, also to HEAD. Phones probe their connection with it.
#[utoipa::path(get, path = "/health", responses((status = NO_CONTENT)))]
async fn check_health() -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Answers 503 unless the database responds.
#[utoipa::path(get, path = "/ready", responses((status = NO_CONTENT)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    let ping = async { state.pool.acquire().await?.ping().await };
    match tokio::time::timeout(DATABASE_TIMEOUT, ping).await {
        Ok(Ok(())) => Ok(StatusCode::NO_CONTENT),
        _ => Err(Problem::new(
            ErrorCode::DatabaseUnavailable,
            "the database does not respond",
        )),
    }
}

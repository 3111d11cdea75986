use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Caller, Role};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::state::AppState;
use crate::stations::{Station, load_station};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub user: User,
    /// Null until the user creates or joins a station.
    #[schema(required)]
    pub station: Option<Station>,
    /// Lets the phone detect that its clock is wrong.
    pub server_time: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    #[schema(required)]
    pub role: Option<Role>,
    pub created_at: DateTime<Utc>,
}

/// Returns the caller and their station.
#[utoipa::path(get, path = "/account", responses((status = OK, body = Account)))]
pub(super) async fn get_account(
    State(state): State<AppState>,
    caller: Caller,
) -> ApiResult<Json<Account>> {
    Ok(Json(load_account(&state.pool, caller.user_id).await?))
}

pub async fn load_account(pool: &PgPool, user_id: Uuid) -> ApiResult<Account> {
    let row = sqlx::query!(
        r#"SELECT email, station_id, role AS "role: Role", created_at FROM users WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| Problem::new(ErrorCode::Unauthenticated, "the account was deleted during the request"))?;
    let station = match row.station_id.zip(row.role) {
        Some((station_id, role)) => Some(load_station(pool, station_id, role).await?),
        None => None,
    };
    let user = User {
        id: user_id,
        email: row.email,
        role: row.role,
        created_at: row.created_at,
    };
    Ok(Account {
        user,
        station,
        server_time: Utc::now(),
    })
}

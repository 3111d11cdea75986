use axum::extract::{FromRequestParts, Request, State};
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use axum::middleware::Next;
use axum::response::Response;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sessions::{authenticate_token, create_unauthenticated_problem};
use crate::http::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Admin,
    Expert,
}

/// A signed-in user, with or without a station.
#[derive(Clone, Copy, Debug)]
pub struct Caller {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub station_id: Option<Uuid>,
    pub role: Option<Role>,
}

/// A signed-in user who belongs to a station.
#[derive(Clone, Copy, Debug)]
pub struct Member {
    pub user_id: Uuid,
    pub station_id: Uuid,
    pub role: Role,
}

/// The administrator of a station.
pub struct Administrator(pub Member);

/// Middleware: refuses a request without a valid session token, and records its [`Caller`].
pub async fn require_session(
    State(state): State<AppState>,
    mut request: Request,
    next: Next,
) -> ApiResult<Response> {
    let header = request.headers().get(AUTHORIZATION);
    let token = header.and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "));
    let caller = authenticate_token(&state, token.unwrap_or_default()).await?;
    request.extensions_mut().insert(caller);
    Ok(next.run(request).await)
}

impl TryFrom<Caller> for Member {
    type Error = Problem;

    fn try_from(caller: Caller) -> ApiResult<Self> {
        let (station_id, role) = caller.station_id.zip(caller.role).ok_or_else(|| {
            Problem::new(
                ErrorCode::NotStationMember,
                "the caller belongs to no station",
            )
        })?;
        Ok(Self {
            user_id: caller.user_id,
            station_id,
            role,
        })
    }
}

impl FromRequestParts<AppState> for Caller {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, _: &AppState) -> ApiResult<Self> {
        parts
            .extensions
            .get()
            .copied()
            .ok_or_else(create_unauthenticated_problem)
    }
}

impl FromRequestParts<AppState> for Member {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Caller::from_request_parts(parts, state).await?.try_into()
    }
}

impl FromRequestParts<AppState> for Administrator {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let member = Member::from_request_parts(parts, state).await?;
        if member.role != Role::Admin {
            return Err(Problem::new(
                ErrorCode::AdministratorRequired,
                "the caller's role is not admin",
            ));
        }
        Ok(Self(member))
    }
}

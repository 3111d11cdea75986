use axum::Json;
use axum::http::header::{CONTENT_TYPE, RETRY_AFTER};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use super::ErrorCode;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

pub type ApiResult<T> = Result<T, Problem>;

/// The body of every error response (RFC 9457).
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[error("{code:?}: {detail}")]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    pub code: ErrorCode,
    status: u16,
    /// A technical description for developers; the app never shows it.
    detail: String,
    /// Present with `offsetBeyondReceivedBytes`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    received_bytes: Option<i32>,
    /// Present with status 429; equals the `Retry-After` header.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_after_seconds: Option<i64>,
}

impl Problem {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        Self {
            code,
            status: code.get_status().as_u16(),
            detail: detail.into(),
            received_bytes: None,
            retry_after_seconds: None,
        }
    }

    pub fn invalid_request(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidRequest, detail)
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn with_received_bytes(mut self, received_bytes: i32) -> Self {
        self.received_bytes = Some(received_bytes);
        self
    }

    pub fn with_retry_after(mut self, seconds: i64) -> Self {
        self.retry_after_seconds = Some(seconds);
        self
    }
}

/// An unexpected cause is logged, and the client gets no detail of it.
impl From<anyhow::Error> for Problem {
    fn from(error: anyhow::Error) -> Self {
        tracing::error!("request failed: {error:#}");
        Self::new(ErrorCode::Internal, "internal server error")
    }
}

impl From<sqlx::Error> for Problem {
    fn from(error: sqlx::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}

impl From<std::io::Error> for Problem {
    fn from(error: std::io::Error) -> Self {
        anyhow::Error::from(error).into()
    }
}

impl IntoResponse for Problem {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after_seconds
            .map(|seconds| [(RETRY_AFTER, seconds)]);
        let content_type = [(CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
        (
            self.code.get_status(),
            content_type,
            retry_after,
            Json(self),
        )
            .into_response()
    }
}

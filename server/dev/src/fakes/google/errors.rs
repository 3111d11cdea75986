use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde_json::json;

use crate::fakes::drive::FaultKind;

/// A status and a reason.
pub struct ApiError<'a>(u16, &'a str);

pub type ApiResult<T> = Result<T, ApiError<'static>>;

pub const BAD_REQUEST: ApiError = ApiError(400, "badRequest");
pub const INVALID_VALUE: ApiError = ApiError(400, "invalid");
pub const QUOTA_EXCEEDED: ApiError = ApiError(403, "storageQuotaExceeded");
pub const NOT_FOUND: ApiError = ApiError(404, "notFound");
pub const ID_IN_USE: ApiError = ApiError(409, "fileIdInUse");

impl IntoResponse for ApiError<'_> {
    fn into_response(self) -> Response {
        let Self(code, reason) = self;
        let status = StatusCode::from_u16(code).unwrap();
        // A rate limit's message can mention a quota, which misleads a client that reads the text.
        let (domain, message) = if reason.ends_with("LimitExceeded") {
            ("usageLimits", Some("Rate of requests exceeds the quota."))
        } else {
            ("global", status.canonical_reason())
        };
        let errors = json!([{ "domain": domain, "reason": reason, "message": message }]);
        let body = json!({ "error": { "code": code, "message": message, "errors": errors } });
        (status, Json(body)).into_response()
    }
}

pub fn render_fault(kind: &FaultKind) -> Response {
    let error = match kind {
        FaultKind::Unauthorized => ApiError(401, "authError"),
        FaultKind::ScopeMissing => ApiError(403, "insufficientPermissions"),
        FaultKind::AccountUnsupported => ApiError(403, "domainPolicy"),
        FaultKind::Full => QUOTA_EXCEEDED,
        FaultKind::UploadLimit => ApiError(403, "dailyLimitExceeded"),
        FaultKind::RateLimit => ApiError(403, "userRateLimitExceeded"),
        FaultKind::Locked => ApiError(429, "rateLimitExceeded"),
        FaultKind::NotFound => NOT_FOUND,
        FaultKind::BadRequest => BAD_REQUEST,
        FaultKind::DelayedCommit => ApiError(504, "backendError"),
        FaultKind::Custom { status, error_name } => ApiError(*status, error_name),
        _ => ApiError(503, "backendError"),
    };
    error.into_response()
}

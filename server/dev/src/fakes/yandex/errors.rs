use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde_json::json;

use crate::fakes::drive::FaultKind;

/// A status and an error name.
pub struct DiskError<'a>(u16, &'a str);

pub type DiskResult<T> = Result<T, DiskError<'static>>;

pub const PATH_FORMAT: DiskError = DiskError(400, "DiskPathFormatError");
pub const FORBIDDEN: DiskError = DiskError(403, "ForbiddenError");
pub const OVERDRAFT: DiskError = DiskError(403, "DiskAPIDisabledForOverdraftUserError");
pub const NOT_FOUND: DiskError = DiskError(404, "DiskNotFoundError");
pub const OPERATION_NOT_FOUND: DiskError = DiskError(404, "DiskOperationNotFoundError");
pub const PARENT_MISSING: DiskError = DiskError(409, "DiskPathDoesntExistsError");
pub const DIRECTORY_EXISTS: DiskError = DiskError(409, "DiskPathPointsToExistentDirectoryError");
pub const FILE_EXISTS: DiskError = DiskError(409, "DiskResourceAlreadyExistsError");
pub const QUOTA_EXHAUSTED: DiskError = DiskError(507, "DiskStorageQuotaExhaustedError");

impl IntoResponse for DiskError<'_> {
    fn into_response(self) -> Response {
        let status = StatusCode::from_u16(self.0).unwrap();
        let description = status.canonical_reason();
        let body = json!({ "message": description, "description": description, "error": self.1 });
        (status, Json(body)).into_response()
    }
}

pub fn render_fault(kind: &FaultKind) -> Response {
    let error = match kind {
        FaultKind::DelayedCommit => return StatusCode::ACCEPTED.into_response(),
        FaultKind::Unauthorized => DiskError(401, "UnauthorizedError"),
        FaultKind::ScopeMissing => FORBIDDEN,
        FaultKind::AccountUnsupported => DiskError(403, "DiskUnsupportedUserAccountTypeError"),
        FaultKind::Full => QUOTA_EXHAUSTED,
        FaultKind::UploadLimit => DiskError(423, "DiskUploadTrafficLimitExceeded"),
        FaultKind::RateLimit => DiskError(429, "TooManyRequestsError"),
        FaultKind::Locked => DiskError(423, "DiskResourceLockedError"),
        FaultKind::NotFound => NOT_FOUND,
        FaultKind::BadRequest => DiskError(400, "FieldValidationError"),
        FaultKind::Custom { status, error_name } => DiskError(*status, error_name),
        _ => DiskError(503, "ServiceUnavailableError"),
    };
    error.into_response()
}

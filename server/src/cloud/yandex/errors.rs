use reqwest::StatusCode;
use serde_json::Value;

use crate::cloud::error::{CloudError, ErrorKind};

pub fn classify_api_error(status: StatusCode, body: &Value) -> CloudError {
    let error_name = body["error"].as_str().unwrap_or_default();
    let kind = match (status.as_u16(), error_name) {
        (401, _) => ErrorKind::Unauthorized,
        (403, "ForbiddenError") => ErrorKind::ScopeMissing,
        (403, "DiskUnsupportedUserAccountTypeError") => ErrorKind::AccountUnsupported,
        (403, "DiskAPIDisabledForOverdraftUserError") | (507, _) => ErrorKind::Full,
        (404, _) | (409, "DiskPathDoesntExistsError") => ErrorKind::NotFound,
        (409, "DiskPathPointsToExistentDirectoryError") => ErrorKind::AlreadyExists,
        (423, "DiskUploadTrafficLimitExceeded") => ErrorKind::UploadLimitReached,
        // Yandex does not document which field holds this marker.
        (423, _) if body.to_string().contains("UPLOAD_TRAFFIC_LIMIT_EXCEEDED") => {
            ErrorKind::UploadLimitReached
        }
        (423, _) => ErrorKind::Throttled,
        _ => ErrorKind::from_status(status),
    };
    CloudError::new(
        kind,
        format!("Yandex Disk returned {status} ({error_name})"),
    )
}

/// Classifies a response from an upload or download link, which has no JSON body.
pub fn classify_transfer_error(status: StatusCode, _: &Value) -> CloudError {
    let kind = match status.as_u16() {
        // A link works once, so the next attempt requests a new one.
        404 | 409 | 412 | 423 | 429 => ErrorKind::Transient,
        507 => ErrorKind::Full,
        _ => ErrorKind::from_status(status),
    };
    CloudError::new(
        kind,
        format!("Yandex Disk's transfer host returned {status}"),
    )
}

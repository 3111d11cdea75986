use reqwest::StatusCode;
use serde_json::Value;

use crate::cloud::error::{CloudError, ErrorKind};

pub fn classify_api_error(status: StatusCode, body: &Value) -> CloudError {
    let reason = body["error"]["errors"][0]["reason"]
        .as_str()
        .unwrap_or_default();
    let kind = match (status.as_u16(), reason) {
        (401, _) => ErrorKind::Unauthorized,
        (403, "storageQuotaExceeded") | (507, _) => ErrorKind::Full,
        (403, "userRateLimitExceeded" | "rateLimitExceeded") => ErrorKind::Throttled,
        (403, "dailyLimitExceeded") => {
            tracing::error!(
                "the Google project of GOOGLE_CLIENT_ID has reached its daily API limit"
            );
            ErrorKind::Transient
        }
        (403, "insufficientPermissions") => ErrorKind::ScopeMissing,
        (403, "domainPolicy") => ErrorKind::AccountUnsupported,
        (403, "appNotAuthorizedToFile" | "insufficientFilePermissions") => ErrorKind::Unusable,
        (404, _) => ErrorKind::NotFound,
        (409, _) => ErrorKind::AlreadyExists,
        _ => ErrorKind::from_status(status),
    };
    CloudError::new(kind, format!("Google Drive returned {status} ({reason})"))
}

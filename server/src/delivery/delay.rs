use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

use crate::cloud::DriveError;

const BACKOFF_MINUTES: [i64; 5] = [1, 2, 4, 8, 16];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "delivery_delay_reason", rename_all = "snake_case")]
pub enum DeliveryDelayReason {
    NoCloud,
    RelinkCloud,
    CloudFull,
    CloudUploadLimit,
    DriveUnavailable,
    DriveRejected,
    ServerError,
}

/// What a job does next.
pub(super) struct Schedule {
    pub delay_reason: Option<DeliveryDelayReason>,
    pub attempt_count: i32,
    /// With `None`, the job waits for more bytes or for a new link.
    pub delay: Option<TimeDelta>,
}

impl Schedule {
    pub fn after_success(has_more_work: bool) -> Self {
        Self {
            delay_reason: None,
            attempt_count: 0,
            delay: has_more_work.then(TimeDelta::zero),
        }
    }

    /// `attempt_count` is the number of failures before `error`.
    pub fn after_failure(error: &DriveError, attempt_count: i32) -> Self {
        use DeliveryDelayReason::*;
        let last_index = BACKOFF_MINUTES.len() - 1;
        let next_index = last_index.min(attempt_count as usize);
        let (reason, backoff_index) = match error {
            DriveError::NotLinked => (NoCloud, None),
            DriveError::RelinkRequired => (RelinkCloud, None),
            DriveError::Full => (CloudFull, Some(last_index)),
            DriveError::UploadLimitReached => (CloudUploadLimit, Some(last_index)),
            DriveError::Permanent(_) => (DriveRejected, Some(last_index)),
            DriveError::NotFound | DriveError::Transient(_) => (DriveUnavailable, Some(next_index)),
            DriveError::Internal(_) => (ServerError, Some(next_index)),
        };
        Self {
            delay_reason: Some(reason),
            attempt_count: attempt_count + i32::from(backoff_index.is_some()),
            delay: backoff_index.map(|index| TimeDelta::minutes(BACKOFF_MINUTES[index])),
        }
    }
}

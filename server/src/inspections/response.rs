use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Slot;
use crate::cloud::CloudProvider;
use crate::delivery::DeliveryDelayReason;
use crate::photos::PhotoState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Inspection {
    pub id: String,
    pub station_id: Uuid,
    #[schema(required)]
    pub expert_id: Option<Uuid>,
    /// Null once the expert's account is deleted. `expertId` follows with the next purge.
    #[schema(required)]
    pub expert_email: Option<String>,
    pub plate: String,
    #[schema(required)]
    pub note: Option<String>,
    pub entry_started_at: DateTime<Utc>,
    #[schema(required)]
    pub exit_finished_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub accepted_at: Option<DateTime<Utc>>,
    pub utc_offset_minutes: i32,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub distance_meters: Option<i32>,
    /// After acceptance, unique within the station and date.
    pub directory_name: String,
    /// Grows with each change after acceptance, so a phone can discard a late response.
    pub revision: i64,
    /// The current photo of each filled slot, in slot order.
    pub photos: Vec<Photo>,
    pub destinations: Vec<Destination>,
    /// Null unless delivery to the drive is held or has failed.
    #[schema(required)]
    pub delivery_delay: Option<DeliveryDelay>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Photo {
    #[serde(flatten)]
    pub identity: PhotoVersion,
    pub slot: Slot,
    pub byte_count: i32,
    pub sha256: String,
    pub state: PhotoState,
    /// The offset at which an upload resumes.
    pub received_bytes: i32,
    /// Newest first.
    pub earlier_versions: Vec<PhotoVersion>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct PhotoVersion {
    pub id: String,
    pub version: i32,
    pub taken_at: DateTime<Utc>,
    #[schema(required)]
    pub author_id: Option<Uuid>,
    #[schema(required)]
    pub author_email: Option<String>,
}

/// A directory on a drive, and the slots whose current photo it holds.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Destination {
    pub provider: CloudProvider,
    pub account_label: String,
    pub path: String,
    pub web_url: String,
    pub slots: Vec<Slot>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct DeliveryDelay {
    pub reason: DeliveryDelayReason,
    /// Failed attempts since the last success or Retry.
    pub attempts: i32,
    /// Null during an attempt, and while only a new link can resume the delivery.
    #[schema(required)]
    pub next_attempt_at: Option<DateTime<Utc>>,
}

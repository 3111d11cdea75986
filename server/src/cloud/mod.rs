//! The station's link to Yandex Disk or Google Drive.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "cloud_provider", rename_all = "snake_case")]
pub enum CloudProvider {
    Yandex,
    Google,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "cloud_link_state", rename_all = "snake_case")]
pub enum CloudLinkState {
    Linked,
    RelinkRequired,
    Full,
}

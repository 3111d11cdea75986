use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const CLIENT_ID_LENGTH: usize = 21;

/// A nanoid that a phone generated: 21 characters from `A-Za-z0-9_-`, so it is safe in a file name.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct ClientId(String);

impl ClientId {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for ClientId {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        let is_url_safe = value
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"_-".contains(&byte));
        if value.len() != CLIENT_ID_LENGTH || !is_url_safe {
            return Err(format!(
                "expected an ID of {CLIENT_ID_LENGTH} characters from A-Za-z0-9_-"
            ));
        }
        Ok(Self(value))
    }
}

/// One of the eight photos: front, rear, left and right, at entry and at exit.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "photo_slot")]
pub enum Slot {
    #[serde(rename = "entry-1")]
    #[sqlx(rename = "entry-1")]
    EntryFront,
    #[serde(rename = "entry-2")]
    #[sqlx(rename = "entry-2")]
    EntryRear,
    #[serde(rename = "entry-3")]
    #[sqlx(rename = "entry-3")]
    EntryLeft,
    #[serde(rename = "entry-4")]
    #[sqlx(rename = "entry-4")]
    EntryRight,
    #[serde(rename = "exit-1")]
    #[sqlx(rename = "exit-1")]
    ExitFront,
    #[serde(rename = "exit-2")]
    #[sqlx(rename = "exit-2")]
    ExitRear,
    #[serde(rename = "exit-3")]
    #[sqlx(rename = "exit-3")]
    ExitLeft,
    #[serde(rename = "exit-4")]
    #[sqlx(rename = "exit-4")]
    ExitRight,
}

impl Slot {
    pub const COUNT: usize = 8;
}

//! Creates and reads items, and keeps their stored state consistent with the drive's responses.

use reqwest::{Method, RequestBuilder};
use serde::Deserialize;
use serde_json::{Value, json};

use crate::cloud::error::{CloudError, CloudResult, ErrorKind};
use crate::cloud::items::{Item, ItemState, set_item_state};
use crate::cloud::session::Session;

pub const METADATA_FIELDS: (&str, &str) = ("fields", "trashed,md5Checksum,webViewLink");

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Metadata {
    pub web_view_link: String,
    /// Absent for a directory. `sha256Checksum` is not used, because a file can lack it too.
    pub md5_checksum: Option<String>,
    trashed: bool,
}

pub fn describe_new_item(item: &Item, mime_type: &str) -> Value {
    json!({
        "id": item.remote_id,
        "name": item.name,
        "mimeType": mime_type,
        "parents": [item.parent_id],
    })
}

/// Sends `request`, which creates `item`. Returns `None` if an earlier request already has.
pub async fn create_item(
    session: &Session<'_>,
    parent: &Item,
    item: &Item,
    request: RequestBuilder,
) -> CloudResult<Option<Metadata>> {
    let metadata = match session.fetch_json(request).await {
        Err(error) if error.kind == ErrorKind::AlreadyExists => None,
        result => Some(record_loss(session, parent, result).await?),
    };
    set_item_state(session, item, ItemState::Created).await?;
    Ok(metadata)
}

/// Fails for a trashed item: a write to it would succeed, and be purged with the trash.
pub async fn fetch_metadata(session: &Session<'_>, item: &Item) -> CloudResult<Metadata> {
    let segments = ["drive", "v3", "files", &item.remote_id];
    let request = session.build_request(Method::GET, &segments, &[METADATA_FIELDS]);
    let result = match session.fetch_json(request).await {
        Ok(Metadata { trashed: true, .. }) => Err(CloudError::new(
            ErrorKind::Unusable,
            "the item is in the trash",
        )),
        result => result,
    };
    record_loss(session, item, result).await
}

/// Marks `item` for replacement if `result` requires its recreation.
pub async fn record_loss<T>(
    session: &Session<'_>,
    item: &Item,
    result: CloudResult<T>,
) -> CloudResult<T> {
    let state = match result.as_ref().map_err(|error| error.kind) {
        Err(ErrorKind::NotFound) => ItemState::Missing,
        Err(ErrorKind::Unusable) => ItemState::Unusable,
        _ => return result,
    };
    set_item_state(session, item, state).await?;
    result
}

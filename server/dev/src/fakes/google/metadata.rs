//! Reads of the account and of one item.

use std::sync::Arc;

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use serde::Deserialize;
use serde_json::{Value, json};

use super::errors::{self, ApiResult};
use super::{DIRECTORY_MIME_TYPE, generate_id};
use crate::fakes::drive::fields::select_fields;
use crate::fakes::drive::tree::Tree;
use crate::fakes::drive::{AccountState, Caller, FakeDrive, Operation};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ItemQuery {
    fields: Option<String>,
    alt: Option<String>,
    pub upload_type: Option<String>,
}

impl ItemQuery {
    pub fn render_item(&self, drive: &FakeDrive, tree: &Tree, id: &str) -> Response {
        let fields = self.fields.as_deref().unwrap_or("kind,id,name,mimeType");
        Json(select_fields(describe_item(drive, tree, id), fields)).into_response()
    }
}

/// Omits `sha256Checksum`, as Google may.
pub fn describe_item(drive: &FakeDrive, tree: &Tree, id: &str) -> Value {
    let item = &tree.items[id];
    let mut description = json!({
        "kind": "drive#file",
        "id": id,
        "name": item.name,
        "mimeType": DIRECTORY_MIME_TYPE,
        "parents": [item.parent_id],
        "trashed": tree.is_trashed(id),
        "createdTime": item.created_at,
        "webViewLink": drive.build_page_url(&tree.get_path(id)),
    });
    if let Some(content) = &item.content {
        description["mimeType"] = json!("image/jpeg");
        description["size"] = json!(content.bytes.len().to_string());
        description["md5Checksum"] = json!(content.md5);
    }
    description
}

pub async fn get_item(
    State(drive): State<Arc<FakeDrive>>,
    caller: Caller,
    Path(id): Path<String>,
    Query(query): Query<ItemQuery>,
) -> Response {
    let path = caller.account.lock_state().tree.get_path(&id);
    let operation = match query.alt.as_deref() {
        Some("media") => Operation::Download,
        _ => Operation::ReadMetadata,
    };
    let apply = move |state: &mut AccountState| -> ApiResult<Response> {
        let item = state.tree.items.get(&id).ok_or(errors::NOT_FOUND)?;
        if operation == Operation::ReadMetadata {
            return Ok(query.render_item(&drive, &state.tree, &id));
        }
        let content = item.content.as_ref().ok_or(errors::BAD_REQUEST)?;
        Ok(([(CONTENT_TYPE, "image/jpeg")], content.bytes.clone()).into_response())
    };
    caller.serve_request(operation, path, apply).await
}

pub async fn get_about(caller: Caller, Query(query): Query<ItemQuery>) -> ApiResult<Response> {
    let fields = query.fields.ok_or(errors::BAD_REQUEST)?;
    let name = &caller.account.name;
    let domain_suffix = if name.contains('@') {
        ""
    } else {
        "@example.com"
    };
    let user = json!({
        "displayName": name,
        "emailAddress": format!("{name}{domain_suffix}"),
        "permissionId": hex::encode(name),
    });
    let apply = move |state: &mut AccountState| {
        let quota = json!({
            "limit": state.settings.quota_bytes.to_string(),
            "usage": state.tree.count_used_bytes().to_string(),
        });
        let about = json!({ "user": user, "storageQuota": quota });
        Json(select_fields(about, &fields))
    };
    Ok(caller
        .serve_request(Operation::ReadMetadata, String::new(), apply)
        .await)
}

#[derive(Deserialize)]
pub struct GenerateIdsQuery {
    count: usize,
}

pub async fn generate_ids(caller: Caller, Query(query): Query<GenerateIdsQuery>) -> Response {
    let apply = move |_: &mut AccountState| {
        if !(1..=1000).contains(&query.count) {
            return Err(errors::INVALID_VALUE);
        }
        let ids: Vec<_> = (0..query.count).map(|_| generate_id()).collect();
        Ok(Json(
            json!({ "kind": "drive#generatedIds", "space": "drive", "ids": ids }),
        ))
    };
    caller
        .serve_request(Operation::ReadMetadata, String::new(), apply)
        .await
}

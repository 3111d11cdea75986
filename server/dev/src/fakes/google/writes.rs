//! Creation and overwriting. A duplicate name and a trashed parent are both accepted.

use std::sync::Arc;

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::http::HeaderMap;
use axum::http::header::CONTENT_TYPE;
use axum::response::Response;
use bytes::Bytes;
use serde::Deserialize;

use super::errors::{self, ApiResult};
use super::metadata::ItemQuery;
use super::{DIRECTORY_MIME_TYPE, ID_PREFIX, generate_id};
use crate::fakes::drive::tree::{ROOT_ID, Tree};
use crate::fakes::drive::{Caller, FakeDrive, Operation};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct NewItem {
    #[serde(default = "generate_id")]
    id: String,
    name: String,
    mime_type: Option<String>,
    parents: [String; 1],
}

impl NewItem {
    fn get_path(&self, caller: &Caller) -> String {
        let parent_path = caller.account.lock_state().tree.get_path(&self.parents[0]);
        format!("{parent_path}/{}", self.name)
    }

    fn insert_into(&self, tree: &mut Tree) -> ApiResult<()> {
        let [parent_id] = &self.parents;
        if !self.id.starts_with(ID_PREFIX) {
            return Err(errors::INVALID_VALUE);
        }
        if tree.items.contains_key(&self.id) || tree.deleted_ids.contains(&self.id) {
            return Err(errors::ID_IN_USE);
        }
        if parent_id != ROOT_ID && !tree.items.contains_key(parent_id) {
            return Err(errors::NOT_FOUND);
        }
        tree.insert_item(&self.id, parent_id, &self.name);
        Ok(())
    }
}

pub async fn create_directory(
    State(drive): State<Arc<FakeDrive>>,
    caller: Caller,
    Query(query): Query<ItemQuery>,
    Json(item): Json<NewItem>,
) -> Response {
    let path = item.get_path(&caller);
    let response = caller.serve_request(Operation::CreateDirectory, path, move |state| {
        if item.mime_type.as_deref() != Some(DIRECTORY_MIME_TYPE) {
            return Err(errors::BAD_REQUEST);
        }
        item.insert_into(&mut state.tree)?;
        Ok(query.render_item(&drive, &state.tree, &item.id))
    });
    response.await
}

pub async fn create_file(
    State(drive): State<Arc<FakeDrive>>,
    caller: Caller,
    Query(query): Query<ItemQuery>,
    headers: HeaderMap,
    body: Bytes,
) -> ApiResult<Response> {
    if query.upload_type.as_deref() != Some("multipart") {
        return Err(errors::BAD_REQUEST);
    }
    let (item, content) = parse_multipart(&headers, &body).ok_or(errors::BAD_REQUEST)?;
    let path = item.get_path(&caller);
    let response = caller.serve_upload(path, content, move |state, content| {
        if !state.has_space_for(content.len()) {
            return Err(errors::QUOTA_EXCEEDED);
        }
        item.insert_into(&mut state.tree)?;
        state.tree.write_content(&item.id, content);
        Ok(query.render_item(&drive, &state.tree, &item.id))
    });
    Ok(response.await)
}

pub async fn overwrite_file(
    State(drive): State<Arc<FakeDrive>>,
    caller: Caller,
    Path(id): Path<String>,
    Query(query): Query<ItemQuery>,
    content: Bytes,
) -> ApiResult<Response> {
    if query.upload_type.as_deref() != Some("media") {
        return Err(errors::BAD_REQUEST);
    }
    let path = caller.account.lock_state().tree.get_path(&id);
    let response = caller.serve_upload(path, content, move |state, content| {
        if !state.tree.items.contains_key(&id) {
            return Err(errors::NOT_FOUND);
        }
        if !state.has_space_for(content.len()) {
            return Err(errors::QUOTA_EXCEEDED);
        }
        state.tree.write_content(&id, content);
        Ok(query.render_item(&drive, &state.tree, &id))
    });
    Ok(response.await)
}

/// Parses a `multipart/related` body of two parts: JSON metadata, then the content.
fn parse_multipart(headers: &HeaderMap, body: &Bytes) -> Option<(NewItem, Bytes)> {
    let content_type = headers.get(CONTENT_TYPE)?.to_str().ok()?;
    let boundary = content_type.strip_prefix("multipart/related; boundary=")?;
    let parts = body
        .trim_ascii_end()
        .strip_prefix(format!("--{boundary}\r\n").as_bytes())?
        .strip_suffix(format!("\r\n--{boundary}--").as_bytes())?;
    let (metadata_part, content_part) = split_bytes(parts, &format!("\r\n--{boundary}\r\n"))?;
    let (_, metadata) = split_bytes(metadata_part, "\r\n\r\n")?;
    let (_, content) = split_bytes(content_part, "\r\n\r\n")?;
    Some((
        serde_json::from_slice(metadata).ok()?,
        body.slice_ref(content),
    ))
}

fn split_bytes<'a>(bytes: &'a [u8], separator: &str) -> Option<(&'a [u8], &'a [u8])> {
    let mut windows = bytes.windows(separator.len());
    let index = windows.position(|window| window == separator.as_bytes())?;
    Some((&bytes[..index], &bytes[index + separator.len()..]))
}

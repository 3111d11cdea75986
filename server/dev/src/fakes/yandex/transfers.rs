//! Uploads and downloads: the API issues a signed link, and another origin serves it.

use std::sync::Arc;
use std::time::{Duration, Instant};

use axum::extract::{Path, Query, State};
use axum::http::header::{AUTHORIZATION, CONTENT_LENGTH, CONTENT_TYPE};
use axum::http::{HeaderMap, StatusCode};
use axum::response::{Redirect, Response};
use axum::{Extension, Json};
use bytes::Bytes;
use serde_json::json;
use url::Url;

use super::errors::{self, DiskResult};
use super::resources::{ResourceQuery, WriteTarget, find_write_target};
use crate::fakes::drive::{AccountState, Caller, FakeDrive, Operation, generate_hex};

const LINK_LIFETIME: Duration = Duration::from_secs(30 * 60);

pub struct UploadOperation {
    path: String,
    /// `in-progress` from the creation of the link, before any byte has arrived.
    status: &'static str,
    /// `None` once the link has been used.
    link_expires_at: Option<Instant>,
}

pub async fn create_upload_link(
    caller: Caller,
    Extension(mut href): Extension<Url>,
    Query(query): Query<ResourceQuery>,
) -> DiskResult<Response> {
    let path = query.parse_path()?;
    let id = generate_hex(64);
    href.set_path(&format!(
        "/upload-target/{}",
        caller.account.build_token(&id)
    ));
    let response = caller.serve_request(Operation::CreateUploadLink, path.clone(), move |state| {
        match find_write_target(&state.tree, &path)? {
            WriteTarget::File { .. } if !query.overwrite => return Err(errors::FILE_EXISTS),
            _ if !state.has_space_for(0) => return Err(errors::OVERDRAFT),
            _ if !state.has_space_for(1) => return Err(errors::QUOTA_EXHAUSTED),
            _ => {}
        }
        let link = json!({ "operation_id": id, "href": href, "method": "PUT", "templated": false });
        let operation = UploadOperation {
            path,
            status: "in-progress",
            link_expires_at: Some(Instant::now() + LINK_LIFETIME),
        };
        state.upload_operations.insert(id, operation);
        Ok(Json(link))
    });
    Ok(response.await)
}

pub async fn receive_upload(
    State(drive): State<Arc<FakeDrive>>,
    Path(token): Path<String>,
    headers: HeaderMap,
    content: Bytes,
) -> Result<Response, StatusCode> {
    // Stricter than Yandex, to expose a client that leaks its token or risks a truncated file.
    if headers.contains_key(AUTHORIZATION) || !headers.contains_key(CONTENT_LENGTH) {
        return Err(StatusCode::BAD_REQUEST);
    }
    let (caller, id) = Caller::parse_signed_link(&drive, &token).ok_or(StatusCode::NOT_FOUND)?;
    let path = consume_link(&mut caller.account.lock_state(), &id).ok_or(StatusCode::NOT_FOUND)?;
    let response = caller.serve_upload(path.clone(), content, move |state, content| {
        let status = store_file(state, &path, content);
        let operation = state.upload_operations.get_mut(&id).unwrap();
        operation.status = if status.is_success() {
            "success"
        } else {
            "failed"
        };
        status
    });
    Ok(response.await)
}

/// Returns the path that the link writes, unless it is used or expired.
fn consume_link(state: &mut AccountState, operation_id: &str) -> Option<String> {
    let operation = state.upload_operations.get_mut(operation_id)?;
    (Instant::now() < operation.link_expires_at.take()?).then(|| operation.path.clone())
}

fn store_file(state: &mut AccountState, path: &str, content: Bytes) -> StatusCode {
    if !state.has_space_for(content.len()) {
        return StatusCode::INSUFFICIENT_STORAGE;
    }
    let id = match find_write_target(&state.tree, path) {
        Ok(WriteTarget::File { id }) => id,
        Ok(WriteTarget::Vacant { parent_id, name }) => {
            let id = generate_hex(32);
            state.tree.insert_item(&id, &parent_id, name);
            id
        }
        Err(_) => return StatusCode::CONFLICT,
    };
    state.tree.write_content(&id, content);
    StatusCode::CREATED
}

pub async fn get_operation(caller: Caller, Path(id): Path<String>) -> Response {
    let apply = move |state: &mut AccountState| {
        let operation = state
            .upload_operations
            .get(&id)
            .ok_or(errors::OPERATION_NOT_FOUND)?;
        DiskResult::Ok(Json(json!({ "status": operation.status })))
    };
    caller
        .serve_request(Operation::PollUpload, String::new(), apply)
        .await
}

pub async fn create_download_link(
    caller: Caller,
    Extension(mut href): Extension<Url>,
    Query(query): Query<ResourceQuery>,
) -> DiskResult<Response> {
    let path = query.parse_path()?;
    let account = caller.account.clone();
    let response = caller.serve_request(Operation::Download, path.clone(), move |state| {
        let id = state.tree.find_id(&path).ok_or(errors::NOT_FOUND)?;
        href.set_path(&format!("/disk/{}", account.build_token(&id)));
        DiskResult::Ok(Json(
            json!({ "href": href, "method": "GET", "templated": false }),
        ))
    });
    Ok(response.await)
}

pub async fn redirect_download(Path(token): Path<String>) -> Redirect {
    Redirect::to(&format!("/rdisk/{token}"))
}

pub async fn send_download(
    State(drive): State<Arc<FakeDrive>>,
    Path(token): Path<String>,
) -> Result<Response, StatusCode> {
    let (caller, id) = Caller::parse_signed_link(&drive, &token).ok_or(StatusCode::NOT_FOUND)?;
    let path = caller.account.lock_state().tree.get_path(&id);
    let bytes = caller
        .account
        .read_file(&path)
        .ok_or(StatusCode::NOT_FOUND)?;
    let apply = |_: &mut AccountState| ([(CONTENT_TYPE, "image/jpeg")], bytes);
    Ok(caller.serve_request(Operation::Download, path, apply).await)
}

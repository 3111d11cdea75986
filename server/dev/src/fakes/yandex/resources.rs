//! Metadata and directories.

use std::sync::Arc;

use axum::Json;
use axum::extract::{Query, RawQuery, State};
use axum::http::StatusCode;
use axum::response::Response;
use serde::Deserialize;
use serde_json::{Value, json};

use super::APP_DIRECTORY_PATH;
use super::errors::{self, DiskResult};
use crate::fakes::drive::fields::select_fields;
use crate::fakes::drive::tree::Tree;
use crate::fakes::drive::{AccountState, Caller, FakeDrive, Operation, generate_hex};

const DEFAULT_PAGE_SIZE: usize = 20;

#[derive(Deserialize)]
pub struct ResourceQuery {
    path: String,
    fields: Option<String>,
    limit: Option<usize>,
    #[serde(default)]
    offset: usize,
    #[serde(default)]
    pub overwrite: bool,
}

impl ResourceQuery {
    /// Returns `path` relative to the app directory.
    pub fn parse_path(&self) -> DiskResult<String> {
        match self.path.strip_prefix("app:/") {
            Some(path) => Ok(path.trim_end_matches('/').to_owned()),
            None if self.path.contains(':') && !self.path.starts_with("disk:/") => {
                Err(errors::PATH_FORMAT)
            }
            None => Err(errors::FORBIDDEN),
        }
    }
}

/// What a write to a path would change.
pub enum WriteTarget<'a> {
    Vacant { parent_id: String, name: &'a str },
    File { id: String },
}

pub fn find_write_target<'a>(tree: &Tree, path: &'a str) -> DiskResult<WriteTarget<'a>> {
    let (parent_path, name) = path.rsplit_once('/').unwrap_or(("", path));
    let parent_id = tree.find_id(parent_path).ok_or(errors::PARENT_MISSING)?;
    let existing_item = tree
        .list_children(&parent_id)
        .find(|item| item.name == name);
    match existing_item {
        Some(item) if item.content.is_some() => Ok(WriteTarget::File {
            id: item.id.clone(),
        }),
        None if !name.is_empty() => Ok(WriteTarget::Vacant { parent_id, name }),
        _ => Err(errors::DIRECTORY_EXISTS),
    }
}

pub async fn get_disk(caller: Caller) -> Response {
    let login = caller.account.name.clone();
    let apply = move |state: &mut AccountState| {
        Json(json!({
            "user": { "login": login, "display_name": login, "uid": hex::encode(&login) },
            "total_space": state.settings.quota_bytes,
            "used_space": state.tree.count_used_bytes(),
            "max_file_size": 1024 * 1024 * 1024,
        }))
    };
    caller
        .serve_request(Operation::ReadMetadata, String::new(), apply)
        .await
}

pub async fn create_directory(
    State(drive): State<Arc<FakeDrive>>,
    caller: Caller,
    RawQuery(raw_query): RawQuery,
    Query(query): Query<ResourceQuery>,
) -> DiskResult<Response> {
    let path = query.parse_path()?;
    let href = format!(
        "{}/v1/disk/resources?{}",
        drive.url,
        raw_query.unwrap_or_default()
    );
    let response = caller.serve_request(Operation::CreateDirectory, path.clone(), move |state| {
        let WriteTarget::Vacant { parent_id, name } = find_write_target(&state.tree, &path)? else {
            return Err(errors::FILE_EXISTS);
        };
        state.tree.insert_item(&generate_hex(32), &parent_id, name);
        let link = json!({ "href": href, "method": "GET", "templated": false });
        Ok((StatusCode::CREATED, Json(link)))
    });
    Ok(response.await)
}

pub async fn get_resource(
    caller: Caller,
    Query(query): Query<ResourceQuery>,
) -> DiskResult<Response> {
    let path = query.parse_path()?;
    let response = caller.serve_request(Operation::ReadMetadata, path.clone(), move |state| {
        let id = state.tree.find_id(&path).ok_or(errors::NOT_FOUND)?;
        let mut resource = describe_resource(&state.tree, &id);
        if resource["type"] == "dir" {
            resource["_embedded"] = describe_children(&state.tree, &id, &query);
        }
        if let Some(fields) = &query.fields {
            resource = select_fields(resource, fields);
        }
        DiskResult::Ok(Json(resource))
    });
    Ok(response.await)
}

fn describe_children(tree: &Tree, id: &str, query: &ResourceQuery) -> Value {
    let mut children: Vec<_> = tree.list_children(id).collect();
    children.sort_by_key(|item| &item.name);
    let limit = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    let page = children.iter().skip(query.offset).take(limit);
    let items: Vec<_> = page.map(|item| describe_resource(tree, &item.id)).collect();
    json!({ "items": items, "limit": limit, "offset": query.offset, "total": children.len() })
}

fn describe_resource(tree: &Tree, id: &str) -> Value {
    let path = format!("disk:/{APP_DIRECTORY_PATH}/{}", tree.get_path(id));
    let path = path.trim_end_matches('/');
    let name = path.rsplit('/').next();
    let Some(content) = tree.items.get(id).and_then(|item| item.content.as_ref()) else {
        return json!({ "type": "dir", "name": name, "path": path, "resource_id": id });
    };
    json!({
        "type": "file",
        "name": name,
        "path": path,
        "resource_id": id,
        "modified": content.stored_at,
        "size": content.bytes.len(),
        "md5": content.md5,
        "sha256": content.sha256,
        "mime_type": "image/jpeg",
        "media_type": "image",
    })
}

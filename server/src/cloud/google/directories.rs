use reqwest::Method;

use super::DIRECTORY_MIME_TYPE;
use super::metadata::{METADATA_FIELDS, Metadata, create_item, describe_new_item, fetch_metadata};
use super::reservations::IdAllocator;
use crate::cloud::error::CloudResult;
use crate::cloud::items::{Item, ItemState, find_item};
use crate::cloud::session::Session;

const MY_DRIVE_ID: &str = "root";

pub struct Directory {
    pub item: Item,
    pub web_url: String,
}

/// Creates the levels of `directory_path` that no earlier call has, and returns the last level.
pub async fn create_directories(
    session: &Session<'_>,
    allocator: &IdAllocator<'_>,
    directory_path: &[String],
) -> CloudResult<Directory> {
    let (mut item, stored_depth) = find_deepest_stored_directory(session, directory_path).await?;
    let mut web_url = String::new();
    // Descendants inherit `trashed`, so one read checks all stored levels.
    if stored_depth > 0 {
        web_url = fetch_metadata(session, &item).await?.web_view_link;
    }
    for name in &directory_path[stored_depth..] {
        let child = allocator
            .resolve_item(&item, name, DIRECTORY_MIME_TYPE)
            .await?;
        web_url = create_directory(session, &item, &child)
            .await?
            .web_view_link;
        item = child;
    }
    Ok(Directory { item, web_url })
}

/// Returns the directory and the number of levels of `directory_path` that lead to it.
async fn find_deepest_stored_directory(
    session: &Session<'_>,
    directory_path: &[String],
) -> CloudResult<(Item, usize)> {
    let mut directory = Item {
        parent_id: String::new(),
        name: String::new(),
        remote_id: MY_DRIVE_ID.to_owned(),
        state: ItemState::Adopted,
    };
    for (depth, name) in directory_path.iter().enumerate() {
        match find_item(session, &directory.remote_id, name).await? {
            Some(child) if child.exists() => directory = child,
            _ => return Ok((directory, depth)),
        }
    }
    Ok((directory, directory_path.len()))
}

async fn create_directory(
    session: &Session<'_>,
    parent: &Item,
    directory: &Item,
) -> CloudResult<Metadata> {
    if directory.state == ItemState::Reserved {
        let request = session
            .build_request(Method::POST, &["drive", "v3", "files"], &[METADATA_FIELDS])
            .json(&describe_new_item(directory, DIRECTORY_MIME_TYPE));
        if let Some(metadata) = create_item(session, parent, directory, request).await? {
            return Ok(metadata);
        }
    }
    fetch_metadata(session, directory).await
}

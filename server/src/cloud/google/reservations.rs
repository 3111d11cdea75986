//! Decides which ID a name in a directory has.

use reqwest::Method;
use serde::Deserialize;
use tokio::sync::{Mutex, MutexGuard};

use crate::cloud::error::{CloudError, CloudResult};
use crate::cloud::items::{Item, ItemState, find_item, save_item};
use crate::cloud::session::Session;

#[derive(Deserialize)]
struct GeneratedIds {
    ids: Vec<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SearchPage {
    files: Vec<SearchMatch>,
    next_page_token: Option<String>,
}

#[derive(Deserialize)]
struct SearchMatch {
    id: String,
    name: String,
}

pub struct IdAllocator<'a> {
    session: &'a Session<'a>,
    batch_size: usize,
    unused_ids: Mutex<Vec<String>>,
}

impl<'a> IdAllocator<'a> {
    pub fn new(session: &'a Session<'a>, batch_size: usize) -> Self {
        Self {
            session,
            batch_size,
            unused_ids: Mutex::default(),
        }
    }

    pub async fn prefetch_ids(&self) -> CloudResult<()> {
        self.load_unused_ids().await.map(drop)
    }

    /// Returns the stored item called `name`; else adopts one from the drive, or reserves a new ID.
    pub async fn resolve_item(
        &self,
        parent: &Item,
        name: &str,
        mime_type: &str,
    ) -> CloudResult<Item> {
        let may_exist = match find_item(self.session, &parent.remote_id, name).await? {
            None => parent.state == ItemState::Adopted,
            // The search keeps one spurious 404 from causing a duplicate.
            Some(item) if item.state == ItemState::Missing => true,
            Some(item) if item.state == ItemState::Unusable => false,
            Some(item) => return Ok(item),
        };
        let (remote_id, state) =
            if may_exist && let Some(id) = self.search_id(parent, name, mime_type).await? {
                (id, ItemState::Adopted)
            } else {
                (self.take_id().await?, ItemState::Reserved)
            };
        let item = Item {
            parent_id: parent.remote_id.clone(),
            name: name.to_owned(),
            remote_id,
            state,
        };
        Ok(save_item(self.session, item).await?)
    }

    async fn take_id(&self) -> CloudResult<String> {
        let id = self.load_unused_ids().await?.pop();
        id.ok_or_else(|| CloudError::transient("generateIds returned no IDs"))
    }

    async fn load_unused_ids(&self) -> CloudResult<MutexGuard<'_, Vec<String>>> {
        let mut unused_ids = self.unused_ids.lock().await;
        if unused_ids.is_empty() {
            let count = self.batch_size.to_string();
            let segments = ["drive", "v3", "files", "generateIds"];
            let parameters = [
                ("count", count.as_str()),
                ("space", "drive"),
                ("type", "files"),
            ];
            let request = self
                .session
                .build_request(Method::GET, &segments, &parameters);
            *unused_ids = self.session.fetch_json::<GeneratedIds>(request).await?.ids;
        }
        Ok(unused_ids)
    }

    async fn search_id(
        &self,
        parent: &Item,
        name: &str,
        mime_type: &str,
    ) -> CloudResult<Option<String>> {
        let query = format!(
            "name = '{}' and '{}' in parents and mimeType = '{mime_type}' and trashed = false",
            name.replace('\\', r"\\").replace('\'', r"\'"),
            parent.remote_id,
        );
        let mut page_token: Option<String> = None;
        loop {
            let mut parameters = vec![
                ("q", query.as_str()),
                ("fields", "nextPageToken,files(id,name)"),
            ];
            parameters.extend(page_token.as_deref().map(|token| ("pageToken", token)));
            let request =
                self.session
                    .build_request(Method::GET, &["drive", "v3", "files"], &parameters);
            let page: SearchPage = self.session.fetch_json(request).await?;
            // The query ignores case, and even an empty page can have a successor.
            let exact_match = page.files.into_iter().find(|file| file.name == name);
            page_token = page.next_page_token;
            if exact_match.is_some() || page_token.is_none() {
                return Ok(exact_match.map(|file| file.id));
            }
        }
    }
}

//! An account's files and directories. Names need not be unique, as on Google Drive.

use std::collections::{BTreeMap, BTreeSet};

use bytes::Bytes;
use chrono::{DateTime, Utc};
use md5::Md5;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};

/// "My Drive" on Google Drive; the app directory on Yandex Disk.
pub const ROOT_ID: &str = "root";

#[derive(Serialize, Deserialize)]
pub struct Item {
    pub id: String,
    pub parent_id: String,
    pub name: String,
    pub created_at: DateTime<Utc>,
    /// `None` for a directory.
    pub content: Option<Content>,
    is_trashed: bool,
}

#[derive(Serialize, Deserialize)]
pub struct Content {
    #[serde(skip)]
    pub bytes: Bytes,
    pub sha256: String,
    pub md5: String,
    pub stored_at: DateTime<Utc>,
    write_count: u32,
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct StoredFile {
    pub path: String,
    #[serde(skip)]
    pub bytes: Bytes,
    pub byte_count: usize,
    pub sha256: String,
    pub write_count: u32,
    pub stored_at: DateTime<Utc>,
}

#[derive(Default, Serialize, Deserialize)]
pub struct Tree {
    pub items: BTreeMap<String, Item>,
    pub deleted_ids: BTreeSet<String>,
}

impl Tree {
    /// Adds a directory, which `write_content` turns into a file.
    pub fn insert_item(&mut self, id: &str, parent_id: &str, name: &str) {
        let item = Item {
            id: id.to_owned(),
            parent_id: parent_id.to_owned(),
            name: name.to_owned(),
            created_at: Utc::now(),
            content: None,
            is_trashed: false,
        };
        self.items.insert(id.to_owned(), item);
    }

    pub fn write_content(&mut self, id: &str, bytes: Bytes) {
        let content = &mut self.items.get_mut(id).unwrap().content;
        *content = Some(Content {
            sha256: hex::encode(Sha256::digest(&bytes)),
            md5: hex::encode(Md5::digest(&bytes)),
            stored_at: Utc::now(),
            write_count: content.as_ref().map_or(0, |previous| previous.write_count) + 1,
            bytes,
        });
    }

    pub fn trash_item(&mut self, id: &str) {
        self.items.get_mut(id).unwrap().is_trashed = true;
    }

    pub fn delete_item(&mut self, id: &str) {
        let subtree_ids: Vec<String> = (self.items.values())
            .filter(|item| self.list_ancestry(&item.id).any(|item| item.id == id))
            .map(|item| item.id.clone())
            .collect();
        self.deleted_ids.extend(subtree_ids);
        self.items.retain(|id, _| !self.deleted_ids.contains(id));
    }

    pub fn is_trashed(&self, id: &str) -> bool {
        self.list_ancestry(id).any(|item| item.is_trashed)
    }

    pub fn list_children(&self, parent_id: &str) -> impl Iterator<Item = &Item> {
        (self.items.values()).filter(move |item| item.parent_id == parent_id && !item.is_trashed)
    }

    pub fn find_id(&self, path: &str) -> Option<String> {
        let mut names = path.split('/').filter(|name| !name.is_empty());
        names.try_fold(ROOT_ID.to_owned(), |parent_id, name| {
            let mut children = self.list_children(&parent_id);
            Some(children.find(|item| item.name == name)?.id.clone())
        })
    }

    pub fn get_path(&self, id: &str) -> String {
        let mut names: Vec<&str> = self.list_ancestry(id).map(|item| &*item.name).collect();
        names.reverse();
        names.join("/")
    }

    /// The trash counts, as on both providers.
    pub fn count_used_bytes(&self) -> u64 {
        let contents = self.items.values().flat_map(|item| &item.content);
        contents.map(|content| content.bytes.len() as u64).sum()
    }

    pub fn list_files(&self) -> Vec<StoredFile> {
        let describe_file = |item: &Item| {
            item.content.as_ref().map(|content| StoredFile {
                path: self.get_path(&item.id),
                bytes: content.bytes.clone(),
                byte_count: content.bytes.len(),
                sha256: content.sha256.clone(),
                write_count: content.write_count,
                stored_at: content.stored_at,
            })
        };
        let mut files: Vec<_> = self.list_untrashed().filter_map(describe_file).collect();
        files.sort_by(|left, right| left.path.cmp(&right.path));
        files
    }

    pub fn list_directory_paths(&self) -> Vec<String> {
        let directories = self.list_untrashed().filter(|item| item.content.is_none());
        let mut paths: Vec<_> = directories.map(|item| self.get_path(&item.id)).collect();
        paths.sort();
        paths
    }

    fn list_untrashed(&self) -> impl Iterator<Item = &Item> {
        (self.items.values()).filter(|item| !self.is_trashed(&item.id))
    }

    /// Yields the item `id`, then its ancestors.
    fn list_ancestry(&self, id: &str) -> impl Iterator<Item = &Item> {
        std::iter::successors(self.items.get(id), |item| self.items.get(&item.parent_id))
    }
}

//! An account's state, and its copy in the state directory: `<hex of name>.json` for each account,
//! and `contents/<SHA-256>` for each file.

use std::collections::HashMap;
use std::fs;
use std::path::Path;
use std::time::{Duration, Instant};

use serde::{Deserialize, Serialize};

use super::Fault;
use super::tokens::Grant;
use super::tree::Tree;
use crate::fakes::yandex::UploadOperation;

const CONTENT_DIRECTORY_NAME: &str = "contents";

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase", deny_unknown_fields)]
pub struct Settings {
    /// The delay before each request is applied.
    pub latency_ms: u64,
    pub quota_bytes: u64,
    /// The sustained rate and burst size of writes, beyond which they get a rate limit error.
    pub writes_per_second: Option<u32>,
    /// Google: how long a new item is absent from search results.
    pub search_lag_ms: i64,
    /// Google: whether the first page of each search is empty and has a `nextPageToken`.
    pub has_empty_first_page: bool,
    /// Yandex: whether a refresh token stays valid after its rotation, which is undocumented.
    pub keeps_rotated_refresh_token: bool,
}

impl Default for Settings {
    fn default() -> Self {
        Self {
            latency_ms: 0,
            quota_bytes: 10 * 1024 * 1024 * 1024,
            writes_per_second: None,
            search_lag_ms: 0,
            has_empty_first_page: false,
            keeps_rotated_refresh_token: false,
        }
    }
}

/// Requests received, including those that failed.
#[derive(Clone, Copy, Debug, Default, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Counts {
    /// All requests except those to the OAuth endpoints.
    pub request_count: u32,
    /// Requests that carried file content.
    pub upload_count: u32,
    pub refresh_count: u32,
}

#[derive(Default, Serialize, Deserialize)]
pub struct AccountState {
    pub tree: Tree,
    pub settings: Settings,
    pub(super) faults: Vec<Fault>,
    pub(super) grants: Vec<Grant>,
    #[serde(skip)]
    pub upload_operations: HashMap<String, UploadOperation>,
    #[serde(skip)]
    pub(super) counts: Counts,
    /// When the token bucket of `writes_per_second` is full again.
    #[serde(skip)]
    write_bucket_full_at: Option<Instant>,
}

impl AccountState {
    pub fn has_space_for(&self, byte_count: usize) -> bool {
        self.tree.count_used_bytes() + byte_count as u64 <= self.settings.quota_bytes
    }

    /// Returns false when a write now would exceed `writes_per_second`.
    pub(super) fn acquire_write_permit(&mut self) -> bool {
        let Some(writes_per_second) = self.settings.writes_per_second else {
            return true;
        };
        let (now, burst_period) = (Instant::now(), Duration::from_secs(1));
        let refill_interval = burst_period / writes_per_second.max(1);
        let full_at = self.write_bucket_full_at.unwrap_or(now).max(now) + refill_interval;
        let is_permitted = full_at <= now + burst_period;
        if is_permitted {
            self.write_bucket_full_at = Some(full_at);
        }
        is_permitted
    }
}

pub fn save_account(directory: &Path, name: &str, state: &AccountState) -> anyhow::Result<()> {
    for content in state.tree.items.values().flat_map(|item| &item.content) {
        let path = directory.join(CONTENT_DIRECTORY_NAME).join(&content.sha256);
        if !path.exists() {
            write_atomically(&path, &content.bytes)?;
        }
    }
    let path = directory.join(hex::encode(name)).with_extension("json");
    write_atomically(&path, &serde_json::to_vec(&(name, state))?)
}

pub fn load_accounts(directory: &Path) -> anyhow::Result<Vec<(String, AccountState)>> {
    let content_directory = directory.join(CONTENT_DIRECTORY_NAME);
    fs::create_dir_all(&content_directory)?;
    let mut accounts = Vec::new();
    for entry in fs::read_dir(directory)? {
        let path = entry?.path();
        if path.extension() != Some("json".as_ref()) {
            continue;
        }
        let (name, mut state): (String, AccountState) = serde_json::from_slice(&fs::read(path)?)?;
        let items = state.tree.items.values_mut();
        for content in items.flat_map(|item| &mut item.content) {
            content.bytes = fs::read(content_directory.join(&content.sha256))?.into();
        }
        accounts.push((name, state));
    }
    Ok(accounts)
}

fn write_atomically(path: &Path, bytes: &[u8]) -> anyhow::Result<()> {
    let temporary_path = path.with_extension(super::generate_hex(8));
    fs::write(&temporary_path, bytes)?;
    Ok(fs::rename(temporary_path, path)?)
}

use std::path::PathBuf;
use std::sync::{Arc, Mutex, MutexGuard};

use bytes::Bytes;
use rakurs_server::cloud::CloudProvider;
use tokio::sync::{Notify, watch};
use tokio_util::task::TaskTracker;

use super::state::save_account;
use super::{AccountState, Counts, Fault, Settings, StoredFile};

/// One account of a fake drive. Its methods are the operations of the control API.
pub struct FakeAccount {
    pub provider: CloudProvider,
    pub name: String,
    pub(super) is_paused: watch::Sender<bool>,
    pub(super) faults_cleared: Notify,
    pub(super) requests_in_progress: TaskTracker,
    state: Mutex<AccountState>,
    state_directory: Option<PathBuf>,
}

impl FakeAccount {
    pub(super) fn new(
        provider: CloudProvider,
        name: &str,
        state_directory: Option<PathBuf>,
    ) -> Arc<Self> {
        Arc::new(Self {
            provider,
            name: name.to_owned(),
            is_paused: watch::Sender::new(false),
            faults_cleared: Notify::new(),
            requests_in_progress: TaskTracker::new(),
            state: Mutex::default(),
            state_directory,
        })
    }

    /// Returns the files outside the trash, sorted by path.
    pub fn list_files(&self) -> Vec<StoredFile> {
        self.lock_state().tree.list_files()
    }

    pub fn list_directory_paths(&self) -> Vec<String> {
        self.lock_state().tree.list_directory_paths()
    }

    pub fn read_file(&self, path: &str) -> Option<Bytes> {
        let tree = &self.lock_state().tree;
        let item = tree.items.get(&tree.find_id(path)?)?;
        Some(item.content.as_ref()?.bytes.clone())
    }

    /// Returns whether `path` existed.
    pub fn trash_path(&self, path: &str) -> bool {
        self.update_state(|AccountState { tree, .. }| {
            let id = tree.find_id(path);
            id.inspect(|id| tree.trash_item(id)).is_some()
        })
    }

    /// Returns whether `path` existed.
    pub fn delete_path(&self, path: &str) -> bool {
        self.update_state(|AccountState { tree, .. }| {
            let id = tree.find_id(path);
            id.inspect(|id| tree.delete_item(id)).is_some()
        })
    }

    pub fn inject_fault(&self, fault: impl Into<Fault>) {
        self.update_state(|state| state.faults.push(fault.into()));
    }

    pub fn clear_faults(&self) {
        self.update_state(|state| state.faults.clear());
        self.faults_cleared.notify_waiters();
    }

    pub fn pause_requests(&self) {
        self.is_paused.send_replace(true);
    }

    pub fn resume_requests(&self) {
        self.is_paused.send_replace(false);
    }

    /// Waits until every received request, however delayed, has been applied or rejected.
    pub async fn wait_until_idle(&self) {
        self.requests_in_progress.close();
        self.requests_in_progress.wait().await;
    }

    pub fn expire_tokens(&self) {
        self.update_state(|state| {
            for grant in &mut state.grants {
                grant.access_token = None;
            }
        });
    }

    pub fn revoke_tokens(&self) {
        self.update_state(|state| state.grants.clear());
    }

    /// Returns the number of authorizations whose tokens have not been revoked.
    pub fn count_grants(&self) -> usize {
        self.lock_state().grants.len()
    }

    pub fn change_settings(&self, change: impl FnOnce(&mut Settings)) {
        self.update_state(|state| change(&mut state.settings));
    }

    pub fn get_counts(&self) -> Counts {
        self.lock_state().counts
    }

    pub fn reset_counts(&self) {
        self.lock_state().counts = Counts::default();
    }

    /// Prefixes `value` with the account's name, so that a request bearing it finds the account.
    pub(in crate::fakes) fn build_token(&self, value: &str) -> String {
        format!("{}.{value}", hex::encode(&self.name))
    }

    pub(in crate::fakes) fn lock_state(&self) -> MutexGuard<'_, AccountState> {
        self.state.lock().unwrap()
    }

    /// Applies `change`, and saves the result in the state directory.
    pub(super) fn update_state<T>(&self, change: impl FnOnce(&mut AccountState) -> T) -> T {
        let mut state = self.lock_state();
        let result = change(&mut state);
        if let Some(directory) = &self.state_directory {
            save_account(directory, &self.name, &state).expect("state_directory is writable");
        }
        result
    }
}

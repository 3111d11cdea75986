//! What the fake Yandex Disk and the fake Google Drive share. All state is per drive account, and
//! an account exists from its first use. Rust tests control one through [`FakeAccount`].
//!
//! `/yandex` and `/google` are browser pages that list the files and set faults.
//!
//! # Control API
//!
//! JSON, under `/{yandex|google}/control/accounts/{account name}`:
//!
//! | Request | Effect |
//! | --- | --- |
//! | `GET /files` | `[{path, byteCount, sha256, writeCount, storedAt}]`, without the trash |
//! | `GET /file?path=` | The file's bytes |
//! | `DELETE /file?path=&permanently=` | Trashes or deletes a file or directory |
//! | `POST /faults` | Adds a [`Fault`]: `{kind, count?, pathContains?, operation?, delayMs?}` |
//! | `GET /faults` | The faults, each with the `count` of requests that it has yet to affect |
//! | `DELETE /faults` | Removes all faults; requests stalled without `delayMs` get 503 |
//! | `POST /pause`, `POST /resume` | Holds requests, then applies them, even if the client has left |
//! | `POST /expire-tokens` | Access tokens get 401, and a refresh succeeds |
//! | `POST /revoke-tokens` | Access tokens get 401, and a refresh gets `invalid_grant` |
//! | `PUT /settings` | Replaces the [`Settings`]; an omitted field takes its default |
//! | `GET /counts`, `DELETE /counts` | Reads or resets `{requestCount, uploadCount, refreshCount}` |
//! | `POST /consent` | `{authorizationUrl, decision?}` returns `{callbackUrl}`; see [`Decision`] |
//!
//! A `path` starts at the station's root directory: `Inspections/2027-01-09/А123ВС77_1405/….jpg`.
//!
//! To link without a browser, pass the result of the server's `POST /cloud/authorizations` to
//! `/consent`, request `callbackUrl` without following the redirect, and send the `completionCode`
//! in its `Location` to `POST /cloud/link`.

mod account;
mod consent;
mod control;
mod faults;
pub(super) mod fields;
mod files_page;
mod request;
mod state;
mod tokens;
pub(super) mod tree;

use std::collections::{BTreeMap, HashMap};
use std::path::{Path, PathBuf};
use std::sync::{Arc, Mutex};

pub use account::FakeAccount;
use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::routing::{get, post};
pub use consent::Decision;
pub use faults::{Fault, FaultKind, Operation};
use rakurs_server::cloud::CloudProvider;
pub(super) use request::Caller;
pub(super) use state::AccountState;
pub use state::{Counts, Settings};
pub use tokens::{CLIENT_ID, CLIENT_SECRET};
pub(super) use tokens::{revoke_google_token, revoke_yandex_token};
pub use tree::StoredFile;
use url::Url;

pub(super) const BODY_LIMIT: DefaultBodyLimit = DefaultBodyLimit::max(6 * 1024 * 1024);

/// The fake of one provider.
pub struct FakeDrive {
    pub provider: CloudProvider,
    /// The address of the files page, and the prefix of every other route.
    pub url: Url,
    state_directory: Option<PathBuf>,
    accounts: Mutex<BTreeMap<String, Arc<FakeAccount>>>,
    consents_by_code: Mutex<HashMap<String, consent::Consent>>,
}

impl FakeDrive {
    /// Loads the accounts saved under `state_directory`. Without one, state is kept in memory only.
    pub(super) fn open(
        provider: CloudProvider,
        fakes_url: &Url,
        state_directory: Option<&Path>,
    ) -> anyhow::Result<Arc<Self>> {
        let drive = Self {
            provider,
            url: fakes_url.join(provider.as_str())?,
            state_directory: state_directory.map(|directory| directory.join(provider.as_str())),
            accounts: Mutex::default(),
            consents_by_code: Mutex::default(),
        };
        if let Some(directory) = &drive.state_directory {
            for (name, state) in state::load_accounts(directory)? {
                *drive.get_account(&name).lock_state() = state;
            }
        }
        Ok(Arc::new(drive))
    }

    pub fn get_account(&self, name: &str) -> Arc<FakeAccount> {
        let mut accounts = self.accounts.lock().unwrap();
        let create_account = || FakeAccount::new(self.provider, name, self.state_directory.clone());
        let account = accounts.entry(name.to_owned());
        account.or_insert_with(create_account).clone()
    }

    /// Returns the address of the files page, limited to the directory at `path`.
    pub(super) fn build_page_url(&self, path: &str) -> Url {
        let mut url = self.url.clone();
        url.query_pairs_mut().append_pair("path", path);
        url
    }

    /// Returns the account that a token or signed link was issued for, even after revocation.
    fn find_token_owner(&self, token: &str) -> Option<Arc<FakeAccount>> {
        let (encoded_name, _) = token.split_once('.')?;
        let name = String::from_utf8(hex::decode(encoded_name).ok()?).ok()?;
        Some(self.get_account(&name))
    }
}

pub(super) fn build_shared_routes() -> Router<Arc<FakeDrive>> {
    Router::new()
        .route("/", get(files_page::show_files))
        .route(
            "/authorize",
            get(consent::show_consent).post(consent::submit_consent),
        )
        .route("/token", post(tokens::issue_tokens))
        .nest("/control/accounts/{name}", control::build_routes())
}

pub(super) fn generate_hex(character_count: usize) -> String {
    hex::encode(rand::random::<[u8; 32]>())[..character_count].to_owned()
}

fn get_product_name(provider: CloudProvider) -> &'static str {
    match provider {
        CloudProvider::Yandex => "Yandex Disk",
        CloudProvider::Google => "Google Drive",
    }
}

//! The browser page that lists each account's files and sets its faults.

use std::collections::BTreeMap;
use std::sync::Arc;

use askama::Template;
use axum::extract::{Query, State};
use axum::response::Html;
use serde::Deserialize;
use serde_json::json;

use super::{FakeAccount, FakeDrive, FaultKind, StoredFile, get_product_name};

const FAULT_LABELS: [(FaultKind, &str); 14] = [
    (FaultKind::Full, "Drive full"),
    (FaultKind::ServerError, "Server error"),
    (FaultKind::Unauthorized, "Unauthorized"),
    (FaultKind::RateLimit, "Rate limit"),
    (FaultKind::Locked, "Locked"),
    (FaultKind::UploadLimit, "Upload limit"),
    (FaultKind::ScopeMissing, "Scope missing"),
    (FaultKind::AccountUnsupported, "Account unsupported"),
    (FaultKind::NotFound, "Not found"),
    (FaultKind::BadRequest, "Bad request"),
    (FaultKind::Stall, "Stall"),
    (FaultKind::DropResponse, "Drop response"),
    (FaultKind::DelayedCommit, "Delayed commit"),
    (FaultKind::Truncate, "Truncate"),
];

#[derive(Template)]
#[template(path = "drive/files.html")]
struct FilesPage<'a> {
    product_name: &'static str,
    page_path: &'a str,
    path_filter: &'a str,
    accounts: Vec<AccountSection>,
}

struct AccountSection {
    name: String,
    is_paused: bool,
    fault_options: Vec<FaultOption>,
    /// Each directory's files, with their names.
    directories: BTreeMap<String, Vec<(String, StoredFile)>>,
}

struct FaultOption {
    label: &'static str,
    request_body: String,
    is_active: bool,
}

#[derive(Deserialize)]
pub struct PageQuery {
    #[serde(default)]
    path: String,
}

pub async fn show_files(
    State(drive): State<Arc<FakeDrive>>,
    Query(query): Query<PageQuery>,
) -> Html<String> {
    let accounts = drive.accounts.lock().unwrap().clone();
    let sections = accounts
        .values()
        .map(|account| describe_account(account, &query.path));
    let page = FilesPage {
        product_name: get_product_name(drive.provider),
        page_path: drive.url.path(),
        path_filter: &query.path,
        accounts: sections.collect(),
    };
    Html(page.render().unwrap())
}

fn describe_account(account: &FakeAccount, path_filter: &str) -> AccountSection {
    let mut directories = BTreeMap::<_, Vec<_>>::new();
    let files = account.list_files().into_iter();
    for file in files.filter(|file| file.path.starts_with(path_filter)) {
        let (directory_path, name) = file.path.rsplit_once('/').unwrap_or(("", &file.path));
        let directory_files = directories.entry(directory_path.to_owned()).or_default();
        directory_files.push((name.to_owned(), file));
    }
    let faults = account.lock_state().faults.clone();
    let fault_options = FAULT_LABELS.map(|(kind, label)| FaultOption {
        label,
        request_body: json!({ "kind": kind }).to_string(),
        is_active: faults
            .iter()
            .any(|fault| fault.kind == kind && fault.count != Some(0)),
    });
    AccountSection {
        name: account.name.clone(),
        is_paused: *account.is_paused.borrow(),
        fault_options: fault_options.into(),
        directories,
    }
}

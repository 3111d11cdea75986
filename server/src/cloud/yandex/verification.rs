//! An upload's response has no checksum, so one listing of the directory verifies all files.

use reqwest::Method;
use serde::Deserialize;

use crate::cloud::backoff::Backoff;
use crate::cloud::error::{CloudError, CloudResult, ErrorKind};
use crate::cloud::provider::WriteOutcome;
use crate::cloud::session::Session;
use crate::cloud::{CloudConfig, FileUpload, WriteReport};
use crate::urls::build_url;

const LISTING_FIELDS: &str = "path,_embedded.items.name,_embedded.items.sha256";
/// Far above eight, because the account's owner may add files of their own.
const LISTING_LIMIT: &str = "1000";

#[derive(Deserialize)]
struct Listing {
    /// Starts with `disk:/` and the localized path of the app directory.
    path: String,
    #[serde(rename = "_embedded")]
    children: Children,
}

#[derive(Deserialize)]
struct Children {
    items: Vec<Child>,
}

#[derive(Deserialize)]
struct Child {
    name: String,
    sha256: Option<String>,
}

impl Listing {
    fn contains_file(&self, file: &FileUpload) -> bool {
        let mut children = self.children.items.iter();
        children.any(|child| child.name == file.name && child.sha256.as_ref() == Some(&file.sha256))
    }
}

/// Fails each of `results` whose file the drive does not list with the expected checksum.
pub async fn verify_uploads(
    session: &Session<'_>,
    directory: &str,
    files: &[FileUpload],
    mut results: Vec<CloudResult<String>>,
) -> WriteOutcome {
    let uploaded_files: Vec<&FileUpload> = std::iter::zip(files, &results)
        .filter_map(|(file, result)| result.is_ok().then_some(file))
        .collect();
    let listing = if uploaded_files.is_empty() {
        fetch_listing(session, directory).await?
    } else {
        wait_for_listing(session, directory, &uploaded_files).await?
    };
    for (file, result) in std::iter::zip(files, &mut results) {
        if result.is_ok() && !listing.contains_file(file) {
            *result = Err(CloudError::checksum_mismatch());
        }
    }
    Ok(build_report(&session.state.config.cloud, &listing, results))
}

/// For a few seconds after an upload, a listing can be stale or fail with 404 or 500.
async fn wait_for_listing(
    session: &Session<'_>,
    directory: &str,
    expected_files: &[&FileUpload],
) -> CloudResult<Listing> {
    use ErrorKind::{NotFound, OutcomeUnknown, Transient};
    let mut backoff = Backoff::new(&session.state.config.cloud);
    loop {
        let stale_result = match fetch_listing(session, directory).await {
            Ok(listing)
                if !expected_files
                    .iter()
                    .all(|file| listing.contains_file(file)) =>
            {
                Ok(listing)
            }
            Err(CloudError {
                kind: NotFound | OutcomeUnknown | Transient,
                detail,
            }) => Err(CloudError::transient(detail)),
            result => return result,
        };
        if !backoff.wait_for_retry().await {
            return stale_result;
        }
    }
}

async fn fetch_listing(session: &Session<'_>, directory: &str) -> CloudResult<Listing> {
    let parameters = [
        ("path", directory),
        ("limit", LISTING_LIMIT),
        ("fields", LISTING_FIELDS),
    ];
    let request = session.build_request(Method::GET, &["resources"], &parameters);
    session.fetch_json(request).await
}

fn build_report(
    config: &CloudConfig,
    listing: &Listing,
    results: Vec<CloudResult<String>>,
) -> WriteReport<CloudError> {
    let display_path = listing.path.trim_start_matches("disk:/");
    let segments: Vec<&str> = display_path.split('/').collect();
    WriteReport {
        display_path: display_path.to_owned(),
        web_url: build_url(&config.yandex_web_url, &segments, &[]).into(),
        results,
    }
}

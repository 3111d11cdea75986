use bytes::Bytes;
use uuid::Uuid;

use super::error::CloudError;
use super::link::{Link, create_link_changed_error, load_link, record_capacity};
use super::provider::{DriveAccount, WriteOutcome, has_error};
use super::session::Session;
use super::{CloudLinkState, CloudProvider, DriveError};
use crate::state::AppState;

/// The drive account that a station was linked to when it was opened.
pub struct Drive {
    pub provider: CloudProvider,
    pub account_key: String,
    pub account_label: String,
    state: AppState,
    station_id: Uuid,
}

pub struct FileUpload {
    pub name: String,
    pub bytes: Bytes,
    /// Lower-case hex.
    pub sha256: String,
}

#[derive(Debug)]
pub struct WriteReport<E = DriveError> {
    /// The directory's path as the account's owner sees it.
    pub display_path: String,
    pub web_url: String,
    /// Each file's remote ID, in the order of the files.
    pub results: Vec<Result<String, E>>,
}

/// Makes no network call.
pub async fn open_drive(state: &AppState, station_id: Uuid) -> Result<Drive, DriveError> {
    let link = load_usable_link(state, station_id).await?;
    Ok(Drive {
        provider: link.provider,
        account_key: link.account_key,
        account_label: link.account_label,
        state: state.clone(),
        station_id,
    })
}

async fn load_usable_link(state: &AppState, station_id: Uuid) -> Result<Link, DriveError> {
    match load_link(&state.pool, station_id).await? {
        None => Err(DriveError::NotLinked),
        Some(link) if link.state == CloudLinkState::RelinkRequired => {
            Err(DriveError::RelinkRequired)
        }
        Some(link) => Ok(link),
    }
}

impl Drive {
    /// Creates `directory_path`, writes or overwrites each file by name, concurrently, and verifies
    /// the checksums.
    ///
    /// It may be cancelled at any point and repeated with the same or newer content. Two calls must
    /// not write one file at the same time.
    pub async fn write_files(
        &self,
        directory_path: &[String],
        files: &[FileUpload],
    ) -> Result<WriteReport, DriveError> {
        let session = self.open_session().await?;
        let api = self.provider.get_api();
        let mut outcome = api.write_files(&session, directory_path, files).await;
        // Each pass discovers at most one lost level: a directory of the path, or the files.
        for _ in 0..=directory_path.len() {
            if !has_error(&outcome, CloudError::requires_recreation) {
                break;
            }
            outcome = api.write_files(&session, directory_path, files).await;
        }
        if let Some(link_state) = infer_link_state(&outcome) {
            record_capacity(
                &self.state.pool,
                self.station_id,
                &self.account_key,
                link_state,
            )
            .await?;
        }
        let report = outcome.map_err(convert_write_error)?;
        let results = report.results.into_iter();
        Ok(WriteReport {
            display_path: report.display_path,
            web_url: report.web_url,
            results: results
                .map(|result| result.map_err(convert_write_error))
                .collect(),
        })
    }

    /// The response's URL can be a signed link: keep it out of logs.
    pub async fn download_file(&self, remote_id: &str) -> Result<reqwest::Response, DriveError> {
        let session = self.open_session().await?;
        Ok(self
            .provider
            .get_api()
            .download_file(&session, remote_id)
            .await?)
    }

    pub(super) async fn fetch_account(&self) -> Result<DriveAccount, DriveError> {
        let session = self.open_session().await?;
        let api = self.provider.get_api();
        let url = api.build_account_url(&self.state.config.cloud);
        let response = session
            .send_request(self.state.http_client.get(url))
            .await?;
        Ok(api.parse_account(response).await?)
    }

    async fn open_session(&self) -> Result<Session<'_>, DriveError> {
        let link = load_usable_link(&self.state, self.station_id).await?;
        if link.account_key != self.account_key {
            return Err(create_link_changed_error().into());
        }
        Ok(Session::new(&self.state, link))
    }
}

fn infer_link_state(outcome: &WriteOutcome) -> Option<CloudLinkState> {
    if has_error(outcome, CloudError::is_capacity_exhausted) {
        return Some(CloudLinkState::Full);
    }
    let has_written_file = outcome.as_ref().ok()?.results.iter().any(Result::is_ok);
    has_written_file.then_some(CloudLinkState::Linked)
}

/// An item that is still missing after its recreation is a transient inconsistency of the drive.
fn convert_write_error(error: CloudError) -> DriveError {
    if error.requires_recreation() {
        return DriveError::Transient(error.detail);
    }
    error.into()
}

//! What differs between the providers.

use async_trait::async_trait;
use reqwest::{RequestBuilder, Response, StatusCode};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use super::error::{CloudError, CloudResult};
use super::google::GoogleDrive;
use super::oauth::OAuthClient;
use super::session::Session;
use super::yandex::YandexDisk;
use super::{CloudConfig, FileUpload, WriteReport};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "cloud_provider", rename_all = "snake_case")]
pub enum CloudProvider {
    Yandex,
    Google,
}

impl CloudProvider {
    /// In the order in which the app offers them.
    pub const ALL: [Self; 2] = [Self::Yandex, Self::Google];

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Yandex => "yandex",
            Self::Google => "google",
        }
    }

    pub(super) fn get_api(self) -> &'static dyn DriveApi {
        match self {
            Self::Yandex => &YandexDisk,
            Self::Google => &GoogleDrive,
        }
    }
}

pub struct DriveAccount {
    pub id: String,
    pub label: String,
    pub used_bytes: i64,
    /// `None` when the storage is unlimited.
    pub total_bytes: Option<i64>,
}

pub type WriteOutcome = CloudResult<WriteReport<CloudError>>;

pub fn has_error(outcome: &WriteOutcome, predicate: fn(&CloudError) -> bool) -> bool {
    match outcome {
        Ok(report) => report
            .results
            .iter()
            .any(|result| result.as_ref().is_err_and(predicate)),
        Err(error) => predicate(error),
    }
}

#[async_trait]
pub trait DriveApi: Sync {
    /// Returns `None` when the provider's client ID and secret are not configured.
    fn build_oauth_client<'a>(&self, config: &'a CloudConfig) -> Option<OAuthClient<'a>>;

    /// Returns the consent page's parameters beyond those of OAuth 2.0 and PKCE.
    fn list_consent_parameters(&self, station_id: Uuid) -> Vec<(&'static str, String)>;

    fn get_base_url<'a>(&self, config: &'a CloudConfig) -> &'a Url;

    fn authorize_request(&self, request: RequestBuilder, access_token: &str) -> RequestBuilder;

    fn classify_error(&self, status: StatusCode, body: &Value) -> CloudError;

    fn build_account_url(&self, config: &CloudConfig) -> Url;

    async fn parse_account(&self, response: Response) -> CloudResult<DriveAccount>;

    /// Before it reports an error that `requires_recreation`, it records the loss of the item, so
    /// that the next call replaces it.
    async fn write_files(
        &self,
        session: &Session<'_>,
        directory_path: &[String],
        files: &[FileUpload],
    ) -> WriteOutcome;

    async fn download_file(&self, session: &Session<'_>, remote_id: &str) -> CloudResult<Response>;
}

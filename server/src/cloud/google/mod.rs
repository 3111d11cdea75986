//! Google Drive. Items are addressed by ID, names need not be unique, and search results lag. So an
//! item's ID is committed to the database before its creation, which makes the creation idempotent.

mod directories;
mod errors;
mod files;
mod metadata;
mod reservations;

use async_trait::async_trait;
use futures_util::future::join_all;
use reqwest::{Method, RequestBuilder, Response, StatusCode};
use serde::Deserialize;
use serde_json::Value;
use url::Url;
use uuid::Uuid;

use self::reservations::IdAllocator;
use super::error::{CloudError, CloudResult};
use super::oauth::OAuthClient;
use super::provider::{DriveAccount, DriveApi, WriteOutcome};
use super::session::Session;
use super::{CloudConfig, FileUpload, WriteReport};
use crate::urls::build_url;

const DIRECTORY_MIME_TYPE: &str = "application/vnd.google-apps.folder";
const PHOTO_MIME_TYPE: &str = "image/jpeg";

pub struct GoogleDrive;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct About {
    user: User,
    storage_quota: StorageQuota,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct User {
    permission_id: String,
    email_address: String,
}

/// Byte counts, as decimal strings.
#[derive(Deserialize)]
struct StorageQuota {
    usage: String,
    limit: Option<String>,
}

#[async_trait]
impl DriveApi for GoogleDrive {
    fn build_oauth_client<'a>(&self, config: &'a CloudConfig) -> Option<OAuthClient<'a>> {
        Some(OAuthClient {
            id: config.google_client_id.as_deref()?,
            secret: config.google_client_secret.as_ref()?,
            scopes: &["https://www.googleapis.com/auth/drive.file"],
            authorize_url: config.google_authorize_url.clone(),
            token_url: build_url(&config.google_oauth_url, &["token"], &[]),
            revocation_url: build_url(&config.google_oauth_url, &["revoke"], &[]),
        })
    }

    /// Google omits the refresh token unless both parameters are present.
    fn list_consent_parameters(&self, _: Uuid) -> Vec<(&'static str, String)> {
        vec![
            ("access_type", "offline".to_owned()),
            ("prompt", "consent".to_owned()),
        ]
    }

    fn get_base_url<'a>(&self, config: &'a CloudConfig) -> &'a Url {
        &config.google_api_url
    }

    fn authorize_request(&self, request: RequestBuilder, access_token: &str) -> RequestBuilder {
        request.bearer_auth(access_token)
    }

    fn classify_error(&self, status: StatusCode, body: &Value) -> CloudError {
        errors::classify_api_error(status, body)
    }

    fn build_account_url(&self, config: &CloudConfig) -> Url {
        build_url(
            &config.google_api_url,
            &["drive", "v3", "about"],
            &[("fields", "user,storageQuota")],
        )
    }

    async fn parse_account(&self, response: Response) -> CloudResult<DriveAccount> {
        let About {
            user,
            storage_quota,
        } = response.json().await?;
        Ok(DriveAccount {
            id: user.permission_id,
            label: user.email_address,
            used_bytes: storage_quota.usage.parse().unwrap_or_default(),
            total_bytes: storage_quota.limit.and_then(|limit| limit.parse().ok()),
        })
    }

    async fn write_files(
        &self,
        session: &Session<'_>,
        directory_path: &[String],
        files: &[FileUpload],
    ) -> WriteOutcome {
        let allocator = IdAllocator::new(session, directory_path.len() + files.len());
        // The IDs arrive while the stored directory is checked, which saves a round trip.
        let (directory, ()) = tokio::try_join!(
            directories::create_directories(session, &allocator, directory_path),
            allocator.prefetch_ids(),
        )?;
        let writes = files
            .iter()
            .map(|file| files::write_file(session, &allocator, &directory.item, file));
        let results = join_all(writes).await;
        Ok(WriteReport {
            display_path: directory_path.join("/"),
            web_url: directory.web_url,
            results,
        })
    }

    async fn download_file(&self, session: &Session<'_>, remote_id: &str) -> CloudResult<Response> {
        let segments = ["drive", "v3", "files", remote_id];
        let request = session.build_request(Method::GET, &segments, &[("alt", "media")]);
        session.send_request(request).await
    }
}

//! Yandex Disk. Items are addressed by path inside the app directory, and names are unique.

mod directories;
mod errors;
mod uploads;
mod verification;

use async_trait::async_trait;
use futures_util::future::join_all;
use reqwest::header::{ACCEPT, AUTHORIZATION};
use reqwest::{Method, RequestBuilder, Response, StatusCode};
use serde::Deserialize;
use serde_json::Value;
use url::Url;
use uuid::Uuid;

use super::error::{CloudError, CloudResult};
use super::oauth::OAuthClient;
use super::provider::{DriveAccount, DriveApi, WriteOutcome, has_error};
use super::session::Session;
use super::{CloudConfig, FileUpload};
use crate::urls::build_url;

pub struct YandexDisk;

#[derive(Deserialize)]
struct Disk {
    user: User,
    used_space: i64,
    total_space: i64,
}

#[derive(Deserialize)]
struct User {
    uid: String,
    login: String,
}

#[derive(Deserialize)]
struct DownloadLink {
    href: Url,
}

#[async_trait]
impl DriveApi for YandexDisk {
    fn build_oauth_client<'a>(&self, config: &'a CloudConfig) -> Option<OAuthClient<'a>> {
        Some(OAuthClient {
            id: config.yandex_client_id.as_deref()?,
            secret: config.yandex_client_secret.as_ref()?,
            scopes: &["cloud_api:disk.app_folder", "cloud_api:disk.info"],
            authorize_url: build_url(&config.yandex_oauth_url, &["authorize"], &[]),
            token_url: build_url(&config.yandex_oauth_url, &["token"], &[]),
            revocation_url: build_url(&config.yandex_oauth_url, &["revoke_token"], &[]),
        })
    }

    fn list_consent_parameters(&self, station_id: Uuid) -> Vec<(&'static str, String)> {
        vec![
            ("force_confirm", "yes".to_owned()),
            // Only a token that was issued for a device can be revoked.
            ("device_id", station_id.to_string()),
            ("device_name", "Rakurs".to_owned()),
        ]
    }

    fn get_base_url<'a>(&self, config: &'a CloudConfig) -> &'a Url {
        &config.yandex_api_url
    }

    fn authorize_request(&self, request: RequestBuilder, access_token: &str) -> RequestBuilder {
        request
            .header(AUTHORIZATION, format!("OAuth {access_token}"))
            .header(ACCEPT, "application/json")
    }

    fn classify_error(&self, status: StatusCode, body: &Value) -> CloudError {
        errors::classify_api_error(status, body)
    }

    fn build_account_url(&self, config: &CloudConfig) -> Url {
        config.yandex_api_url.clone()
    }

    async fn parse_account(&self, response: Response) -> CloudResult<DriveAccount> {
        let disk: Disk = response.json().await?;
        Ok(DriveAccount {
            id: disk.user.uid,
            label: disk.user.login,
            used_bytes: disk.used_space,
            total_bytes: Some(disk.total_space),
        })
    }

    async fn write_files(
        &self,
        session: &Session<'_>,
        directory_path: &[String],
        files: &[FileUpload],
    ) -> WriteOutcome {
        let outcome = async {
            let directory = directories::create_directories(session, directory_path).await?;
            let uploads = files
                .iter()
                .map(|file| uploads::upload_file(session, &directory, file));
            let results = join_all(uploads).await;
            verification::verify_uploads(session, &directory, files, results).await
        }
        .await;
        if has_error(&outcome, CloudError::requires_recreation) {
            directories::mark_directories_missing(session, directory_path).await?;
        }
        outcome
    }

    async fn download_file(&self, session: &Session<'_>, remote_id: &str) -> CloudResult<Response> {
        let request = session.build_request(
            Method::GET,
            &["resources", "download"],
            &[("path", remote_id)],
        );
        let link: DownloadLink = session.fetch_json(request).await?;
        let request = session.state.http_client.get(link.href);
        session
            .transport
            .send_request(request, errors::classify_transfer_error)
            .await
    }
}

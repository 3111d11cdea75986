use reqwest::{Method, RequestBuilder, Response};
use serde::de::DeserializeOwned;
use tokio::sync::Mutex;
use uuid::Uuid;

use super::CloudProvider;
use super::encryption::decrypt_secret;
use super::error::{CloudResult, ErrorKind};
use super::link::{Link, record_rejection};
use super::refresh::refresh_link;
use super::transport::Transport;
use crate::state::AppState;
use crate::urls::build_url;

/// Authorizes the concurrent requests of one call to a drive.
pub struct Session<'a> {
    pub state: &'a AppState,
    pub station_id: Uuid,
    pub account_key: String,
    pub transport: Transport<'a>,
    provider: CloudProvider,
    /// Holds the error of a failed refresh, so that the other requests do not repeat it.
    link: Mutex<CloudResult<Link>>,
}

impl<'a> Session<'a> {
    pub fn new(state: &'a AppState, link: Link) -> Self {
        Self {
            state,
            station_id: link.station_id,
            account_key: link.account_key.clone(),
            transport: Transport::new(&state.config.cloud, link.provider),
            provider: link.provider,
            link: Mutex::new(Ok(link)),
        }
    }

    pub fn build_request(
        &self,
        method: Method,
        segments: &[&str],
        parameters: &[(&str, &str)],
    ) -> RequestBuilder {
        let base_url = self
            .provider
            .get_api()
            .get_base_url(&self.state.config.cloud);
        let url = build_url(base_url, segments, parameters);
        self.state.http_client.request(method, url)
    }

    pub async fn fetch_json<T: DeserializeOwned>(&self, request: RequestBuilder) -> CloudResult<T> {
        Ok(self.send_request(request).await?.json().await?)
    }

    /// Sends `request` with the access token; after a 401, once more with a refreshed token.
    pub async fn send_request(&self, request: RequestBuilder) -> CloudResult<Response> {
        let mut link = self.link.lock().await.clone()?;
        let mut result = self.send_with_link(&request, &link).await;
        if matches!(&result, Err(error) if error.kind == ErrorKind::Unauthorized) {
            link = self.replace_link(link).await?;
            result = self.send_with_link(&request, &link).await;
        }
        record_rejection(&self.state.pool, &link, result).await
    }

    async fn send_with_link(&self, request: &RequestBuilder, link: &Link) -> CloudResult<Response> {
        let access_token = decrypt_secret(&self.state.config, &link.encrypted_access_token)?;
        self.transport.send_with_token(request, &access_token).await
    }

    async fn replace_link(&self, rejected_link: Link) -> CloudResult<Link> {
        let mut current_link = self.link.lock().await;
        if matches!(&*current_link, Ok(link) if link.token_id == rejected_link.token_id) {
            *current_link = refresh_link(self.state, rejected_link).await;
        }
        current_link.clone()
    }
}

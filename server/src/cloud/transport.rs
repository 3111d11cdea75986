//! Sends a request to a provider, and classifies its failure.

use std::sync::Mutex;
use std::time::Duration;

use reqwest::header::RETRY_AFTER;
use reqwest::{RequestBuilder, Response, StatusCode};
use secrecy::{ExposeSecret, SecretString};
use serde_json::Value;
use tokio::time::Instant;

use super::backoff::Backoff;
use super::error::{CloudError, CloudResult, ErrorKind};
use super::{CloudConfig, CloudProvider};

pub struct Transport<'a> {
    config: &'a CloudConfig,
    provider: CloudProvider,
    last_retry_at: Mutex<Instant>,
}

impl<'a> Transport<'a> {
    pub fn new(config: &'a CloudConfig, provider: CloudProvider) -> Self {
        Self {
            config,
            provider,
            last_retry_at: Mutex::new(Instant::now()),
        }
    }

    pub async fn send_with_token(
        &self,
        request: &RequestBuilder,
        access_token: &SecretString,
    ) -> CloudResult<Response> {
        let api = self.provider.get_api();
        let request = api.authorize_request(clone_request(request)?, access_token.expose_secret());
        self.send_request(request, |status, body| api.classify_error(status, body))
            .await
    }

    /// Repeats `request` while it is throttled. `classify_error` gets null for a body that is not JSON.
    pub async fn send_request(
        &self,
        request: RequestBuilder,
        classify_error: impl Fn(StatusCode, &Value) -> CloudError,
    ) -> CloudResult<Response> {
        let request = request.timeout(self.config.get_request_timeout());
        let mut backoff = Backoff::new(self.config);
        loop {
            let response = clone_request(&request)?.send().await?;
            let status = response.status();
            if status.is_success() {
                return Ok(response);
            }
            let retry_after = parse_retry_after(&response).unwrap_or_default();
            let error = classify_error(status, &response.json().await.unwrap_or_default());
            if error.kind != ErrorKind::Throttled
                || !backoff
                    .wait_for_retry_after(self.schedule_retry() + retry_after)
                    .await
            {
                return Err(error);
            }
        }
    }

    /// Spaces the retries of concurrent requests at the provider's sustained rate: 40 requests a
    /// second on Yandex Disk, 3 writes a second on Google Drive.
    fn schedule_retry(&self) -> Instant {
        let interval = Duration::from_millis(match self.provider {
            CloudProvider::Yandex => 25,
            CloudProvider::Google => 334,
        });
        let mut last_retry_at = self
            .last_retry_at
            .lock()
            .expect("no code panics while holding last_retry_at");
        *last_retry_at = Instant::now().max(*last_retry_at) + interval;
        *last_retry_at
    }
}

fn clone_request(request: &RequestBuilder) -> CloudResult<RequestBuilder> {
    request.try_clone().ok_or_else(|| {
        CloudError::new(
            ErrorKind::Permanent,
            "the request's URL or token is malformed",
        )
    })
}

fn parse_retry_after(response: &Response) -> Option<Duration> {
    let seconds: u32 = response
        .headers()
        .get(RETRY_AFTER)?
        .to_str()
        .ok()?
        .parse()
        .ok()?;
    Some(Duration::from_secs(seconds.into()))
}

//! The steps that every request passes: counting, pause, latency, authorization and faults.

use std::sync::Arc;
use std::time::Duration;

use axum::body::Body;
use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use rakurs_server::cloud::CloudProvider;
use tokio::time::sleep;

use super::{AccountState, FakeAccount, FakeDrive, Fault, FaultKind, Operation};
use crate::fakes::{google, yandex};

const DEFAULT_COMMIT_DELAY_MS: u64 = 1000;

/// The account that a request addresses.
pub struct Caller {
    pub account: Arc<FakeAccount>,
    /// `None` on the routes that take no access token: signed links and the token endpoint.
    access_token: Option<String>,
}

impl FromRequestParts<Arc<FakeDrive>> for Caller {
    type Rejection = Response;

    async fn from_request_parts(
        parts: &mut Parts,
        drive: &Arc<FakeDrive>,
    ) -> Result<Self, Response> {
        let scheme = match drive.provider {
            CloudProvider::Yandex => "OAuth ",
            CloudProvider::Google => "Bearer ",
        };
        let caller = parts.headers.get(AUTHORIZATION).and_then(|header| {
            let token = header.to_str().ok()?.strip_prefix(scheme)?;
            Some(Self {
                account: drive.find_token_owner(token)?,
                access_token: Some(token.to_owned()),
            })
        });
        caller.ok_or_else(|| render_fault(drive.provider, &FaultKind::Unauthorized))
    }
}

impl From<Arc<FakeAccount>> for Caller {
    fn from(account: Arc<FakeAccount>) -> Self {
        Self {
            account,
            access_token: None,
        }
    }
}

impl Caller {
    /// Reverses `FakeAccount::build_token`.
    pub fn parse_signed_link(drive: &FakeDrive, token: &str) -> Option<(Self, String)> {
        let (_, value) = token.split_once('.')?;
        Some((drive.find_token_owner(token)?.into(), value.to_owned()))
    }

    pub async fn serve_request<R: IntoResponse>(
        self,
        operation: Operation,
        path: String,
        apply: impl FnOnce(&mut AccountState) -> R + Send + 'static,
    ) -> Response {
        let handler: Handler = Box::new(|state, _| apply(state).into_response());
        self.spawn_request(operation, path, Bytes::new(), handler)
            .await
    }

    pub async fn serve_upload<R: IntoResponse>(
        self,
        path: String,
        content: Bytes,
        apply: impl FnOnce(&mut AccountState, Bytes) -> R + Send + 'static,
    ) -> Response {
        let handler: Handler = Box::new(|state, content| apply(state, content).into_response());
        self.spawn_request(Operation::Upload, path, content, handler)
            .await
    }

    /// Uses a task, because a provider applies a received request even if the client has left.
    async fn spawn_request(
        self,
        operation: Operation,
        path: String,
        content: Bytes,
        handler: Handler,
    ) -> Response {
        let task = self.account.requests_in_progress.clone().spawn(async move {
            self.count_request(operation);
            let mut is_paused = self.account.is_paused.subscribe();
            is_paused.wait_for(|is_paused| !is_paused).await.unwrap();
            let latency_ms = self.account.lock_state().settings.latency_ms;
            sleep(Duration::from_millis(latency_ms)).await;
            match self.take_fault(operation, &path) {
                Some(fault) => self.apply_fault(fault, operation, content, handler).await,
                None => self.run_handler(operation, content, handler),
            }
        });
        task.await.unwrap()
    }

    fn count_request(&self, operation: Operation) {
        let counts = &mut self.account.lock_state().counts;
        counts.request_count += u32::from(operation != Operation::IssueToken);
        counts.upload_count += u32::from(operation == Operation::Upload);
    }

    fn take_fault(&self, operation: Operation, path: &str) -> Option<Fault> {
        let mut state = self.account.lock_state();
        if let Some(token) = &self.access_token {
            match state
                .grants
                .iter()
                .find(|grant| grant.accepts_access_token(token))
            {
                None => return Some(FaultKind::Unauthorized.into()),
                Some(grant) if !grant.has_drive_scope => {
                    return Some(FaultKind::ScopeMissing.into());
                }
                Some(_) => {}
            }
        }
        let has_token = self.access_token.is_some();
        let mut faults = state.faults.iter_mut();
        if let Some(fault) = faults.find(|fault| fault.matches_request(operation, path, has_token))
        {
            fault.count = fault.count.map(|count| count - 1);
            return Some(fault.clone());
        }
        let is_api_write =
            has_token && (operation.is_write() || operation == Operation::CreateUploadLink);
        let is_rate_limited = is_api_write && !state.acquire_write_permit();
        is_rate_limited.then(|| FaultKind::RateLimit.into())
    }

    async fn apply_fault(
        self,
        fault: Fault,
        operation: Operation,
        mut content: Bytes,
        handler: Handler,
    ) -> Response {
        let provider = self.account.provider;
        match (&fault.kind, fault.delay_ms) {
            (FaultKind::Stall, Some(delay_ms)) => {
                sleep(Duration::from_millis(delay_ms)).await;
                self.run_handler(operation, content, handler)
            }
            (FaultKind::Stall, None) => {
                self.account.faults_cleared.notified().await;
                render_fault(provider, &FaultKind::ServerError)
            }
            (FaultKind::DropResponse, _) => {
                self.run_handler(operation, content, handler);
                // A body that fails at once makes the server close the connection before the head.
                let failure = async { Err::<Bytes, _>("response dropped") };
                Response::new(Body::from_stream(futures_util::stream::once(failure)))
            }
            (FaultKind::DelayedCommit, delay_ms) => {
                self.account.requests_in_progress.clone().spawn(async move {
                    sleep(Duration::from_millis(
                        delay_ms.unwrap_or(DEFAULT_COMMIT_DELAY_MS),
                    ))
                    .await;
                    self.run_handler(operation, content, handler);
                });
                render_fault(provider, &fault.kind)
            }
            (FaultKind::Truncate, _) => {
                content.truncate(content.len().saturating_sub(1));
                self.run_handler(operation, content, handler)
            }
            // Only the API hosts answer with a JSON error.
            (kind, _) if self.access_token.is_none() => {
                render_fault(provider, kind).status().into_response()
            }
            (kind, _) => render_fault(provider, kind),
        }
    }

    fn run_handler(&self, operation: Operation, content: Bytes, handler: Handler) -> Response {
        if operation.is_write() || operation == Operation::IssueToken {
            return self.account.update_state(|state| handler(state, content));
        }
        handler(&mut self.account.lock_state(), content)
    }
}

type Handler = Box<dyn FnOnce(&mut AccountState, Bytes) -> Response + Send>;

fn render_fault(provider: CloudProvider, kind: &FaultKind) -> Response {
    match provider {
        CloudProvider::Yandex => yandex::render_fault(kind),
        CloudProvider::Google => google::render_fault(kind),
    }
}

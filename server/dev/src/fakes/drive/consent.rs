//! The authorization endpoint and its consent page.

use std::sync::Arc;

use anyhow::ensure;
use askama::Template;
use axum::Form;
use axum::extract::{Query, State};
use axum::http::StatusCode;
use axum::response::{Html, Redirect, Result};
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use rakurs_server::cloud::CloudProvider;
use serde::Deserialize;
use sha2::{Digest, Sha256};
use url::Url;

use super::{CLIENT_ID, FakeDrive, generate_hex, get_product_name};

const SUGGESTED_ACCOUNT_NAMES: [&str; 3] = ["station", "office", "archive"];

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Decision {
    #[default]
    Allow,
    Deny,
    /// The code exchange succeeds, and its `scope` lacks the drive.
    AllowWithoutScope,
}

#[derive(Deserialize)]
pub struct AuthorizationRequest {
    response_type: String,
    client_id: String,
    pub redirect_uri: Url,
    pub scope: String,
    state: String,
    code_challenge: String,
    code_challenge_method: String,
    pub device_id: Option<String>,
    pub access_type: Option<String>,
    pub prompt: Option<String>,
}

impl AuthorizationRequest {
    pub fn accepts_verifier(&self, code_verifier: &str) -> bool {
        BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(code_verifier)) == self.code_challenge
    }
}

pub struct Consent {
    pub account_name: String,
    pub request: AuthorizationRequest,
    pub has_drive_scope: bool,
}

impl FakeDrive {
    /// Answers the consent page at `authorization_url`, and returns where it redirects.
    pub fn answer_consent(
        &self,
        authorization_url: &str,
        account_name: &str,
        decision: Decision,
    ) -> anyhow::Result<Url> {
        let Query(request) = Query::try_from_uri(&authorization_url.parse()?)?;
        self.record_decision(request, account_name, decision)
    }

    fn record_decision(
        &self,
        request: AuthorizationRequest,
        account_name: &str,
        decision: Decision,
    ) -> anyhow::Result<Url> {
        ensure!(request.response_type == "code", "response_type is not code");
        ensure!(request.client_id == CLIENT_ID, "client_id is unknown");
        ensure!(
            request.code_challenge_method == "S256",
            "code_challenge_method is not S256"
        );
        let mut callback_url = request.redirect_uri.clone();
        ensure!(
            callback_url.scheme().starts_with("http"),
            "redirect_uri has a custom scheme"
        );
        callback_url
            .query_pairs_mut()
            .append_pair("state", &request.state);
        if decision == Decision::Deny {
            callback_url
                .query_pairs_mut()
                .append_pair("error", "access_denied");
            return Ok(callback_url);
        }
        let (code, drive_scopes): (_, &[&str]) = match self.provider {
            CloudProvider::Yandex => (
                generate_hex(16),
                &["cloud_api:disk.app_folder", "cloud_api:disk.info"],
            ),
            CloudProvider::Google => (
                format!("4/{}", generate_hex(40)),
                &["https://www.googleapis.com/auth/drive.file"],
            ),
        };
        callback_url.query_pairs_mut().append_pair("code", &code);
        let requested_scopes: Vec<&str> = request.scope.split(' ').collect();
        let requests_drive = drive_scopes
            .iter()
            .all(|scope| requested_scopes.contains(scope));
        let consent = Consent {
            account_name: account_name.to_owned(),
            has_drive_scope: requests_drive && decision == Decision::Allow,
            request,
        };
        self.consents_by_code.lock().unwrap().insert(code, consent);
        Ok(callback_url)
    }
}

#[derive(Template)]
#[template(path = "drive/consent.html")]
struct ConsentPage {
    product_name: &'static str,
    account_names: [&'static str; 3],
    has_optional_scope: bool,
}

pub async fn show_consent(State(drive): State<Arc<FakeDrive>>) -> Html<String> {
    let page = ConsentPage {
        product_name: get_product_name(drive.provider),
        account_names: SUGGESTED_ACCOUNT_NAMES,
        has_optional_scope: drive.provider == CloudProvider::Google,
    };
    Html(page.render().unwrap())
}

#[derive(Deserialize)]
pub struct ConsentForm {
    selected_account: String,
    typed_account: String,
    decision: Decision,
}

pub async fn submit_consent(
    State(drive): State<Arc<FakeDrive>>,
    Query(request): Query<AuthorizationRequest>,
    Form(form): Form<ConsentForm>,
) -> Result<Redirect, (StatusCode, String)> {
    let account_name = match form.typed_account.trim() {
        "" => &form.selected_account,
        typed_name => typed_name,
    };
    let callback_url = drive
        .record_decision(request, account_name, form.decision)
        .map_err(|error| (StatusCode::BAD_REQUEST, error.to_string()))?;
    Ok(Redirect::to(callback_url.as_str()))
}

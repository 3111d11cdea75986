//! The token and revocation endpoints.

use std::sync::Arc;

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::{Form, Json};
use chrono::{DateTime, TimeDelta, Utc};
use rakurs_server::cloud::CloudProvider::{Google, Yandex};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use super::consent::Consent;
use super::{AccountState, Caller, FakeAccount, FakeDrive, Operation, generate_hex};

pub const CLIENT_ID: &str = "rakurs-dev";
pub const CLIENT_SECRET: &str = "rakurs-dev-client-secret";

/// The tokens that one consent produced.
#[derive(Default, Serialize, Deserialize)]
pub struct Grant {
    pub access_token: Option<String>,
    pub has_drive_scope: bool,
    refresh_tokens: Vec<String>,
    expires_at: DateTime<Utc>,
    has_device_id: bool,
}

impl Grant {
    pub fn accepts_access_token(&self, token: &str) -> bool {
        self.access_token.as_deref() == Some(token) && Utc::now() < self.expires_at
    }

    /// Returns the body of the token response.
    fn renew_tokens(&mut self, account: &FakeAccount, includes_refresh_token: bool) -> Value {
        let (expires_in, token_type) = match account.provider {
            Yandex => (31_536_000, "bearer"),
            Google => (3599, "Bearer"),
        };
        self.access_token = Some(account.build_token(&generate_hex(32)));
        self.expires_at = Utc::now() + TimeDelta::seconds(expires_in);
        let mut body = json!({
            "access_token": self.access_token,
            "expires_in": expires_in,
            "token_type": token_type,
        });
        if includes_refresh_token {
            let refresh_token = account.build_token(&generate_hex(32));
            body["refresh_token"] = json!(refresh_token);
            self.refresh_tokens.push(refresh_token);
        }
        body
    }
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct TokenForm {
    client_id: String,
    client_secret: String,
    grant_type: String,
    code: String,
    code_verifier: String,
    redirect_uri: String,
    refresh_token: String,
    access_token: String,
    token: String,
}

impl TokenForm {
    fn has_valid_client(&self) -> bool {
        self.client_id == CLIENT_ID && self.client_secret == CLIENT_SECRET
    }
}

pub async fn issue_tokens(
    State(drive): State<Arc<FakeDrive>>,
    Form(form): Form<TokenForm>,
) -> Response {
    if !form.has_valid_client() {
        return match drive.provider {
            Yandex => render_error("invalid_client"),
            Google => (StatusCode::UNAUTHORIZED, render_error("invalid_client")).into_response(),
        };
    }
    let consent = drive.consents_by_code.lock().unwrap().remove(&form.code);
    let account = match (form.grant_type.as_str(), &consent) {
        ("authorization_code", Some(consent)) => Some(drive.get_account(&consent.account_name)),
        ("refresh_token", None) => (drive.find_token_owner(&form.refresh_token))
            .inspect(|account| account.lock_state().counts.refresh_count += 1),
        _ => None,
    };
    let Some(account) = account else {
        return render_error("invalid_grant");
    };
    let caller = Caller::from(account.clone());
    let apply = move |state: &mut AccountState| {
        let body = match consent {
            Some(consent) => exchange_code(&account, state, &form, consent),
            None => refresh_grant(&account, state, &form.refresh_token),
        };
        body.map_or_else(
            || render_error("invalid_grant"),
            |body| Json(body).into_response(),
        )
    };
    caller
        .serve_request(Operation::IssueToken, String::new(), apply)
        .await
}

fn exchange_code(
    account: &FakeAccount,
    state: &mut AccountState,
    form: &TokenForm,
    consent: Consent,
) -> Option<Value> {
    let request = consent.request;
    let is_yandex = account.provider == Yandex;
    let has_valid_redirect = is_yandex || form.redirect_uri == request.redirect_uri.as_str();
    if !has_valid_redirect || !request.accepts_verifier(&form.code_verifier) {
        return None;
    }
    let has_offline_access = request.access_type.as_deref() == Some("offline")
        && (state.grants.is_empty() || request.prompt.as_deref() == Some("consent"));
    let mut grant = Grant {
        has_drive_scope: consent.has_drive_scope,
        has_device_id: request.device_id.is_some(),
        ..Grant::default()
    };
    let mut body = grant.renew_tokens(account, is_yandex || has_offline_access);
    // Yandex reports `scope` only when the grant is narrower than the request.
    if !consent.has_drive_scope {
        body["scope"] = json!("");
    } else if !is_yandex {
        body["scope"] = json!(request.scope);
    }
    state.grants.push(grant);
    Some(body)
}

fn refresh_grant(
    account: &FakeAccount,
    state: &mut AccountState,
    refresh_token: &String,
) -> Option<Value> {
    let mut grants = state.grants.iter_mut();
    let grant = grants.find(|grant| grant.refresh_tokens.contains(refresh_token))?;
    if account.provider == Google {
        return Some(grant.renew_tokens(account, false));
    }
    if !state.settings.keeps_rotated_refresh_token {
        grant.refresh_tokens.clear();
    }
    // Both Yandex tokens expire together.
    (Utc::now() < grant.expires_at).then(|| grant.renew_tokens(account, true))
}

pub async fn revoke_yandex_token(
    State(drive): State<Arc<FakeDrive>>,
    Form(form): Form<TokenForm>,
) -> Response {
    if !form.has_valid_client() {
        return render_error("invalid_client");
    }
    let Some(account) = drive.find_token_owner(&form.access_token) else {
        return render_error("invalid_grant");
    };
    account.update_state(|AccountState { grants, .. }| {
        match grants
            .iter()
            .position(|grant| grant.accepts_access_token(&form.access_token))
        {
            None => render_error("invalid_grant"),
            Some(index) if !grants[index].has_device_id => render_error("unsupported_token_type"),
            Some(index) => {
                grants.remove(index);
                Json(json!({ "status": "ok" })).into_response()
            }
        }
    })
}

/// Ends every grant of the account, not only the one that `token` belongs to.
pub async fn revoke_google_token(
    State(drive): State<Arc<FakeDrive>>,
    Form(form): Form<TokenForm>,
) -> Response {
    let has_token = |grant: &Grant| {
        grant.accepts_access_token(&form.token) || grant.refresh_tokens.contains(&form.token)
    };
    match drive.find_token_owner(&form.token) {
        Some(account) if account.lock_state().grants.iter().any(has_token) => {
            account.revoke_tokens();
            Json(json!({})).into_response()
        }
        _ => render_error("invalid_token"),
    }
}

fn render_error(error_name: &str) -> Response {
    let body = json!({ "error": error_name, "error_description": error_name.replace('_', " ") });
    (StatusCode::BAD_REQUEST, Json(body)).into_response()
}

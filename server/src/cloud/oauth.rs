//! The OAuth 2.0 authorization code flow with PKCE.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use reqwest::{Response, StatusCode};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde_json::Value;
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

use super::CloudProvider;
use super::error::{CloudError, CloudResult, ErrorKind};
use super::transport::Transport;
use crate::config::compute_hmac;
use crate::state::AppState;
use crate::urls::build_url;

const VERIFIER_KEY_PURPOSE: &str = "cloud-code-verifier";

/// This server's registration with a provider.
pub struct OAuthClient<'a> {
    pub id: &'a str,
    pub secret: &'a SecretString,
    pub scopes: &'static [&'static str],
    pub authorize_url: Url,
    pub token_url: Url,
    pub revocation_url: Url,
}

#[derive(Deserialize)]
pub struct Tokens {
    pub access_token: SecretString,
    /// Google omits it from a refresh; Yandex rotates it.
    pub refresh_token: Option<SecretString>,
    #[serde(rename = "expires_in")]
    pub lifetime_seconds: f64,
    /// Yandex omits it when every requested scope was granted.
    scope: Option<String>,
}

pub struct OAuth<'a> {
    state: &'a AppState,
    provider: CloudProvider,
    client: OAuthClient<'a>,
}

impl<'a> OAuth<'a> {
    pub fn new(state: &'a AppState, provider: CloudProvider) -> CloudResult<Self> {
        let client = provider
            .get_api()
            .build_oauth_client(&state.config.cloud)
            .filter(|client| !client.id.is_empty() && !client.secret.expose_secret().is_empty())
            .ok_or_else(|| {
                CloudError::new(
                    ErrorKind::Permanent,
                    format!("provider {} has no client ID and secret", provider.as_str()),
                )
            })?;
        Ok(Self {
            state,
            provider,
            client,
        })
    }

    pub fn build_consent_url(&self, station_id: Uuid, oauth_state: Uuid) -> Url {
        let code_challenge =
            BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(self.derive_verifier(oauth_state)));
        let provider_parameters = self.provider.get_api().list_consent_parameters(station_id);
        let mut url = self.client.authorize_url.clone();
        url.query_pairs_mut()
            .append_pair("response_type", "code")
            .append_pair("client_id", self.client.id)
            .append_pair("redirect_uri", self.build_callback_url().as_str())
            .append_pair("scope", &self.client.scopes.join(" "))
            .append_pair("state", &oauth_state.to_string())
            .append_pair("code_challenge", &code_challenge)
            .append_pair("code_challenge_method", "S256")
            .extend_pairs(provider_parameters);
        url
    }

    pub async fn exchange_code(
        &self,
        code: &SecretString,
        oauth_state: Uuid,
    ) -> CloudResult<Tokens> {
        let (code_verifier, callback_url) =
            (self.derive_verifier(oauth_state), self.build_callback_url());
        let mut form = vec![
            ("grant_type", "authorization_code"),
            ("code", code.expose_secret()),
            ("code_verifier", &code_verifier),
        ];
        if self.provider == CloudProvider::Google {
            form.push(("redirect_uri", callback_url.as_str()));
        }
        let tokens = self.request_tokens(&form).await?;
        if tokens
            .scope
            .as_deref()
            .is_some_and(|scope| !self.covers_required_scopes(scope))
        {
            return Err(CloudError::new(
                ErrorKind::ScopeMissing,
                "the granted scope does not cover the drive",
            ));
        }
        Ok(tokens)
    }

    pub async fn refresh_tokens(&self, refresh_token: &SecretString) -> CloudResult<Tokens> {
        self.request_tokens(&[
            ("grant_type", "refresh_token"),
            ("refresh_token", refresh_token.expose_secret()),
        ])
        .await
    }

    pub async fn revoke_token(
        &self,
        parameter_name: &str,
        token: &SecretString,
    ) -> CloudResult<()> {
        let form = [(parameter_name, token.expose_secret())];
        self.post_form(&self.client.revocation_url, &form).await?;
        Ok(())
    }

    async fn request_tokens(&self, form: &[(&str, &str)]) -> CloudResult<Tokens> {
        let response = self.post_form(&self.client.token_url, form).await?;
        Ok(response.json().await?)
    }

    async fn post_form(&self, url: &Url, form: &[(&str, &str)]) -> CloudResult<Response> {
        let credentials = [
            ("client_id", self.client.id),
            ("client_secret", self.client.secret.expose_secret()),
        ];
        let request = self.state.http_client.post(url.clone());
        Transport::new(&self.state.config.cloud, self.provider)
            .send_request(request.form(&[form, &credentials].concat()), classify_error)
            .await
    }

    fn covers_required_scopes(&self, granted_scope: &str) -> bool {
        let granted_scopes: Vec<&str> = granted_scope.split(' ').collect();
        self.client
            .scopes
            .iter()
            .all(|scope| granted_scopes.contains(scope))
    }

    fn build_callback_url(&self) -> Url {
        build_url(&self.state.config.public_url, &["cloud", "callback"], &[])
    }

    /// The PKCE verifier is derived, so the database never holds it.
    fn derive_verifier(&self, oauth_state: Uuid) -> String {
        let key = self.state.config.derive_key(VERIFIER_KEY_PURPOSE);
        hex::encode(compute_hmac(&key, &oauth_state.to_string()))
    }
}

fn classify_error(status: StatusCode, body: &Value) -> CloudError {
    let error_name = body["error"].as_str().unwrap_or_default();
    let kind = match (status.as_u16(), error_name) {
        (400, "invalid_grant" | "bad_verification_code") => ErrorKind::InvalidGrant,
        _ => ErrorKind::from_status(status),
    };
    CloudError::new(
        kind,
        format!("the OAuth server returned {status} ({error_name})"),
    )
}

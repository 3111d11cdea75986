use std::sync::{Arc, LazyLock};

use rakurs_dev::fakes::drive::{Decision, FakeAccount};
use rakurs_server::cloud::CloudProvider;
use reqwest::redirect::Policy;
use serde_json::{Value, json};
use url::Url;

use super::{TestApp, TestClient};

/// Keeps no connection, because each test has its own runtime.
pub static BROWSER: LazyLock<reqwest::Client> = LazyLock::new(|| {
    let builder = reqwest::Client::builder().redirect(Policy::none());
    builder.pool_max_idle_per_host(0).build().unwrap()
});

impl TestApp {
    /// Links the station to a fake drive account, and returns the account with its counts at zero.
    pub async fn link_drive(
        &self,
        administrator: &TestClient,
        provider: CloudProvider,
        account_name: &str,
    ) -> Arc<FakeAccount> {
        let callback_url = self
            .answer_consent(administrator, provider, account_name, Decision::Allow)
            .await;
        let app_query = follow_callback(&callback_url).await;
        administrator
            .post("/cloud/link", &app_query)
            .await
            .expect_success();
        let account = self.fakes.get_drive(provider).get_account(account_name);
        account.reset_counts();
        account
    }

    /// Starts an authorization, answers its consent page and returns the provider's redirect.
    pub async fn answer_consent(
        &self,
        administrator: &TestClient,
        provider: CloudProvider,
        account_name: &str,
        decision: Decision,
    ) -> Url {
        let authorization = administrator
            .post("/cloud/authorizations", &json!({ "provider": provider }))
            .await
            .expect_success();
        let authorization_url = authorization["authorizationUrl"].as_str().unwrap();
        self.fakes
            .get_drive(provider)
            .answer_consent(authorization_url, account_name, decision)
            .unwrap()
    }
}

/// Returns the query with which the server's callback redirects to the app, as a JSON object.
pub async fn follow_callback(callback_url: &Url) -> Value {
    let response = BROWSER.get(callback_url.clone()).send().await.unwrap();
    let location = response.headers()["location"].to_str().unwrap();
    let query = location.strip_prefix("rakurs://cloud-callback?").unwrap();
    url::form_urlencoded::parse(query.as_bytes()).collect()
}

use rakurs_dev::fakes::drive::{Decision, Fault, FaultKind, Operation};
use rakurs_server::cloud::CloudProvider::{self, Google, Yandex};
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::{TestApp, TestClient, TestResponse, follow_callback, wait_until};

const EXPIRE_AUTHORIZATIONS: &str = "UPDATE cloud_authorizations SET expires_at = now()";

test_each_provider!(
    reports_denied_consent_to_the_app,
    refuses_a_grant_without_the_drive_scope,
    refuses_an_unsupported_account,
    reports_an_unavailable_provider,
    reports_a_wrong_client_secret_as_unavailable,
    relinking_the_same_account_reuses_its_files,
    relinking_another_account_writes_there,
    relinking_another_account_revokes_the_previous_tokens,
);

/// Returns the app, an administrator who has given consent, and the body for `POST /cloud/link`.
async fn start_with_consent(
    provider: CloudProvider,
    decision: Decision,
) -> (TestApp, TestClient, Value) {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let callback_url = app
        .answer_consent(&administrator, provider, "station", decision)
        .await;
    (app, administrator, follow_callback(&callback_url).await)
}

async fn link_with_fault(provider: CloudProvider, fault: Fault) -> TestResponse {
    let (app, administrator, completion) = start_with_consent(provider, Decision::Allow).await;
    app.fakes
        .get_drive(provider)
        .get_account("station")
        .inject_fault(fault);
    administrator.post("/cloud/link", &completion).await
}

async fn reports_denied_consent_to_the_app(provider: CloudProvider) {
    let (_app, _, app_query) = start_with_consent(provider, Decision::Deny).await;

    assert_eq!(app_query, json!({ "error": "denied" }));
}

async fn refuses_a_grant_without_the_drive_scope(provider: CloudProvider) {
    let (_app, administrator, completion) =
        start_with_consent(provider, Decision::AllowWithoutScope).await;

    let response = administrator.post("/cloud/link", &completion).await;

    response.assert_problem(400, "cloudScopeMissing");
}

async fn refuses_an_unsupported_account(provider: CloudProvider) {
    let response = link_with_fault(provider, FaultKind::AccountUnsupported.into()).await;

    response.assert_problem(400, "cloudAccountUnsupported");
}

async fn reports_an_unavailable_provider(provider: CloudProvider) {
    let fault = Fault::from(FaultKind::ServerError).with_operation(Operation::IssueToken);

    let response = link_with_fault(provider, fault).await;

    response.assert_problem(502, "cloudUnavailable");
}

async fn reports_a_wrong_client_secret_as_unavailable(provider: CloudProvider) {
    let app = TestApp::start_with_config(|config| {
        config.cloud.yandex_client_secret = Some("wrong".into());
        config.cloud.google_client_secret = Some("wrong".into());
    })
    .await;
    let administrator = app.create_administrator().await;
    let callback_url = app
        .answer_consent(&administrator, provider, "station", Decision::Allow)
        .await;

    let response = administrator
        .post("/cloud/link", &follow_callback(&callback_url).await)
        .await;

    response.assert_problem(502, "cloudUnavailable");
}

#[tokio::test]
async fn callback_links_nothing() {
    let (_app, administrator, _) = start_with_consent(Yandex, Decision::Allow).await;

    let settings = administrator.get("/cloud").await.expect_success();

    assert_eq!(settings["link"], Value::Null);
}

#[tokio::test]
async fn completion_code_works_once() {
    let (_app, administrator, completion) = start_with_consent(Yandex, Decision::Allow).await;
    administrator
        .post("/cloud/link", &completion)
        .await
        .expect_success();

    let response = administrator.post("/cloud/link", &completion).await;

    response.assert_problem(400, "cloudAuthorizationExpired");
}

#[tokio::test]
async fn completion_code_works_only_for_the_user_who_started_the_authorization() {
    let (app, _, completion) = start_with_consent(Yandex, Decision::Allow).await;
    let other_administrator = app.create_administrator().await;

    let response = other_administrator.post("/cloud/link", &completion).await;

    response.assert_problem(400, "cloudAuthorizationExpired");
}

#[tokio::test]
async fn completion_code_expires() {
    let (app, administrator, completion) = start_with_consent(Yandex, Decision::Allow).await;
    app.execute_sql(EXPIRE_AUTHORIZATIONS).await;

    let response = administrator.post("/cloud/link", &completion).await;

    response.assert_problem(400, "cloudAuthorizationExpired");
}

#[tokio::test]
async fn callback_works_once() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let callback_url = app
        .answer_consent(&administrator, Google, "station", Decision::Allow)
        .await;
    follow_callback(&callback_url).await;

    assert_eq!(
        follow_callback(&callback_url).await,
        json!({ "error": "expired" })
    );
}

#[tokio::test]
async fn callback_expires() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let callback_url = app
        .answer_consent(&administrator, Yandex, "station", Decision::Allow)
        .await;
    app.execute_sql(EXPIRE_AUTHORIZATIONS).await;

    assert_eq!(
        follow_callback(&callback_url).await,
        json!({ "error": "expired" })
    );
}

#[tokio::test]
async fn malformed_callback_returns_to_the_app_with_an_error() {
    let app = TestApp::start().await;

    for (query, expected_error) in [
        ("", "failed"),
        ("error=server_error", "failed"),
        ("code=abc", "expired"),
        ("code=%00&state=%00", "expired"),
    ] {
        let url = app
            .anonymous
            .base_url
            .join(&format!("/cloud/callback?{query}"));

        let app_query = follow_callback(&url.unwrap()).await;

        assert_eq!(app_query, json!({ "error": expected_error }), "{query}");
    }
}

async fn relinking_the_same_account_reuses_its_files(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_content("version 1").await.unwrap();
    station.account.revoke_tokens();
    station.write_content("version 2").await.unwrap_err();

    station.link_account("station").await;

    station.write_content("version 2").await.unwrap();
    assert_eq!(station.list_contents(), ["version 2"]);
}

async fn relinking_another_account_writes_there(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_content("version 1").await.unwrap();

    for new_provider in CloudProvider::ALL {
        let new_account = station
            .app
            .link_drive(&station.administrator, new_provider, "office")
            .await;
        station.write_content("version 2").await.unwrap();

        assert_eq!(new_account.list_files()[0].bytes, "version 2");
        assert_eq!(station.list_contents(), ["version 1"]);
    }
}

async fn relinking_another_account_revokes_the_previous_tokens(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;

    station.link_account("office").await;

    wait_until("the tokens are revoked", async || {
        station.account.count_grants() == 0
    })
    .await;
}

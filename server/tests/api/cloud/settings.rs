use rakurs_dev::fakes::drive::FaultKind;
use rakurs_server::cloud::CloudProvider::{self, Google, Yandex};
use serde_json::json;

use super::fixture::*;
use crate::support::TestApp;

test_each_provider!(
    describes_the_link,
    responds_while_the_drive_is_unavailable,
    detects_a_revoked_link,
    creates_a_changed_root_directory,
);

#[tokio::test]
async fn offers_both_providers_to_a_new_station() {
    let app = TestApp::start().await;

    let response = app.create_administrator().await.get("/cloud").await;

    assert_eq!(
        response.expect_success(),
        json!({ "offeredProviders": ["yandex", "google"], "rootDirectory": "Inspections", "link": null })
    );
}

#[tokio::test]
async fn does_not_offer_a_provider_with_an_empty_client_id() {
    let app =
        TestApp::start_with_config(|config| config.cloud.google_client_id = Some(String::new()))
            .await;

    let response = app.create_administrator().await.get("/cloud").await;

    assert_eq!(
        response.expect_success()["offeredProviders"],
        json!(["yandex"])
    );
}

#[tokio::test]
async fn refuses_to_authorize_a_provider_that_is_not_offered() {
    let app = TestApp::start_with_config(|config| config.cloud.google_client_id = None).await;
    let administrator = app.create_administrator().await;

    let response = administrator
        .post("/cloud/authorizations", &json!({ "provider": "google" }))
        .await;

    response.assert_problem(400, "cloudProviderNotConfigured");
}

async fn describes_the_link(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .change_settings(|settings| settings.quota_bytes = 1000);
    station.write_content("photo").await.unwrap();

    let link = &station.administrator.get("/cloud").await.expect_success()["link"];

    let (expected_label, expected_path) = match provider {
        Yandex => ("station", "Приложения/Rakurs/Inspections"),
        Google => ("station@example.com", "Inspections"),
    };
    assert_eq!(link["provider"], provider.as_str());
    assert_eq!(link["accountLabel"], expected_label);
    assert_eq!(link["rootLocation"]["path"], expected_path);
    assert_eq!(link["space"], json!({ "usedBytes": 5, "totalBytes": 1000 }));
}

async fn responds_while_the_drive_is_unavailable(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.inject_fault(FaultKind::ServerError);

    let link = &station.administrator.get("/cloud").await.expect_success()["link"];

    assert_eq!(link["state"], "linked");
    assert!(link["rootLocation"].is_null() && link["space"].is_null());
}

async fn detects_a_revoked_link(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.revoke_tokens();

    let settings = station.administrator.get("/cloud").await.expect_success();

    assert_eq!(settings["link"]["state"], "relinkRequired");
}

async fn creates_a_changed_root_directory(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let body = json!({ "rootDirectory": "Техосмотр" });

    station
        .administrator
        .put("/cloud/root-directory", &body)
        .await
        .expect_success();

    assert_eq!(
        station.account.list_directory_paths(),
        ["Inspections", "Техосмотр"]
    );
}

#[tokio::test]
async fn trims_and_composes_the_root_directory() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let body = json!({ "rootDirectory": " Северныи\u{306}\n" });

    let response = administrator.put("/cloud/root-directory", &body).await;

    assert_eq!(response.expect_success()["rootDirectory"], "Северный");
}

#[tokio::test]
async fn refuses_an_unsafe_root_directory() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;

    for name in [" ", "..", "a/b", "a\\b", "a:b", "a\0b", &"я".repeat(101)] {
        let body = json!({ "rootDirectory": name });

        let response = administrator.put("/cloud/root-directory", &body).await;

        response.assert_problem(400, "invalidRootDirectory");
    }
}

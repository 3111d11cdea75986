use rakurs_server::cloud::CloudProvider::{self, Google, Yandex};
use serde_json::json;

use super::start_with_drive;
use crate::support::{TestApp, TestClient, TestInspection, wait_until};

async fn change_root_directory(client: &TestClient, root_directory: &str) {
    client
        .put(
            "/cloud/root-directory",
            &json!({ "rootDirectory": root_directory }),
        )
        .await
        .expect_success();
}

async fn deliver_entry_photos(client: &TestClient) -> TestInspection {
    let mut inspection = TestInspection::build_draft(client);
    inspection.send_acceptance().await;
    inspection.upload_photos(0..4).await;
    inspection.wait_for_photo_count("delivered", 4).await;
    inspection
}

#[tokio::test]
async fn first_link_releases_a_held_inspection() {
    let app = TestApp::start().await;
    let inspection = TestInspection::create_accepted(&app.create_administrator().await).await;
    inspection.wait_for_delay("noCloud", 0).await;

    let account = app.link_drive(&inspection.client, Yandex, "station").await;

    inspection.wait_until_archived().await;
    inspection.assert_on_drive(&account, "Inspections");
}

#[tokio::test]
async fn relink_after_revocation_resumes_the_delivery() {
    for provider in CloudProvider::ALL {
        let (app, client, account) = start_with_drive(provider).await;
        account.revoke_tokens();
        let inspection = TestInspection::create_accepted(&client).await;
        inspection.wait_for_delay("relinkCloud", 0).await;

        app.link_drive(&client, provider, "station").await;

        inspection.wait_until_archived().await;
        inspection.assert_on_drive(&account, "Inspections");
    }
}

#[tokio::test]
async fn unfinished_inspection_follows_a_new_account_whole() {
    for new_provider in CloudProvider::ALL {
        let (app, client, _account) = start_with_drive(Yandex).await;
        let inspection = deliver_entry_photos(&client).await;

        let new_account = app.link_drive(&client, new_provider, "other").await;
        inspection.upload_photos(4..8).await;

        inspection.wait_until_archived().await;
        inspection.assert_on_drive(&new_account, "Inspections");
    }
}

#[tokio::test]
async fn relink_during_a_write_delivers_to_the_new_account() {
    let (app, client, account) = start_with_drive(Yandex).await;
    account.pause_requests();
    let inspection = TestInspection::create_accepted(&client).await;
    wait_until("the write has started", async || {
        account.get_counts().request_count > 0
    })
    .await;

    let new_account = app.link_drive(&client, Google, "other").await;
    account.resume_requests();

    inspection.wait_until_archived().await;
    inspection.assert_on_drive(&new_account, "Inspections");
}

#[tokio::test]
async fn retake_after_a_relink_goes_to_the_new_account_alone() {
    let (app, client, _account) = start_with_drive(Yandex).await;
    let mut inspection = TestInspection::create_accepted(&client).await;
    inspection.wait_until_archived().await;
    let new_account = app.link_drive(&client, Google, "other").await;

    inspection.retake_photo(5).await;

    inspection.wait_until_archived().await;
    assert_eq!(new_account.list_files().len(), 1);
    assert_eq!(
        inspection.fetch_record().await["destinations"]
            .as_array()
            .unwrap()
            .len(),
        2
    );
}

#[tokio::test]
async fn new_inspection_uses_a_changed_root_directory() {
    for provider in CloudProvider::ALL {
        let (_app, client, account) = start_with_drive(provider).await;
        change_root_directory(&client, "Осмотры").await;

        let inspection = TestInspection::create_accepted(&client).await;

        inspection.wait_until_archived().await;
        inspection.assert_on_drive(&account, "Осмотры");
    }
}

#[tokio::test]
async fn changed_root_directory_never_splits_an_inspection() {
    let (_app, client, account) = start_with_drive(Yandex).await;
    let mut inspection = deliver_entry_photos(&client).await;

    change_root_directory(&client, "Осмотры").await;
    inspection.upload_photos(4..8).await;
    inspection.retake_photo(0).await;

    inspection.wait_until_archived().await;
    inspection.assert_on_drive(&account, "Inspections");
}

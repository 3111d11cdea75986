use chrono::{DateTime, Utc};
use rakurs_dev::fakes::drive::{Fault, FaultKind};
use rakurs_server::cloud::CloudProvider::{self, Yandex};
use serde_json::{Value, json};

use super::start_with_drive;
use crate::support::{TestApp, TestInspection};

async fn skip_backoff(app: &TestApp) {
    app.execute_sql("UPDATE delivery_jobs SET due_at = now() WHERE due_at IS NOT NULL")
        .await;
}

/// Measures from the transaction that recorded the failure, so the test's own speed is irrelevant.
async fn get_backoff_minutes(app: &TestApp, delay: &Value) -> i64 {
    let failed_at: DateTime<Utc> = sqlx::query_scalar("SELECT updated_at FROM inspections")
        .fetch_one(&app.state.pool)
        .await
        .unwrap();
    let next_attempt_at: DateTime<Utc> = delay["nextAttemptAt"].as_str().unwrap().parse().unwrap();
    (next_attempt_at - failed_at).num_minutes()
}

#[tokio::test]
async fn backoff_doubles_and_then_stays_at_16_minutes() {
    let (app, client, account) = start_with_drive(Yandex).await;
    account.inject_fault(FaultKind::ServerError);
    let inspection = TestInspection::create_accepted(&client).await;

    let mut backoff_minutes = Vec::new();
    for attempt_count in 1..=6 {
        let delay = inspection
            .wait_for_delay("driveUnavailable", attempt_count)
            .await;
        backoff_minutes.push(get_backoff_minutes(&app, &delay).await);
        skip_backoff(&app).await;
    }

    assert_eq!(backoff_minutes, [1, 2, 4, 8, 16, 16]);
}

#[tokio::test]
async fn photo_that_arrives_during_a_backoff_costs_no_attempt() {
    let (_app, client, account) = start_with_drive(Yandex).await;
    account.inject_fault(FaultKind::ServerError);
    let mut inspection = TestInspection::create_accepted(&client).await;
    let delay = inspection.wait_for_delay("driveUnavailable", 1).await;

    inspection.retake_photo(0).await;

    assert_eq!(inspection.fetch_record().await["deliveryDelay"], delay);
}

#[tokio::test]
async fn retry_resets_the_attempts_and_delivers_at_once() {
    let (_app, client, account) = start_with_drive(Yandex).await;
    account.inject_fault(FaultKind::Full);
    let inspection = TestInspection::create_accepted(&client).await;
    inspection.wait_for_delay("cloudFull", 1).await;
    account.clear_faults();

    assert_eq!(inspection.send_retry().await["deliveryDelay"], json!(null));

    inspection.wait_until_archived().await;
}

#[tokio::test]
async fn full_drive_is_tried_again_after_16_minutes() {
    for provider in CloudProvider::ALL {
        let (app, client, account) = start_with_drive(provider).await;
        account.inject_fault(FaultKind::Full);

        let delay = TestInspection::create_accepted(&client)
            .await
            .wait_for_delay("cloudFull", 1)
            .await;

        assert_eq!(get_backoff_minutes(&app, &delay).await, 16);
    }
}

#[tokio::test]
async fn one_rejected_photo_does_not_block_the_others() {
    let (_app, client, account) = start_with_drive(Yandex).await;
    account.inject_fault(Fault::from(FaultKind::BadRequest).with_path_containing("3.jpg"));

    let inspection = TestInspection::create_accepted(&client).await;

    inspection.wait_for_delay("driveRejected", 1).await;
    assert_eq!(inspection.count_photos("delivered").await, 7);
}

async fn accept_with_unreadable_photo() -> (TestApp, TestInspection) {
    let (app, client, _account) = start_with_drive(Yandex).await;
    let mut inspection = TestInspection::create_draft(&client).await;
    inspection.upload_photos(0..8).await;
    let path = inspection.get_original_path(&app, 3);
    std::fs::remove_file(&path).unwrap();
    std::fs::create_dir(&path).unwrap();
    inspection.send_acceptance().await;
    (app, inspection)
}

#[tokio::test]
async fn unreadable_photo_starts_the_backoff_as_a_server_error() {
    let (app, inspection) = accept_with_unreadable_photo().await;

    let delay = inspection.wait_for_delay("serverError", 1).await;

    assert_eq!(get_backoff_minutes(&app, &delay).await, 1);
}

#[tokio::test]
async fn unreadable_photo_does_not_block_the_others() {
    let (_app, inspection) = accept_with_unreadable_photo().await;

    inspection.wait_for_delay("serverError", 1).await;
    assert_eq!(inspection.count_photos("delivered").await, 7);
}

#[tokio::test]
async fn station_with_a_stalled_drive_does_not_block_another() {
    let (app, stalled_client, stalled_account) = start_with_drive(Yandex).await;
    stalled_account.pause_requests();
    // More jobs than one worker runs at once.
    for _ in 0..33 {
        let mut inspection = TestInspection::build_draft(&stalled_client);
        inspection.send_acceptance().await;
        inspection.upload_photos([0]).await;
    }
    let client = app.create_administrator().await;
    let account = app.link_drive(&client, Yandex, "other").await;

    let inspection = TestInspection::create_accepted(&client).await;

    inspection.wait_until_archived().await;
    inspection.assert_on_drive(&account, "Inspections");
}

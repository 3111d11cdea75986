use rakurs_server::cloud::CloudProvider::{self, Yandex};

use super::start_with_drive;
use crate::support::{TestInspection, TestPhoto, wait_until};

#[tokio::test]
async fn accepted_inspection_reaches_the_drive() {
    for provider in CloudProvider::ALL {
        let (_app, client, account) = start_with_drive(provider).await;

        let inspection = TestInspection::create_accepted(&client).await;

        inspection.wait_until_archived().await;
        inspection.assert_on_drive(&account, "Inspections");
    }
}

#[tokio::test]
async fn draft_never_reaches_the_drive() {
    let (_app, client, account) = start_with_drive(Yandex).await;
    TestInspection::create_draft(&client)
        .await
        .upload_photos(0..8)
        .await;

    TestInspection::create_accepted(&client)
        .await
        .wait_until_archived()
        .await;

    assert_eq!(account.get_counts().upload_count, 8);
}

#[tokio::test]
async fn two_instances_write_each_photo_once() {
    let (app, client, account) = start_with_drive(Yandex).await;
    let _second_instance = app.start_second_instance().await;
    let mut inspection = TestInspection::build_draft(&client);

    inspection.send_acceptance().await;
    inspection.upload_photos([5, 0, 7, 2, 1, 6, 3, 4]).await;

    inspection.wait_until_archived().await;
    assert_eq!(account.get_counts().upload_count, 8);
}

#[tokio::test]
async fn originals_are_kept_while_the_eighth_photo_is_missing() {
    let (app, client, _account) = start_with_drive(Yandex).await;
    let mut inspection = TestInspection::build_draft(&client);

    inspection.send_acceptance().await;
    inspection.upload_photos(0..7).await;

    inspection.wait_for_photo_count("delivered", 7).await;
    assert!((0..7).all(|index| inspection.get_original_path(&app, index).exists()));
}

#[tokio::test]
async fn retake_overwrites_its_file() {
    for provider in CloudProvider::ALL {
        let (_app, client, account) = start_with_drive(provider).await;
        let mut inspection = TestInspection::create_accepted(&client).await;
        inspection.wait_until_archived().await;

        inspection.retake_photo(5).await;

        inspection.wait_until_archived().await;
        inspection.assert_on_drive(&account, "Inspections");
    }
}

#[tokio::test]
async fn retake_during_the_write_of_version_1_ends_with_version_2() {
    for provider in CloudProvider::ALL {
        let (_app, client, account) = start_with_drive(provider).await;
        account.pause_requests();
        let mut inspection = TestInspection::create_accepted(&client).await;
        wait_until("the write has started", async || {
            account.get_counts().request_count > 0
        })
        .await;

        inspection.retake_photo(5).await;
        account.resume_requests();

        inspection.wait_until_archived().await;
        inspection.assert_on_drive(&account, "Inspections");
    }
}

#[tokio::test]
async fn late_losing_retake_stops_counting_towards_the_storage_limit() {
    let (app, client, _account) = start_with_drive(Yandex).await;
    let mut inspection = TestInspection::create_accepted(&client).await;
    let mut offline_copy = inspection.clone();
    inspection.retake_photo(5).await;
    inspection.retake_photo(5).await;
    inspection.wait_until_archived().await;

    offline_copy.photos[5] = TestPhoto::new(5, 2);
    offline_copy.put_record().await.expect_success();

    wait_until("every version is archived", async || {
        sqlx::query_scalar("SELECT bool_and(state = 'archived') FROM photos")
            .fetch_one(&app.state.pool)
            .await
            .unwrap()
    })
    .await;
}

#[tokio::test]
async fn missing_or_corrupt_original_is_requested_again() {
    let (app, client, account) = start_with_drive(Yandex).await;
    let mut inspection = TestInspection::create_draft(&client).await;
    inspection.upload_photos(0..8).await;
    std::fs::remove_file(inspection.get_original_path(&app, 0)).unwrap();
    std::fs::write(inspection.get_original_path(&app, 1), "corrupt").unwrap();

    inspection.send_acceptance().await;

    inspection.wait_for_photo_count("receiving", 2).await;
    assert_eq!(
        inspection.fetch_record().await["photos"][1]["receivedBytes"],
        0
    );
    inspection.upload_photos(0..2).await;
    inspection.wait_until_archived().await;
    inspection.assert_on_drive(&account, "Inspections");
}

#[tokio::test]
async fn job_of_a_crashed_instance_resumes_when_its_lease_expires() {
    let (app, client, account) = start_with_drive(Yandex).await;
    let mut inspection = TestInspection::create_draft(&client).await;
    inspection.upload_photos(0..8).await;
    app.execute_sql(
        "INSERT INTO delivery_jobs (inspection_id, station_id, lease_id, due_at)
         SELECT inspection_id, station_id, gen_random_uuid(), now() + interval '1 hour'
         FROM inspections",
    )
    .await;
    inspection.send_acceptance().await;

    app.execute_sql("UPDATE delivery_jobs SET due_at = now()")
        .await;

    inspection.wait_until_archived().await;
    inspection.assert_on_drive(&account, "Inspections");
}

use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, TestInspection, TestPhoto};

const END_ACCESS_BEFORE_START: &str = "UPDATE stations SET trial_ends_at = '2025-01-09T11:04:00Z'";

#[tokio::test]
async fn repeated_acceptance_creates_one_inspection() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);

    inspection.send_acceptance().await;
    inspection.send_acceptance().await;

    let log = inspection.client.get("/inspections").await.expect_success();
    assert_eq!(log["items"].as_array().unwrap().len(), 1);
    assert_eq!(log["items"][0]["directoryName"], "А123ВС77_1405");
}

#[tokio::test]
async fn acceptance_stores_a_corrected_plate() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::create_draft(&app.create_administrator().await).await;
    inspection.fields["plate"] = json!("К482МН 799");

    assert_eq!(inspection.send_acceptance().await["plate"], "К482МН 799");
}

#[tokio::test]
async fn late_draft_request_changes_no_frozen_field() {
    let app = TestApp::start().await;
    let mut draft = TestInspection::build_draft(&app.create_administrator().await);
    draft.clone().send_acceptance().await;
    draft.fields["plate"] = json!("К482МН 799");

    let record = draft.put_record().await.expect_success();

    assert_eq!(record["plate"], "А123ВС 77");
    assert_eq!(record["acceptedAt"], "2025-01-09T11:40:00Z");
}

#[tokio::test]
async fn same_plate_in_the_same_minute_gets_distinct_directories() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let mut inspections = [(); 3].map(|()| TestInspection::build_draft(&administrator));

    let records = join_all(inspections.iter_mut().map(TestInspection::send_acceptance)).await;

    let mut names: Vec<_> = records
        .iter()
        .map(|record| record["directoryName"].as_str().unwrap())
        .collect();
    names.sort();
    assert_eq!(
        names,
        ["А123ВС77_1405", "А123ВС77_1405_2", "А123ВС77_1405_3"]
    );
}

#[tokio::test]
async fn retake_lists_the_earlier_version_with_its_author() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let mut inspection = TestInspection::create_accepted(&administrator).await;
    inspection.client = app.create_expert(&administrator).await;

    inspection.retake_photo(5).await;

    let photo = &inspection.fetch_record().await["photos"][5];
    assert_eq!(photo["authorId"], json!(inspection.client.user_id));
    assert_eq!(
        photo["earlierVersions"][0]["authorId"],
        json!(administrator.user_id)
    );
}

#[tokio::test]
async fn later_of_two_concurrent_retakes_is_current_even_if_it_arrives_first() {
    let app = TestApp::start().await;
    let mut first_phone = TestInspection::create_accepted(&app.create_administrator().await).await;
    let mut second_phone = first_phone.clone();
    first_phone.photos[0] = TestPhoto {
        taken_at: "2025-01-09T12:00:00Z",
        ..TestPhoto::new(0, 2)
    };
    second_phone.photos[0] = TestPhoto::new(0, 2);

    first_phone.put_record().await.expect_success();
    let record = second_phone.put_record().await.expect_success();

    assert_eq!(record["photos"][0]["id"], first_phone.photos[0].id);
}

#[tokio::test]
async fn author_outside_the_station_is_not_recorded() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);
    inspection.fields["expertId"] = json!(app.create_administrator().await.user_id);

    assert_eq!(
        inspection.send_acceptance().await["expertEmail"],
        json!(null)
    );
}

#[tokio::test]
async fn another_station_cannot_overwrite_an_inspection() {
    let app = TestApp::start().await;
    let original = TestInspection::create_draft(&app.create_administrator().await).await;
    let other = TestInspection {
        id: original.id,
        ..TestInspection::build_draft(&app.create_administrator().await)
    };

    other.put_record().await.assert_problem(404, "notFound");
}

#[tokio::test]
async fn inspection_of_a_former_station_is_refused() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);
    inspection.client = app.create_administrator().await;

    inspection
        .put_record()
        .await
        .assert_problem(403, "notStationMember");
}

#[tokio::test]
async fn inspection_started_after_access_ended_is_refused() {
    let app = TestApp::start().await;
    let inspection = TestInspection::build_draft(&app.create_administrator().await);
    app.execute_sql(END_ACCESS_BEFORE_START).await;

    inspection
        .put_record()
        .await
        .assert_problem(402, "subscriptionExpired");
}

#[tokio::test]
async fn renewal_allows_an_inspection_started_after_the_trial() {
    let app = TestApp::start().await;
    let inspection = TestInspection::build_draft(&app.create_administrator().await);
    app.execute_sql(END_ACCESS_BEFORE_START).await;
    app.execute_sql("UPDATE stations SET paid_until = now() + interval '1 month'")
        .await;

    assert_eq!(inspection.put_record().await.status, 200);
}

#[tokio::test]
async fn inspection_started_before_access_ended_is_stored_after_it() {
    let app = TestApp::start().await;
    let inspection = TestInspection::build_draft(&app.create_administrator().await);
    app.execute_sql("UPDATE stations SET trial_ends_at = '2025-01-09T11:06:00Z'")
        .await;

    assert_eq!(inspection.put_record().await.status, 200);
}

#[tokio::test]
async fn photos_beyond_the_storage_limit_are_refused() {
    let app =
        TestApp::start_with_config(|config| config.photos.station_storage_limit_bytes = 1000).await;
    let inspection = TestInspection::build_draft(&app.create_administrator().await);

    inspection
        .put_record()
        .await
        .assert_problem(413, "storageLimitReached");
}

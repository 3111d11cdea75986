use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestApp, build_station_details};

#[track_caller]
fn assert_has_details(station: &Value, details: &Value) {
    for (field_name, expected) in details.as_object().unwrap() {
        assert_eq!(&station[field_name], expected, "{field_name}");
    }
}

#[tokio::test]
async fn creator_becomes_the_administrator() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let account = user
        .post("/stations", &build_station_details())
        .await
        .expect_success();

    assert_eq!(account["user"]["role"], "admin");
    assert_has_details(&account["station"], &build_station_details());
}

#[tokio::test]
async fn trial_ends_30_days_after_creation() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let request_time = Utc::now();

    user.post("/stations", &build_station_details())
        .await
        .expect_success();

    let trial_ends_at: DateTime<Utc> =
        serde_json::from_value(user.fetch_station().await["trialEndsAt"].take()).unwrap();
    assert!((request_time..Utc::now()).contains(&(trial_ends_at - TimeDelta::days(30))));
}

#[tokio::test]
async fn white_space_in_text_fields_is_normalized() {
    let app = TestApp::start().await;
    let mut details = build_station_details();
    details["name"] = json!("  ПТО \u{a0}Восточный\n");
    details["registryNo"] = json!("  ");

    let account = app
        .create_user()
        .await
        .post("/stations", &details)
        .await
        .expect_success();

    assert_has_details(
        &account["station"],
        &json!({ "name": "ПТО Восточный", "registryNo": null }),
    );
}

#[tokio::test]
async fn length_limits_count_characters() {
    let app = TestApp::start().await;
    let mut details = build_station_details();
    details["name"] = json!("Я".repeat(80));
    details["registryNo"] = json!("Я".repeat(20));

    let account = app
        .create_user()
        .await
        .post("/stations", &details)
        .await
        .expect_success();

    assert_has_details(&account["station"], &details);
}

#[tokio::test]
async fn invalid_field_is_named_in_the_problem() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (field_name, value) in [
        ("name", json!(" Я ")),
        ("name", json!("Я".repeat(81))),
        ("registryNo", json!("1".repeat(21))),
        ("lat", json!(90.1)),
        ("lon", json!(-180.1)),
        ("timeZone", json!("Moscow")),
    ] {
        let mut details = build_station_details();
        details[field_name] = value;

        let response = user.post("/stations", &details).await;

        response.assert_problem(400, "invalidRequest");
        assert!(response.body["detail"].to_string().contains(field_name));
    }
}

#[tokio::test]
async fn concurrent_requests_create_one_station() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let details = build_station_details();

    join_all((0..4).map(|_| user.post("/stations", &details))).await;

    let station_count: i64 = sqlx::query_scalar("SELECT count(*) FROM stations")
        .fetch_one(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(station_count, 1);
}

#[tokio::test]
async fn member_cannot_create_another_station() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;

    let response = administrator
        .post("/stations", &build_station_details())
        .await;

    response.assert_problem(409, "alreadyStationMember");
}

#[tokio::test]
async fn update_changes_the_details_and_the_utc_offset() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;

    administrator
        .put("/station", &build_station_details())
        .await
        .expect_success();

    let station = administrator.fetch_station().await;
    assert_has_details(&station, &build_station_details());
    assert_eq!(station["utcOffsetMinutes"], 600);
}

#[tokio::test]
async fn update_refuses_invalid_details() {
    let app = TestApp::start().await;
    let mut details = build_station_details();
    details["timeZone"] = json!("UTC+3");

    let response = app
        .create_administrator()
        .await
        .put("/station", &details)
        .await;

    response.assert_problem(400, "invalidRequest");
}

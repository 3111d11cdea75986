use std::path::{Path, PathBuf};

use rakurs_server::accounts::{load_account, purge_deleted_accounts};
use rakurs_server::auth::purge_expired_codes;
use rakurs_server::auth::sessions::create_session;
use rakurs_server::http::ErrorCode;
use rakurs_server::rate_limit::purge_expired_counters;
use serde_json::json;

use crate::support::{EventSocket, PopulatedStation, TestApp, TestClient, start_with_team};

async fn delete_user(user: &TestClient) {
    user.post("/account/deletion", &json!({}))
        .await
        .expect_success();
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    if path.is_file() {
        return vec![path.to_owned()];
    }
    path.read_dir()
        .unwrap()
        .flat_map(|entry| list_files(&entry.unwrap().path()))
        .collect()
}

#[tokio::test]
async fn deleting_a_user_without_a_station_leaves_no_row() {
    let app = TestApp::start().await;

    delete_user(&app.create_user().await).await;

    assert_eq!(app.dump_database().await, [""; 0]);
}

#[tokio::test]
async fn account_deleted_after_authentication_is_reported_as_unauthenticated() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    delete_user(&user).await;

    let result = load_account(&app.state.pool, user.user_id).await;

    assert_eq!(result.err().unwrap().code, ErrorCode::Unauthenticated);
}

#[tokio::test]
async fn no_row_refers_to_a_deleted_expert() {
    let station = PopulatedStation::start().await;

    delete_user(&station.expert).await;

    assert_no_row_refers_to_user(&station.app, &station.expert).await;
}

async fn assert_no_row_refers_to_user(app: &TestApp, user: &TestClient) {
    let mut rows = app.dump_database().await;
    rows.retain(|row| row.contains(&user.user_id.to_string()));
    assert_eq!(rows, [""; 0]);
}

/// Gives the expert more inspections than the deletion request handles itself.
const INSERT_LONG_HISTORY: &str = "
    INSERT INTO inspections (
        inspection_id, station_id, expert_id, plate, plate_search_key, entry_started_at, accepted_at,
        utc_offset_minutes, lat, lon, date_directory_name, directory_name, file_names
    )
    SELECT lpad(number::text, 21, '0'), station_id, user_id, 'A123', 'A123', now(), now(),
           0, 0, 0, 'date', number, '{}'
    FROM users, generate_series(1, 500) AS number WHERE role = 'expert'";

#[tokio::test]
async fn long_history_loses_the_address_of_a_deleted_expert_at_once() {
    let (app, administrator, expert) = start_with_team().await;
    app.execute_sql(INSERT_LONG_HISTORY).await;

    delete_user(&expert).await;

    let log = administrator.get("/inspections").await.expect_success();
    assert_eq!(log["items"][0].get("expertEmail"), Some(&json!(null)));
}

#[tokio::test]
async fn purge_removes_a_deleted_expert_from_a_long_history() {
    let (app, _, expert) = start_with_team().await;
    app.execute_sql(INSERT_LONG_HISTORY).await;
    delete_user(&expert).await;

    purge_deleted_accounts(app.state.clone()).await.unwrap();

    assert_no_row_refers_to_user(&app, &expert).await;
}

/// Asserts that `delete_author` puts the expert's inspection in the change feed, without an author.
async fn assert_author_removal_is_synchronized(
    station: &PopulatedStation,
    delete_author: impl Future<Output = ()>,
) {
    let administrator = &station.administrator;
    let log = administrator.get("/inspections").await.expect_success();

    delete_author.await;

    let path = format!("/inspections?changedSince={}", log["changeCursor"]);
    let changes = administrator.get(&path).await.expect_success();
    assert_eq!(changes["items"][0]["id"], station.delivered_inspection.id);
    assert_eq!(changes["items"][0].get("expertEmail"), Some(&json!(null)));
}

/// Returns the expert with a new session.
async fn remove_expert(station: &PopulatedStation) -> TestClient {
    let expert = station.expert.clone();
    let response = station.administrator.remove_expert(&expert).await;
    response.expect_success();
    let token = create_session(&station.app.state, expert.user_id).await;
    TestClient {
        token: token.ok(),
        ..expert
    }
}

#[tokio::test]
async fn deletion_of_an_expert_is_synchronized() {
    let station = PopulatedStation::start().await;

    assert_author_removal_is_synchronized(&station, delete_user(&station.expert)).await;
}

#[tokio::test]
async fn deletion_of_a_removed_expert_is_synchronized_to_their_former_station() {
    let station = PopulatedStation::start().await;
    let removed_expert = remove_expert(&station).await;

    assert_author_removal_is_synchronized(&station, delete_user(&removed_expert)).await;
}

#[tokio::test]
async fn station_deletion_is_synchronized_to_the_former_station_of_a_member() {
    let station = PopulatedStation::start().await;
    let new_administrator = station.app.create_administrator().await;
    let invite_code = new_administrator.fetch_invite_code().await;
    let removed_expert = remove_expert(&station).await;
    removed_expert
        .join_station(&invite_code)
        .await
        .expect_success();

    assert_author_removal_is_synchronized(&station, new_administrator.delete_station()).await;
}

#[tokio::test]
async fn station_deletion_requires_the_name_of_the_station() {
    let (app, administrator, _) = start_with_team().await;
    let previous_rows = app.dump_database().await;

    for body in [
        json!({}),
        json!({ "stationName": "" }),
        json!({ "stationName": "ПТО" }),
    ] {
        administrator
            .post("/account/deletion", &body)
            .await
            .assert_problem(400, "stationNameMismatch");
    }

    assert_eq!(app.dump_database().await, previous_rows);
}

#[tokio::test]
async fn station_deletion_ends_the_access_of_every_member() {
    let (_app, administrator, expert) = start_with_team().await;
    let mut socket = EventSocket::subscribe(&expert).await;

    administrator.delete_station().await;

    socket.assert_closed().await;
    for member in [administrator, expert] {
        member
            .get("/account")
            .await
            .assert_problem(401, "unauthenticated");
    }
}

#[tokio::test]
async fn deleted_station_cannot_be_joined() {
    let (app, administrator, _) = start_with_team().await;
    let invite_code = administrator.fetch_invite_code().await;

    administrator.delete_station().await;

    app.create_user()
        .await
        .join_station(&invite_code)
        .await
        .assert_problem(400, "unknownInviteCode");
}

#[tokio::test]
async fn deleted_address_signs_up_as_a_new_user_before_the_purge() {
    let (app, administrator, _) = start_with_team().await;
    administrator.delete_station().await;

    let account = app.sign_in(&administrator.get_email()).await;

    assert_ne!(account["user"]["id"], json!(administrator.user_id));
    assert_eq!(account["station"], json!(null));
}

#[tokio::test]
async fn purge_leaves_no_row_file_or_drive_token() {
    let PopulatedStation {
        app,
        administrator,
        drive_account,
        ..
    } = PopulatedStation::start().await;
    let photo_directory = &app.state.config.photos.photo_directory;
    app.receive_code(&administrator.get_email()).await;
    administrator
        .post("/cloud/authorizations", &json!({ "provider": "google" }))
        .await
        .expect_success();
    assert!(!list_files(photo_directory).is_empty() && drive_account.count_grants() > 0);

    administrator.delete_station().await;
    app.execute_sql(
        "UPDATE sign_in_codes SET expires_at = expires_at - interval '1 day';
         UPDATE rate_limit_counters SET expires_at = expires_at - interval '1 day'",
    )
    .await;
    purge_deleted_accounts(app.state.clone()).await.unwrap();
    purge_expired_codes(app.state.clone()).await.unwrap();
    purge_expired_counters(app.state.clone()).await.unwrap();

    assert_eq!(app.dump_database().await, [""; 0]);
    assert_eq!(list_files(photo_directory), Vec::<PathBuf>::new());
    assert_eq!(drive_account.count_grants(), 0);
}

#[tokio::test]
async fn purge_keeps_the_files_on_the_drive() {
    let station = PopulatedStation::start().await;

    station.administrator.delete_station().await;
    purge_deleted_accounts(station.app.state.clone())
        .await
        .unwrap();

    station
        .delivered_inspection
        .assert_on_drive(&station.drive_account, "Inspections");
}

#[tokio::test]
async fn purge_keeps_the_rows_and_files_of_another_station() {
    let PopulatedStation { app, draft, .. } = PopulatedStation::start().await;
    let previous_rows = app.dump_database().await;

    app.create_administrator().await.delete_station().await;
    purge_deleted_accounts(app.state.clone()).await.unwrap();

    assert_eq!(app.dump_database().await, previous_rows);
    assert!(draft.get_original_path(&app, 0).exists());
}

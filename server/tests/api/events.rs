use rakurs_server::events::{Event, publish_event};
use serde_json::json;

use crate::support::{EventSocket, TestApp, TestClient, build_station_details, start_with_team};

#[tokio::test]
async fn station_change_reaches_a_socket_on_another_instance() {
    let (app, administrator, expert) = start_with_team().await;
    let (_second_instance, base_url) = app.start_second_instance().await;
    let mut socket = EventSocket::subscribe(&TestClient { base_url, ..expert }).await;

    administrator
        .put("/station", &build_station_details())
        .await
        .expect_success();

    socket.assert_next_message("accountChanged").await;
}

#[tokio::test]
async fn administrator_is_notified_when_an_expert_joins() {
    let (app, administrator, _) = start_with_team().await;
    let invite_code = administrator.fetch_invite_code().await;
    let mut socket = EventSocket::subscribe(&administrator).await;

    app.create_user()
        .await
        .join_station(&invite_code)
        .await
        .expect_success();

    socket.assert_next_message("accountChanged").await;
}

#[tokio::test]
async fn socket_receives_no_event_of_another_station() {
    let (app, administrator, _) = start_with_team().await;
    let other_station_id = app.create_administrator().await.station_id;
    let mut socket = EventSocket::subscribe(&administrator).await;

    publish_event(&app.state.pool, other_station_id, Event::AccountChanged)
        .await
        .unwrap();
    publish_event(
        &app.state.pool,
        administrator.station_id,
        Event::InspectionsChanged,
    )
    .await
    .unwrap();

    socket.assert_next_message("inspectionsChanged").await;
}

#[tokio::test]
async fn socket_closes_after_an_invalid_first_message() {
    let app = TestApp::start().await;

    for first_message in [r#"{"token":"invalid"}"#, "{}", "not JSON"] {
        let mut socket = EventSocket::connect(&app.anonymous, first_message).await;

        socket.assert_closed().await;
    }
}

#[tokio::test]
async fn socket_closes_after_an_oversized_first_message() {
    let (_app, administrator, _) = start_with_team().await;
    let message = json!({ "token": administrator.token, "padding": "x".repeat(5000) });

    let mut socket = EventSocket::connect(&administrator, &message.to_string()).await;

    socket.assert_closed().await;
}

#[tokio::test]
async fn socket_closes_for_a_user_without_a_station() {
    let app = TestApp::start().await;

    let mut socket = EventSocket::authenticate(&app.create_user().await).await;

    socket.assert_closed().await;
}

#[tokio::test]
async fn removal_closes_only_the_socket_of_the_removed_expert() {
    let (_app, administrator, expert) = start_with_team().await;
    let mut administrator_socket = EventSocket::subscribe(&administrator).await;
    let mut expert_socket = EventSocket::subscribe(&expert).await;

    administrator.remove_expert(&expert).await.expect_success();

    expert_socket.assert_closed().await;
    administrator_socket
        .assert_next_message("accountChanged")
        .await;
}

#[tokio::test]
async fn sign_out_closes_the_socket_before_the_next_event() {
    let (app, _, expert) = start_with_team().await;
    let mut socket = EventSocket::subscribe(&expert).await;

    expert.delete("/auth/session").await.expect_success();
    publish_event(
        &app.state.pool,
        expert.station_id,
        Event::InspectionsChanged,
    )
    .await
    .unwrap();

    socket.assert_closed().await;
}

#[tokio::test]
async fn shutdown_closes_the_socket() {
    let (app, _, expert) = start_with_team().await;
    let mut socket = EventSocket::subscribe(&expert).await;

    app.state.shutdown.cancel();

    socket.assert_closed().await;
}

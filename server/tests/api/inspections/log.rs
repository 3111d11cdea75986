use serde_json::{Value, json};

use crate::support::{EventSocket, TestApp, TestClient, TestInspection};

/// Accepts one inspection per plate, a minute apart, and waits until none changes any more.
async fn accept_plates(client: &TestClient, plates: &[&str]) -> Vec<TestInspection> {
    let mut inspections = Vec::new();
    for (index, plate) in plates.iter().enumerate() {
        let mut inspection = TestInspection::build_draft(client);
        inspection.fields["plate"] = json!(plate);
        inspection.fields["plateSearchKey"] = json!(plate);
        inspection.fields["entryStartedAt"] = json!(format!("2025-01-09T11:0{index}:00Z"));
        inspection.send_acceptance().await;
        inspection.wait_for_delay("noCloud", 0).await;
        inspections.push(inspection);
    }
    inspections
}

async fn fetch_page(client: &TestClient, query: &str) -> Value {
    client
        .get(&format!("/inspections?{query}"))
        .await
        .expect_success()
}

fn list_plates(page: &Value) -> Vec<&str> {
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item["plate"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn log_has_only_the_accepted_inspections_of_the_station() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    accept_plates(&administrator, &["AAAA"]).await;
    accept_plates(&app.create_administrator().await, &["BBBB"]).await;
    TestInspection::create_draft(&administrator).await;

    let page = fetch_page(&app.create_expert(&administrator).await, "").await;

    assert_eq!(list_plates(&page), ["AAAA"]);
}

#[tokio::test]
async fn pages_run_from_newest_to_oldest() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    let inspections = accept_plates(&client, &["AAAA", "BBBB", "CCCC"]).await;

    let first_page = fetch_page(&client, "limit=2").await;
    let second_page = fetch_page(&client, &format!("limit=2&before={}", inspections[1].id)).await;

    assert_eq!(
        (list_plates(&first_page), &first_page["hasMore"]),
        (vec!["CCCC", "BBBB"], &json!(true))
    );
    assert_eq!(
        (list_plates(&second_page), &second_page["hasMore"]),
        (vec!["AAAA"], &json!(false))
    );
}

#[tokio::test]
async fn search_matches_any_part_of_the_key() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    accept_plates(&client, &["А123ВС77", "К482МН799"]).await;

    for search in ["1", "3В", "23В", "А123ВС77"] {
        let page = fetch_page(&client, &format!("search={search}")).await;
        assert_eq!(list_plates(&page), ["А123ВС77"], "search={search}");
    }
}

#[tokio::test]
async fn search_skips_a_key_with_the_same_trigrams_in_another_order() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    accept_plates(&client, &["1234", "234A123"]).await;

    assert_eq!(
        list_plates(&fetch_page(&client, "search=1234").await),
        ["1234"]
    );
}

#[tokio::test]
async fn search_has_no_wildcards() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    accept_plates(&client, &["А123ВС77"]).await;

    assert_eq!(fetch_page(&client, "search=%25").await["items"], json!([]));
}

#[tokio::test]
async fn change_feed_has_only_what_changed_after_the_cursor() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    let mut inspections = accept_plates(&client, &["AAAA", "BBBB"]).await;
    let cursor = fetch_page(&client, "").await["changeCursor"].take();

    inspections[0].retake_photo(0).await;

    assert_eq!(
        list_plates(&fetch_page(&client, &format!("changedSince={cursor}")).await),
        ["AAAA"]
    );
}

#[tokio::test]
async fn change_feed_continues_after_a_full_page() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    accept_plates(&client, &["AAAA", "BBBB", "CCCC"]).await;

    let cursor = fetch_page(&client, "changedSince=0&limit=2").await["changeCursor"].take();

    assert_eq!(
        list_plates(&fetch_page(&client, &format!("changedSince={cursor}")).await),
        ["CCCC"]
    );
}

#[tokio::test]
async fn acceptance_notifies_a_socket_on_another_instance() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let (_second_instance, base_url) = app.start_second_instance().await;
    let expert = TestClient {
        base_url,
        ..app.create_expert(&administrator).await
    };
    let mut socket = EventSocket::subscribe(&expert).await;

    accept_plates(&administrator, &["AAAA"]).await;

    socket.assert_next_message("inspectionsChanged").await;
}

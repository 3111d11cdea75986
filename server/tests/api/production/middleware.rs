use reqwest::Method;

use super::partial_request::PartialRequest;
use crate::support::{TestApp, TestResponse};

const ORIGIN: &str = "https://preview.example.com";

async fn start_app_without_database() -> TestApp {
    let app = TestApp::start().await;
    // The call closes the pool. Its future would wait for the event listener's connection.
    drop(app.state.pool.close());
    app
}

async fn get_with_header(app: &TestApp, name: &str, value: &str) -> TestResponse {
    let request = app.anonymous.build_request(Method::GET, "/health");
    TestResponse::fetch(request.header(name, value)).await
}

#[tokio::test]
async fn health_needs_no_database() {
    let app = start_app_without_database().await;

    for method in [Method::GET, Method::HEAD] {
        let response = TestResponse::fetch(app.anonymous.build_request(method, "/health")).await;

        assert_eq!(response.status, 204);
    }
}

#[tokio::test]
async fn server_is_ready_with_its_database() {
    let app = TestApp::start().await;

    assert_eq!(app.anonymous.get("/ready").await.status, 204);
}

#[tokio::test]
async fn server_is_not_ready_without_its_database() {
    let app = start_app_without_database().await;

    let response = app.anonymous.get("/ready").await;

    response.assert_problem(503, "databaseUnavailable");
}

#[tokio::test]
async fn request_id_of_a_proxy_is_kept() {
    let app = TestApp::start().await;

    let response = get_with_header(&app, "x-request-id", "proxy-1").await;

    assert_eq!(response.headers["x-request-id"], "proxy-1");
}

#[tokio::test]
async fn no_origin_is_allowed_by_default() {
    let app = TestApp::start().await;

    let response = get_with_header(&app, "origin", ORIGIN).await;

    assert_eq!(response.headers.get("access-control-allow-origin"), None);
}

#[tokio::test]
async fn configured_origin_is_allowed() {
    let origins = vec![ORIGIN.parse().unwrap()];
    let app = TestApp::start_with_config(|config| config.allowed_origins = origins).await;

    let response = get_with_header(&app, "origin", ORIGIN).await;

    assert_eq!(response.headers["access-control-allow-origin"], ORIGIN);
}

#[tokio::test]
async fn stalled_json_body_times_out() {
    let app = TestApp::start_with_config(|config| config.json_body_timeout_seconds = 1).await;

    let mut request = PartialRequest::send_headers(&app.anonymous.base_url).await;

    assert_eq!(request.read_line().await, "HTTP/1.1 408 Request Timeout");
}

#[tokio::test]
async fn response_is_not_cacheable_by_default() {
    let app = TestApp::start().await;

    let response = app.create_user().await.get("/account").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

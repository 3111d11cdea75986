use serde_json::json;

use super::partial_request::PartialRequest;
use super::server_process::ServerProcess;

#[tokio::test]
async fn signal_lets_a_request_in_progress_finish() {
    for signal_name in ["TERM", "INT"] {
        let mut server = ServerProcess::start().await;
        let mut request = PartialRequest::send_headers(&server.url).await;

        server.request_shutdown(signal_name).await;
        request.send_body().await;

        assert_eq!(request.read_line().await, "HTTP/1.1 400 Bad Request");
        assert!(server.wait_for_exit().await.success());
    }
}

#[tokio::test]
async fn log_has_the_id_route_and_status_of_a_request() {
    let mut server = ServerProcess::start().await;

    let response = reqwest::get(server.url.join("/payments/1").unwrap())
        .await
        .unwrap();

    let log = server.request_shutdown("TERM").await;
    let request_id = response.headers()["x-request-id"].to_str().unwrap();
    for expected in [request_id, "/payments/{id}", "status=401"] {
        assert!(log.contains(expected), "{expected} is missing from {log}");
    }
}

#[tokio::test]
async fn log_has_no_query_token_or_address() {
    let mut server = ServerProcess::start().await;

    let response = reqwest::Client::new()
        .post(server.url.join("/auth/code?code=private-query").unwrap())
        .bearer_auth("private-token")
        .json(&json!({ "email": "private@example.com", "language": "en" }))
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), 502);
    let log = server.request_shutdown("TERM").await;
    assert!(
        !log.contains("private") && !log.contains("127.0.0.1"),
        "{log}"
    );
}

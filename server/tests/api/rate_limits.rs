use std::sync::Arc;

use futures_util::future::join_all;
use rakurs_server::mail::SmtpMailer;
use reqwest::Method;
use serde_json::json;

use crate::support::smtp_server::{Encryption, SmtpServer};
use crate::support::{TestApp, TestClient, TestResponse, WRONG_CODE, start_instance};

const EMAIL: &str = "admin@example.com";

fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status == status)
        .count()
}

/// Returns the status of one code request per `X-Forwarded-For` value, at a limit of one per IP.
async fn request_forwarded_codes(trusted_proxies: &[&str], header_values: &[&str]) -> Vec<u16> {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.sign_in_code_limit_per_ip = 1;
        config.rate_limits.trusted_proxies = trusted_proxies
            .iter()
            .map(|proxy| proxy.parse().unwrap())
            .collect();
    })
    .await;
    let mut statuses = Vec::new();
    for &header_value in header_values {
        let request = app
            .anonymous
            .build_request(Method::POST, "/auth/code")
            .header("x-forwarded-for", header_value)
            .json(&json!({ "email": EMAIL }));
        statuses.push(TestResponse::fetch(request).await.status);
    }
    statuses
}

#[tokio::test]
async fn sixth_code_for_an_address_is_refused_with_retry_after() {
    let app = TestApp::start().await;
    join_all((0..5).map(|_| app.receive_code(EMAIL))).await;

    let response = app.request_code("ADMIN@example.com").await;

    response.assert_problem(429, "tooManyRequests");
    let retry_after_seconds = response.body["retryAfterSeconds"].as_i64().unwrap();
    assert!((1..=3600).contains(&retry_after_seconds));
    assert_eq!(
        response.headers["retry-after"],
        retry_after_seconds.to_string()
    );
}

#[tokio::test]
async fn code_limit_resets_after_an_hour() {
    let app = TestApp::start().await;
    join_all((0..6).map(|_| app.request_code(EMAIL))).await;

    app.execute_sql("UPDATE rate_limit_counters SET expires_at = expires_at - interval '1 hour'")
        .await;

    let responses = join_all((0..6).map(|_| app.request_code(EMAIL))).await;
    assert_eq!(count_status(&responses, 204), 5);
}

#[tokio::test]
async fn code_limit_holds_under_concurrent_requests_to_two_instances() {
    let app = TestApp::start().await;
    let (_second_instance, base_url) = app.start_second_instance().await;
    let clients = [
        app.anonymous.clone(),
        TestClient {
            base_url,
            ..app.anonymous.clone()
        },
    ];
    let body = json!({ "email": EMAIL });

    let responses =
        join_all((0..20).map(|index| clients[index % 2].post("/auth/code", &body))).await;

    assert_eq!(count_status(&responses, 429), 15);
    assert_eq!(app.mailer.list_sent_mail().len(), 5);
}

#[tokio::test]
async fn one_ip_address_gets_100_codes() {
    let app = TestApp::start().await;
    let emails: Vec<_> = (0..101)
        .map(|index| format!("expert{index}@example.com"))
        .collect();

    let responses = join_all(emails.iter().map(|email| app.request_code(email))).await;

    assert_eq!(count_status(&responses, 204), 100);
    assert_eq!(count_status(&responses, 429), 1);
}

#[tokio::test]
async fn unsent_mail_does_not_count_against_the_address() {
    let app = TestApp::start().await;
    let smtp_server = SmtpServer::start(Encryption::None).await;
    let failing_mailer = Arc::new(SmtpMailer::new(smtp_server.build_config()).unwrap());
    let (_, base_url) = start_instance(app.state.config.clone(), failing_mailer).await;
    let client = TestClient {
        base_url,
        ..app.anonymous.clone()
    };

    for _ in 0..5 {
        client
            .post("/auth/code", &json!({ "email": EMAIL }))
            .await
            .assert_problem(502, "mailUnavailable");
    }

    assert_eq!(app.request_code(EMAIL).await.status, 204);
}

#[tokio::test]
async fn correct_code_is_refused_after_20_failures_in_a_day() {
    let app = TestApp::start().await;
    for _ in 0..4 {
        app.receive_code(EMAIL).await;
        join_all((0..5).map(|_| app.verify_code(EMAIL, WRONG_CODE))).await;
    }
    app.execute_sql("UPDATE rate_limit_counters SET expires_at = expires_at - interval '23 hours'")
        .await;

    let code = app.receive_code(EMAIL).await;

    app.verify_code(EMAIL, &code)
        .await
        .assert_problem(429, "tooManyRequests");
}

#[tokio::test]
async fn successful_sign_in_does_not_count_as_a_failure() {
    let app =
        TestApp::start_with_config(|config| config.rate_limits.sign_in_failure_limit_per_email = 1)
            .await;
    app.sign_in(EMAIL).await;

    let code = app.receive_code(EMAIL).await;

    assert_eq!(app.verify_code(EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn one_user_gets_ten_wrong_invite_codes() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let responses = join_all((0..15).map(|_| user.join_station(WRONG_CODE))).await;

    assert_eq!(count_status(&responses, 400), 10);
    assert_eq!(count_status(&responses, 429), 5);
}

#[tokio::test]
async fn one_ip_address_gets_100_wrong_invite_codes() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        let user = app.create_user().await;
        let responses = join_all((0..10).map(|_| user.join_station(WRONG_CODE))).await;
        assert_eq!(count_status(&responses, 400), 10);
    }

    let response = app.create_user().await.join_station(WRONG_CODE).await;

    response.assert_problem(429, "tooManyRequests");
}

#[tokio::test]
async fn correct_invite_code_does_not_count_as_a_failure() {
    let app =
        TestApp::start_with_config(|config| config.rate_limits.invite_failure_limit_per_ip = 1)
            .await;
    let invite_code = app.create_administrator().await.fetch_invite_code().await;
    app.create_user()
        .await
        .join_station(&invite_code)
        .await
        .expect_success();

    let response = app.create_user().await.join_station(&invite_code).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let statuses = request_forwarded_codes(&[], &["192.0.2.1", "192.0.2.2"]).await;

    assert_eq!(statuses, [204, 429]);
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let header_values = ["192.0.2.1", "192.0.2.2", "192.0.2.1:50000"];

    let statuses = request_forwarded_codes(&["127.0.0.1/32"], &header_values).await;

    assert_eq!(statuses, [204, 204, 429]);
}

#[tokio::test]
async fn client_is_the_rightmost_untrusted_address() {
    let header_values = [
        "192.0.2.8, 192.0.2.1, 198.51.100.1",
        "192.0.2.9, 192.0.2.1, 198.51.100.2",
    ];

    let statuses =
        request_forwarded_codes(&["127.0.0.1/32", "198.51.100.0/24"], &header_values).await;

    assert_eq!(statuses, [204, 429]);
}

#[tokio::test]
async fn ipv6_addresses_with_one_prefix_share_a_limit() {
    let header_values = ["2001:db8:0:1::1", "2001:db8:0:2::1", "2001:db8:0:1::2"];

    let statuses = request_forwarded_codes(&["127.0.0.1/32"], &header_values).await;

    assert_eq!(statuses, [204, 204, 429]);
}

#[tokio::test]
async fn code_request_stores_no_address_or_code_in_clear_text() {
    let app = TestApp::start().await;

    let code = app.receive_code(EMAIL).await;

    let stored_values: Vec<Vec<u8>> = sqlx::query_scalar(
        "SELECT counter_key FROM rate_limit_counters
         UNION ALL SELECT email_hash || code_hash FROM sign_in_codes",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    let stored_text = String::from_utf8_lossy(&stored_values.concat()).into_owned();
    assert_eq!(stored_values.len(), 3);
    for secret in [EMAIL, "127.0.0.1", &code] {
        assert!(!stored_text.contains(secret), "{secret} is stored");
    }
}

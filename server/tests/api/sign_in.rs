use futures_util::future::join_all;
use serde_json::json;

use crate::support::{TestApp, TestClient, WRONG_CODE};

const EMAIL: &str = "admin@example.com";

#[tokio::test]
async fn mailed_code_yields_a_token_for_a_new_user() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let response = app.verify_code(EMAIL, &code).await.expect_success();

    let token = response["token"].as_str().map(str::to_owned);
    let client = TestClient {
        token,
        ..app.anonymous.clone()
    };
    let account = client.get("/account").await.expect_success();
    assert_eq!(code.len(), 6);
    assert_eq!(account["user"]["email"], EMAIL);
    assert_eq!(account["station"], json!(null));
}

#[tokio::test]
async fn existing_member_signs_in_to_their_station() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;

    let account = app.sign_in(&administrator.get_email()).await;

    assert_eq!(account["user"]["id"], json!(administrator.user_id));
    assert_eq!(account["station"]["id"], json!(administrator.station_id));
}

#[tokio::test]
async fn mail_is_in_the_requested_language() {
    let app = TestApp::start().await;

    for (language, expected_text) in [("ru", "код для входа"), ("en", "sign-in code")] {
        let body = json!({ "email": EMAIL, "language": language });
        app.anonymous
            .post("/auth/code", &body)
            .await
            .expect_success();

        let mail = app.mailer.list_sent_mail().pop().unwrap();
        assert!(
            mail.subject.contains(expected_text) && mail.body.contains(expected_text),
            "{mail:?}"
        );
    }
}

#[tokio::test]
async fn address_is_accepted_with_capitals_and_spaces() {
    let app = TestApp::start().await;
    let code = app.receive_code(" Admin@Example.com ").await;

    let response = app
        .verify_code("ADMIN@example. com", &code)
        .await
        .expect_success();

    assert_eq!(response["account"]["user"]["email"], EMAIL);
    assert_eq!(app.mailer.list_sent_mail()[0].recipient, EMAIL);
}

#[tokio::test]
async fn code_is_accepted_with_spaces() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let response = app
        .verify_code(EMAIL, &format!(" {} {}\n", &code[..3], &code[3..]))
        .await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn invalid_address_gets_no_mail() {
    let app = TestApp::start().await;

    app.request_code("admin@example")
        .await
        .assert_problem(400, "invalidEmail");

    assert!(app.mailer.list_sent_mail().is_empty());
}

#[tokio::test]
async fn responses_do_not_reveal_whether_an_address_is_registered() {
    let app = TestApp::start().await;
    let registered_email = app.create_administrator().await.get_email();
    let collect_responses = async |email| {
        [
            app.verify_code(email, WRONG_CODE).await,
            app.request_code(email).await,
            app.verify_code(email, WRONG_CODE).await,
        ]
        .map(|response| (response.status, response.bytes))
    };

    assert_eq!(
        collect_responses(registered_email.as_str()).await,
        collect_responses(EMAIL).await
    );
}

#[tokio::test]
async fn code_is_valid_on_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;
    for _ in 0..4 {
        app.verify_code(EMAIL, WRONG_CODE)
            .await
            .assert_problem(400, "wrongSignInCode");
    }

    assert_eq!(app.verify_code(EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn code_is_invalid_after_five_concurrent_failures() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    join_all((0..5).map(|_| app.verify_code(EMAIL, WRONG_CODE))).await;

    app.verify_code(EMAIL, &code)
        .await
        .assert_problem(429, "tooManyCodeAttempts");
}

#[tokio::test]
async fn new_code_resets_the_failure_count() {
    let app = TestApp::start().await;
    app.receive_code(EMAIL).await;
    join_all((0..5).map(|_| app.verify_code(EMAIL, WRONG_CODE))).await;

    let new_code = app.receive_code(EMAIL).await;

    assert_eq!(app.verify_code(EMAIL, &new_code).await.status, 200);
}

#[tokio::test]
async fn code_is_valid_after_nine_minutes() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '9 minutes'")
        .await;

    assert_eq!(app.verify_code(EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
        .await;

    app.verify_code(EMAIL, &code)
        .await
        .assert_problem(400, "expiredSignInCode");
}

#[tokio::test]
async fn code_works_once_under_concurrent_requests() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.verify_code(EMAIL, &code))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 400, 400, 400]);
}

#[tokio::test]
async fn code_is_invalid_for_another_address() {
    let app = TestApp::start().await;
    let code = app.receive_code(EMAIL).await;

    let response = app.verify_code("expert@example.com", &code).await;

    response.assert_problem(400, "expiredSignInCode");
}

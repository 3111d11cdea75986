use rakurs_server::auth::sessions::{create_session, purge_idle_sessions};

use crate::support::{TestApp, TestClient};

#[tokio::test]
async fn sign_out_revokes_only_the_current_token() {
    let app = TestApp::start().await;
    let first_phone = app.create_administrator().await;
    let token = create_session(&app.state, first_phone.user_id).await.ok();
    let second_phone = TestClient {
        token,
        ..first_phone.clone()
    };

    first_phone.delete("/auth/session").await.expect_success();

    first_phone
        .get("/account")
        .await
        .assert_problem(401, "unauthenticated");
    assert_eq!(second_phone.get("/account").await.status, 200);
}

#[tokio::test]
async fn token_with_an_invalid_signature_is_refused() {
    let app = TestApp::start().await;
    let mut user = app.create_user().await;

    user.token.as_mut().unwrap().push('A');

    user.get("/account")
        .await
        .assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn session_expires_after_180_idle_days() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.execute_sql("UPDATE sessions SET last_used_at = now() - interval '181 days'")
        .await;

    user.get("/account")
        .await
        .assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn session_in_use_does_not_expire() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for _ in 0..3 {
        app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - interval '100 days'")
            .await;
        purge_idle_sessions(app.state.clone()).await.unwrap();

        assert_eq!(user.get("/account").await.status, 200);
    }
}

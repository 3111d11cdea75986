use serde_json::{Value, json};

use super::{TestApp, TestResponse};

/// Has seven digits, so it never equals a sign-in code or an invite code.
pub const WRONG_CODE: &str = "0000000";

impl TestApp {
    pub async fn request_code(&self, email: &str) -> TestResponse {
        self.anonymous
            .post("/auth/code", &json!({ "email": email }))
            .await
    }

    /// Requests a code for `email` and reads it from the mail's subject.
    pub async fn receive_code(&self, email: &str) -> String {
        self.request_code(email).await.expect_success();
        let mail = self.mailer.list_sent_mail().pop().unwrap();
        mail.subject.chars().filter(char::is_ascii_digit).collect()
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.anonymous
            .post("/auth/verify", &json!({ "email": email, "code": code }))
            .await
    }

    /// Signs in through the API and returns the account.
    pub async fn sign_in(&self, email: &str) -> Value {
        let code = self.receive_code(email).await;
        self.verify_code(email, &code).await.expect_success()["account"].take()
    }
}

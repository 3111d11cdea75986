use serde_json::{Value, json};

use super::{TestApp, TestClient, TestResponse};

/// Returns the application, an administrator and an expert of the same station.
pub async fn start_with_team() -> (TestApp, TestClient, TestClient) {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let expert = app.create_expert(&administrator).await;
    (app, administrator, expert)
}

pub fn build_station_details() -> Value {
    json!({
        "name": "ПТО «Восточный»",
        "registryNo": "04512",
        "lat": 43.1155,
        "lon": 131.8855,
        "timeZone": "Asia/Vladivostok",
    })
}

impl TestClient {
    /// The address that `TestApp` gave this user.
    pub fn get_email(&self) -> String {
        format!("{}@example.com", self.user_id)
    }

    pub async fn fetch_station(&self) -> Value {
        self.get("/account").await.expect_success()["station"].take()
    }

    pub async fn fetch_invite_code(&self) -> String {
        self.fetch_station().await["inviteCode"]
            .as_str()
            .unwrap()
            .to_owned()
    }

    pub async fn join_station(&self, invite_code: &str) -> TestResponse {
        self.post("/stations/join", &json!({ "inviteCode": invite_code }))
            .await
    }

    /// Confirms with `ПТО «Северный»` as a user would type it.
    pub async fn delete_station(&self) {
        let body = json!({ "stationName": " пто \"северный\"" });
        self.post("/account/deletion", &body).await.expect_success();
    }

    pub async fn remove_expert(&self, expert: &TestClient) -> TestResponse {
        self.delete(&format!("/station/experts/{}", expert.user_id))
            .await
    }
}

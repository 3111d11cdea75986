use std::sync::Arc;

use rakurs_dev::fakes::drive::FakeAccount;
use rakurs_server::cloud::CloudProvider;
use serde_json::json;
use sqlx::AssertSqlSafe;
use url::Url;

use super::{TestApp, TestClient, TestInspection, start_with_team, wait_until};

/// A station that has used every feature, and has no background work in progress.
pub struct PopulatedStation {
    pub app: TestApp,
    pub administrator: TestClient,
    /// The author of both inspections.
    pub expert: TestClient,
    pub drive_account: Arc<FakeAccount>,
    pub delivered_inspection: TestInspection,
    pub draft: TestInspection,
    pub payment_id: String,
    pub receipt_url: Url,
}

impl PopulatedStation {
    pub async fn start() -> Self {
        let (app, administrator, expert) = start_with_team().await;
        let drive_account = app
            .link_drive(&administrator, CloudProvider::Yandex, "station")
            .await;
        let delivered_inspection = TestInspection::create_accepted(&expert).await;
        let draft = TestInspection::create_draft(&expert).await;
        draft.upload_photos([0]).await;
        let (payment_id, receipt_url) = buy_month(&administrator).await;
        wait_until("the delivery job has ended", async || {
            app.dump_table("delivery_jobs").await.is_empty()
        })
        .await;
        Self {
            app,
            administrator,
            expert,
            drive_account,
            delivered_inspection,
            draft,
            payment_id,
            receipt_url,
        }
    }
}

/// Returns the payment's ID and the URL of its receipt.
async fn buy_month(administrator: &TestClient) -> (String, Url) {
    let payment = administrator
        .post("/payments", &json!({ "plan": "month" }))
        .await
        .expect_success();
    let id = payment["id"].as_str().unwrap().to_owned();
    let gateway_url = format!("{}/state", payment["payUrl"].as_str().unwrap());
    administrator
        .put(&gateway_url, &json!({ "status": "paid" }))
        .await
        .expect_success();
    administrator
        .get(&format!("/payments/{id}"))
        .await
        .expect_success();
    let receipt = administrator
        .get(&format!("/payments/{id}/receipt"))
        .await
        .expect_success();
    (id, receipt["receiptUrl"].as_str().unwrap().parse().unwrap())
}

impl TestApp {
    /// Returns every row of every table as text.
    pub async fn dump_database(&self) -> Vec<String> {
        let table_names: Vec<String> = sqlx::query_scalar(
            "SELECT tablename::text FROM pg_tables
             WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations' ORDER BY 1",
        )
        .fetch_all(&self.state.pool)
        .await
        .unwrap();
        let mut rows = Vec::new();
        for table_name in table_names {
            rows.extend(self.dump_table(&table_name).await);
        }
        rows
    }

    async fn dump_table(&self, name: &str) -> Vec<String> {
        let sql = format!("SELECT '{name} ' || to_jsonb({name})::text FROM {name} ORDER BY 1");
        sqlx::query_scalar(AssertSqlSafe(sql))
            .fetch_all(&self.state.pool)
            .await
            .unwrap()
    }
}

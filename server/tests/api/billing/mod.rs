mod checkout;
mod extension;
mod receipts;
mod reconciliation;

use rakurs_server::billing::reconcile_due_payments;
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient};

/// 12:00 on 10 March in Moscow, far enough ahead that extensions start from it.
const PAID_UNTIL: &str = "2099-03-10T09:00:00Z";
const PAID_UNTIL_PLUS_MONTH: &str = "2099-04-10T09:00:00Z";

/// A station that is paid until `PAID_UNTIL`, and its administrator.
struct BillingFixture {
    app: TestApp,
    administrator: TestClient,
}

impl BillingFixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let administrator = app.create_administrator().await;
        let fixture = Self { app, administrator };
        fixture.set_paid_until(Some(PAID_UNTIL)).await;
        fixture
    }

    async fn set_paid_until(&self, paid_until: Option<&str>) {
        let query = sqlx::query("UPDATE stations SET paid_until = $1::timestamptz");
        query
            .bind(paid_until)
            .execute(&self.app.state.pool)
            .await
            .unwrap();
    }

    async fn fetch_paid_until(&self) -> Value {
        self.administrator.fetch_station().await["paidUntil"].take()
    }

    async fn create_payment(&self, plan: &str) -> Value {
        let body = json!({ "plan": plan });
        self.administrator
            .post("/payments", &body)
            .await
            .expect_success()
    }

    async fn poll_payment(&self, payment: &Value) -> Value {
        self.administrator
            .get(&get_payment_path(payment))
            .await
            .expect_success()
    }

    async fn set_gateway_state(&self, payment: &Value, state: Value) {
        let url = format!("{}/state", payment["payUrl"].as_str().unwrap());
        self.app.anonymous.put(&url, &state).await.expect_success();
    }

    async fn pay_at_gateway(&self, payment: &Value) {
        self.set_gateway_state(payment, json!({ "status": "paid" }))
            .await;
    }

    async fn buy_plan(&self, plan: &str) -> Value {
        let payment = self.create_payment(plan).await;
        self.pay_at_gateway(&payment).await;
        self.poll_payment(&payment).await
    }

    async fn advance_minutes(&self, minute_count: i32) {
        let query = sqlx::query(
            "UPDATE payments SET created_at = created_at - make_interval(mins => $1),
                                 expires_at = expires_at - make_interval(mins => $1),
                                 next_check_at = next_check_at - make_interval(mins => $1)",
        );
        query
            .bind(minute_count)
            .execute(&self.app.state.pool)
            .await
            .unwrap();
    }

    async fn run_reconciliation(&self) {
        reconcile_due_payments(self.app.state.clone())
            .await
            .unwrap();
    }
}

fn get_payment_path(payment: &Value) -> String {
    format!("/payments/{}", payment["id"].as_str().unwrap())
}

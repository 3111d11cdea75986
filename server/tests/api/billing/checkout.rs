use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{BillingFixture, PAID_UNTIL, PAID_UNTIL_PLUS_MONTH, get_payment_path};
use crate::support::{TestApp, TestResponse};

#[tokio::test]
async fn plans_show_the_price_and_the_resulting_date() {
    let fixture = BillingFixture::start().await;

    let plans = fixture.administrator.get("/plans").await.expect_success();

    let expected = json!([
        { "plan": "month", "amountKopecks": 99_000, "paidUntil": PAID_UNTIL_PLUS_MONTH },
        { "plan": "year", "amountKopecks": 990_000, "paidUntil": "2100-03-10T09:00:00Z" },
    ]);
    assert_eq!(plans, expected);
}

#[tokio::test]
async fn payment_charges_the_configured_price() {
    let app = TestApp::start_with_config(|config| config.billing.year_price_kopecks = 123).await;
    let administrator = app.create_administrator().await;

    let response = administrator
        .post("/payments", &json!({ "plan": "year" }))
        .await;

    assert_eq!(response.expect_success()["amountKopecks"], 123);
}

#[tokio::test]
async fn payment_page_pays_the_payment() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    let pay_url = payment["payUrl"].as_str().unwrap();

    let request = fixture.app.anonymous.build_request(Method::POST, pay_url);
    TestResponse::fetch(request.form(&[("status", "paid")]))
        .await
        .expect_success();

    assert_eq!(fixture.poll_payment(&payment).await["status"], "paid");
}

#[tokio::test]
async fn declined_payment_fails_and_extends_nothing() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;

    fixture
        .set_gateway_state(&payment, json!({ "status": "failed" }))
        .await;

    assert_eq!(fixture.poll_payment(&payment).await["status"], "failed");
    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL);
}

#[tokio::test]
async fn payment_expires_after_15_minutes() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;

    fixture.advance_minutes(14).await;
    assert_eq!(fixture.poll_payment(&payment).await["status"], "pending");

    fixture.advance_minutes(1).await;
    assert_eq!(fixture.poll_payment(&payment).await["status"], "expired");
}

#[tokio::test]
async fn repeated_request_returns_the_pending_payment() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;

    assert_eq!(fixture.create_payment("month").await, payment);
}

#[tokio::test]
async fn concurrent_requests_share_one_payment() {
    let fixture = BillingFixture::start().await;

    let mut payments = join_all((0..8).map(|_| fixture.create_payment("month"))).await;

    payments.dedup();
    assert_eq!(payments.len(), 1);
}

#[tokio::test]
async fn expired_payment_is_not_reused() {
    let fixture = BillingFixture::start().await;
    let expired_payment = fixture.create_payment("month").await;
    fixture.advance_minutes(15).await;

    let payment = fixture.create_payment("month").await;

    assert_ne!(payment["id"], expired_payment["id"]);
}

#[tokio::test]
async fn payments_are_listed_newest_first() {
    let fixture = BillingFixture::start().await;
    let first_payment = fixture.create_payment("month").await;
    let second_payment = fixture.create_payment("year").await;

    let response = fixture.administrator.get("/payments").await;

    assert_eq!(
        response.expect_success(),
        json!([second_payment, first_payment])
    );
}

#[tokio::test]
async fn another_station_sees_none_of_the_payments() {
    let fixture = BillingFixture::start().await;
    let path = get_payment_path(&fixture.buy_plan("month").await);

    let outsider = fixture.app.create_administrator().await;

    assert_eq!(outsider.get("/payments").await.expect_success(), json!([]));
    for path in [format!("{path}/receipt"), path] {
        outsider.get(&path).await.assert_problem(404, "notFound");
    }
}

#[tokio::test]
async fn expert_cannot_pay() {
    let fixture = BillingFixture::start().await;
    let expert = fixture.app.create_expert(&fixture.administrator).await;

    let response = expert.post("/payments", &json!({ "plan": "month" })).await;

    response.assert_problem(403, "administratorRequired");
}

#[tokio::test]
async fn unknown_plan_is_refused() {
    let fixture = BillingFixture::start().await;

    let response = fixture
        .administrator
        .post("/payments", &json!({ "plan": "week" }))
        .await;

    response.assert_problem(400, "invalidRequest");
}

#[tokio::test]
async fn order_that_the_gateway_refuses_leaves_no_payment() {
    let app = TestApp::start_with_config(|config| {
        config.billing.payment_gateway_token = "wrong-token".into();
    })
    .await;
    let administrator = app.create_administrator().await;

    let response = administrator
        .post("/payments", &json!({ "plan": "month" }))
        .await;

    response.assert_problem(502, "paymentGatewayUnavailable");
    assert_eq!(administrator.get("/payments").await.body, json!([]));
}

#[tokio::test]
async fn polling_reports_a_gateway_outage() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    let outage = json!({ "status": "pending", "isUnavailable": true });
    fixture.set_gateway_state(&payment, outage).await;

    let response = fixture.administrator.get(&get_payment_path(&payment)).await;

    response.assert_problem(502, "paymentGatewayUnavailable");
}

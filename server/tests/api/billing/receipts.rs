use chrono::{TimeDelta, Utc};
use rakurs_server::billing::sign_receipt_url;
use serde_json::{Value, json};

use super::{BillingFixture, get_payment_path};
use crate::support::TestResponse;

async fn request_receipt(fixture: &BillingFixture, payment: &Value) -> TestResponse {
    let path = format!("{}/receipt", get_payment_path(payment));
    fixture.administrator.get(&path).await
}

async fn fetch_receipt_url(fixture: &BillingFixture, payment: &Value) -> String {
    let link = request_receipt(fixture, payment).await.expect_success();
    link["receiptUrl"].as_str().unwrap().to_owned()
}

async fn open_new_receipt(fixture: &BillingFixture) -> TestResponse {
    let url = fetch_receipt_url(fixture, &fixture.buy_plan("year").await).await;
    fixture.app.anonymous.get(&url).await
}

#[tokio::test]
async fn receipt_url_opens_without_a_session() {
    let fixture = BillingFixture::start().await;

    let response = open_new_receipt(&fixture).await;

    assert_eq!(response.headers["content-type"], "text/html; charset=utf-8");
    let page = String::from_utf8_lossy(&response.bytes);
    for expected in ["ПТО «Северный»", "на 1 год", "9\u{a0}900,00\u{a0}₽"] {
        assert!(page.contains(expected), "{expected} is missing from {page}");
    }
}

#[tokio::test]
async fn receipt_may_run_no_script() {
    let fixture = BillingFixture::start().await;

    let response = open_new_receipt(&fixture).await;

    let policy = response.headers["content-security-policy"]
        .to_str()
        .unwrap();
    assert!(policy.starts_with("default-src 'none'"), "{policy}");
}

#[tokio::test]
async fn markup_in_the_station_name_stays_text() {
    let fixture = BillingFixture::start().await;
    fixture
        .app
        .execute_sql("UPDATE stations SET name = '<b>ПТО</b>'")
        .await;

    let response = open_new_receipt(&fixture).await;

    assert!(String::from_utf8_lossy(&response.bytes).contains("&#60;b&#62;ПТО"));
}

#[tokio::test]
async fn pending_payment_has_no_receipt() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;

    let response = request_receipt(&fixture, &payment).await;

    response.assert_problem(409, "receiptNotReady");
}

#[tokio::test]
async fn delayed_receipt_appears_on_a_later_poll() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    let state = json!({ "status": "paid", "isReceiptDelayed": true });
    fixture.set_gateway_state(&payment, state).await;
    assert_eq!(
        fixture.poll_payment(&payment).await["isReceiptReady"],
        false
    );

    fixture.pay_at_gateway(&payment).await;

    assert_eq!(fixture.poll_payment(&payment).await["isReceiptReady"], true);
}

#[tokio::test]
async fn signature_opens_no_other_receipt() {
    let fixture = BillingFixture::start().await;
    let signed_payment = fixture.buy_plan("month").await;
    let other_payment = fixture.buy_plan("month").await;
    let url = fetch_receipt_url(&fixture, &signed_payment).await.replace(
        signed_payment["id"].as_str().unwrap(),
        other_payment["id"].as_str().unwrap(),
    );

    let response = fixture.app.anonymous.get(&url).await;

    response.assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn expired_receipt_url_is_refused() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.buy_plan("month").await;
    let payment_id = payment["id"].as_str().unwrap().parse().unwrap();
    let expires_at = Utc::now() - TimeDelta::seconds(2);
    let url = sign_receipt_url(&fixture.app.state.config, payment_id, expires_at).unwrap();

    let response = fixture.app.anonymous.get(url.as_str()).await;

    response.assert_problem(401, "unauthenticated");
}

#[tokio::test]
async fn receipt_of_a_deleted_station_is_not_served() {
    let fixture = BillingFixture::start().await;
    let url = fetch_receipt_url(&fixture, &fixture.buy_plan("month").await).await;
    fixture
        .app
        .execute_sql("UPDATE stations SET deleted_at = now()")
        .await;

    let response = fixture.app.anonymous.get(&url).await;

    response.assert_problem(404, "notFound");
}

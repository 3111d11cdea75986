use rakurs_server::events::Event;
use serde_json::json;

use super::{BillingFixture, PAID_UNTIL_PLUS_MONTH};
use crate::support::wait_until;

/// The server's own scheduler may claim a payment first, so one run is not always enough.
async fn reconcile_until_unsettled_count(fixture: &BillingFixture, expected_count: i64) {
    wait_until("the payments are settled", async || {
        fixture.advance_minutes(1).await;
        fixture.run_reconciliation().await;
        let query = sqlx::query_scalar::<_, i64>("SELECT count(next_check_at) FROM payments");
        query.fetch_one(&fixture.app.state.pool).await.unwrap() == expected_count
    })
    .await;
}

#[tokio::test]
async fn payment_extends_the_subscription_without_any_poll() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    fixture.pay_at_gateway(&payment).await;

    reconcile_until_unsettled_count(&fixture, 0).await;

    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL_PLUS_MONTH);
}

#[tokio::test]
async fn payment_that_completes_after_expiry_extends_once() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    fixture.advance_minutes(20).await;
    assert_eq!(fixture.poll_payment(&payment).await["status"], "expired");

    fixture.pay_at_gateway(&payment).await;
    reconcile_until_unsettled_count(&fixture, 0).await;

    assert_eq!(fixture.poll_payment(&payment).await["status"], "paid");
    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL_PLUS_MONTH);
}

#[tokio::test]
async fn payment_that_the_gateway_expired_is_settled() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    fixture
        .set_gateway_state(&payment, json!({ "status": "expired" }))
        .await;

    reconcile_until_unsettled_count(&fixture, 0).await;

    assert_eq!(fixture.poll_payment(&payment).await["status"], "expired");
}

#[tokio::test]
async fn failing_check_does_not_block_another_payment() {
    let fixture = BillingFixture::start().await;
    let unavailable_payment = fixture.create_payment("year").await;
    let outage = json!({ "status": "paid", "isUnavailable": true });
    fixture
        .set_gateway_state(&unavailable_payment, outage)
        .await;
    fixture
        .pay_at_gateway(&fixture.create_payment("month").await)
        .await;

    reconcile_until_unsettled_count(&fixture, 1).await;

    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL_PLUS_MONTH);
}

#[tokio::test]
async fn confirmation_notifies_the_station() {
    let fixture = BillingFixture::start().await;
    let station_id = fixture.administrator.station_id;
    let mut events = fixture.app.state.events.subscribe(station_id);

    fixture.buy_plan("month").await;

    wait_until("an event arrives", async || !events.is_empty()).await;
    assert_eq!(events.recv().await, Ok(Event::AccountChanged));
}

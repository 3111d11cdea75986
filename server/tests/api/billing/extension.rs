use chrono::{DateTime, Utc};
use futures_util::future::join_all;

use super::{BillingFixture, PAID_UNTIL_PLUS_MONTH};

#[tokio::test]
async fn month_extends_an_active_period_from_its_end() {
    let fixture = BillingFixture::start().await;

    fixture.buy_plan("month").await;

    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL_PLUS_MONTH);
}

#[tokio::test]
async fn month_starts_now_without_an_active_period() {
    let fixture = BillingFixture::start().await;
    for previous_paid_until in [None, Some("2020-01-01T00:00:00Z")] {
        fixture.set_paid_until(previous_paid_until).await;
        let start = Utc::now();

        fixture.buy_plan("month").await;

        let paid_until: DateTime<Utc> =
            serde_json::from_value(fixture.fetch_paid_until().await).unwrap();
        assert!(
            (28..=31).contains(&(paid_until - start).num_days()),
            "{paid_until}"
        );
    }
}

#[tokio::test]
async fn month_after_31_january_ends_on_the_last_day_of_february() {
    let fixture = BillingFixture::start().await;
    fixture.set_paid_until(Some("2099-01-31T09:00:00Z")).await;

    fixture.buy_plan("month").await;

    assert_eq!(fixture.fetch_paid_until().await, "2099-02-28T09:00:00Z");
}

#[tokio::test]
async fn year_after_29_february_ends_on_28_february() {
    let fixture = BillingFixture::start().await;
    fixture.set_paid_until(Some("2096-02-29T09:00:00Z")).await;

    fixture.buy_plan("year").await;

    assert_eq!(fixture.fetch_paid_until().await, "2097-02-28T09:00:00Z");
}

#[tokio::test]
async fn month_follows_the_calendar_of_the_station() {
    let fixture = BillingFixture::start().await;
    // In Moscow, this is 1 March, and the expected time is 1 April.
    fixture.set_paid_until(Some("2099-02-28T22:00:00Z")).await;

    fixture.buy_plan("month").await;

    assert_eq!(fixture.fetch_paid_until().await, "2099-03-31T22:00:00Z");
}

#[tokio::test]
async fn repeated_confirmations_extend_once() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    // Without its receipt, the payment is fetched from the gateway on every poll.
    let state = serde_json::json!({ "status": "paid", "isReceiptDelayed": true });
    fixture.set_gateway_state(&payment, state).await;

    fixture.poll_payment(&payment).await;
    fixture.poll_payment(&payment).await;
    fixture.run_reconciliation().await;

    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL_PLUS_MONTH);
}

#[tokio::test]
async fn concurrent_confirmations_extend_once() {
    let fixture = BillingFixture::start().await;
    let payment = fixture.create_payment("month").await;
    fixture.pay_at_gateway(&payment).await;

    let polls = join_all((0..8).map(|_| fixture.poll_payment(&payment)));
    tokio::join!(polls, fixture.run_reconciliation());

    assert_eq!(fixture.fetch_paid_until().await, PAID_UNTIL_PLUS_MONTH);
}

#[tokio::test]
async fn two_payments_confirmed_concurrently_both_extend() {
    let fixture = BillingFixture::start().await;
    let payments = join_all(["month", "year"].map(|plan| fixture.create_payment(plan))).await;
    join_all(
        payments
            .iter()
            .map(|payment| fixture.pay_at_gateway(payment)),
    )
    .await;

    join_all(payments.iter().map(|payment| fixture.poll_payment(payment))).await;

    assert_eq!(fixture.fetch_paid_until().await, "2100-04-10T09:00:00Z");
}

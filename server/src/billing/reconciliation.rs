//! Copies the gateway's outcome of each payment to the database.

use futures_util::{StreamExt, stream};
use sqlx::PgPool;

use super::gateway;
use super::payment::{Payment, PaymentStatus, load_payment};
use crate::events::{Event, publish_event};
use crate::http::ApiResult;
use crate::state::AppState;

const MAX_CONCURRENT_REQUEST_COUNT: usize = 8;

/// Checks the payments that the gateway has not settled, expired ones included. The delay until a
/// payment's next check is a tenth of its age.
pub async fn reconcile_due_payments(state: AppState) -> anyhow::Result<()> {
    let due_payments = sqlx::query!(
        "UPDATE payments SET next_check_at = now() + (now() - created_at) / 10
         WHERE payment_id IN (
             SELECT payment_id FROM payments WHERE next_check_at <= now() FOR UPDATE SKIP LOCKED
         )
         RETURNING station_id, payment_id"
    )
    .fetch_all(&state.pool)
    .await?;
    let state = &state;
    stream::iter(due_payments)
        .for_each_concurrent(MAX_CONCURRENT_REQUEST_COUNT, |row| async move {
            let result = async {
                let payment = load_payment(&state.pool, row.station_id, row.payment_id).await?;
                reconcile_payment(state, &payment).await
            };
            if let Err(error) = result.await {
                tracing::warn!(payment_id = %row.payment_id, %error, "cannot reconcile payment");
            }
        })
        .await;
    Ok(())
}

/// Safe to repeat and to run concurrently.
pub async fn reconcile_payment(state: &AppState, payment: &Payment) -> ApiResult<()> {
    let outcome = gateway::fetch_payment(state, &payment.sbp_payment_id).await?;
    match outcome.status {
        PaymentStatus::Pending => {}
        PaymentStatus::Paid => {
            confirm_payment(&state.pool, payment).await?;
            if outcome.is_receipt_ready {
                record_receipt(&state.pool, payment).await?;
            }
        }
        status => close_unpaid_payment(&state.pool, payment, status).await?,
    }
    Ok(())
}

/// Marks the payment paid and extends the subscription, unless an earlier call has.
async fn confirm_payment(pool: &PgPool, payment: &Payment) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    // The lock makes each of a station's confirmations start from the latest `paid_until`.
    let station = sqlx::query!(
        "SELECT paid_until, time_zone FROM stations WHERE station_id = $1 FOR NO KEY UPDATE",
        payment.station_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let status_update = sqlx::query!(
        "UPDATE payments SET status = 'paid', paid_at = now()
         WHERE payment_id = $1 AND status <> 'paid'",
        payment.id,
    )
    .execute(&mut *transaction)
    .await?;
    if status_update.rows_affected() == 1 {
        let plan = payment.plan;
        sqlx::query!(
            "UPDATE stations SET paid_until = $2 WHERE station_id = $1",
            payment.station_id,
            plan.extend_paid_until(station.paid_until, &station.time_zone)?,
        )
        .execute(&mut *transaction)
        .await?;
        publish_event(&mut *transaction, payment.station_id, Event::AccountChanged).await?;
    }
    Ok(transaction.commit().await?)
}

async fn record_receipt(pool: &PgPool, payment: &Payment) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET is_receipt_ready = true, next_check_at = NULL WHERE payment_id = $1",
        payment.id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn close_unpaid_payment(
    pool: &PgPool,
    payment: &Payment,
    status: PaymentStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET status = $2, next_check_at = NULL
         WHERE payment_id = $1 AND status <> 'paid'",
        payment.id,
        status as PaymentStatus,
    )
    .execute(pool)
    .await?;
    Ok(())
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::plans::Plan;
use crate::http::{ApiResult, Problem};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_status", rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Paid,
    Failed,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    pub station_id: Uuid,
    pub plan: Plan,
    pub amount_kopecks: i32,
    /// An expired payment still becomes paid if the bank confirms it late.
    pub status: PaymentStatus,
    pub sbp_payment_id: String,
    /// The bank's payment page.
    pub pay_url: String,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub paid_at: Option<DateTime<Utc>>,
    /// The gateway may issue the receipt some time after the payment.
    pub is_receipt_ready: bool,
}

/// Loads the station's payments, newest first; with `payment_id`, only that one.
pub async fn load_payments(
    pool: &PgPool,
    station_id: Uuid,
    payment_id: Option<Uuid>,
) -> sqlx::Result<Vec<Payment>> {
    expire_overdue_payments(pool, station_id).await?;
    sqlx::query_as!(
        Payment,
        r#"SELECT payment_id AS id, station_id, plan AS "plan: Plan", amount_kopecks,
                  status AS "status: PaymentStatus", sbp_payment_id, pay_url, created_at,
                  expires_at, paid_at, is_receipt_ready
           FROM payments
           WHERE station_id = $1 AND ($2::uuid IS NULL OR payment_id = $2)
           ORDER BY created_at DESC"#,
        station_id,
        payment_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn load_payment(pool: &PgPool, station_id: Uuid, payment_id: Uuid) -> ApiResult<Payment> {
    let mut payments = load_payments(pool, station_id, Some(payment_id)).await?;
    payments.pop().ok_or_else(|| Problem::not_found("payment"))
}

async fn expire_overdue_payments(pool: &PgPool, station_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET status = 'expired'
         WHERE station_id = $1 AND status = 'pending' AND expires_at <= now()",
        station_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

use axum::extract::State;
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::gateway::{self, GatewayOrder};
use super::payment::{Payment, PaymentStatus, load_payment, load_payments};
use super::plans::Plan;
use super::reconciliation::reconcile_payment;
use crate::auth::{Administrator, Member};
use crate::http::{ApiResult, Json, Path};
use crate::state::AppState;
use crate::stations::load_station;

const PAYMENT_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, ToSchema)]
pub(super) struct NewPayment {
    plan: Plan,
}

/// Starts a payment. While one is pending for the same plan, returns that one instead.
#[utoipa::path(post, path = "/payments", request_body = NewPayment, responses((status = OK, body = Payment)))]
pub(super) async fn create_payment(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Json(NewPayment { plan }): Json<NewPayment>,
) -> ApiResult<Json<Payment>> {
    let pending_payment = load_payments(&state.pool, administrator.station_id, None)
        .await?
        .into_iter()
        .find(|payment| payment.plan == plan && payment.status == PaymentStatus::Pending);
    match pending_payment {
        Some(payment) => Ok(Json(payment)),
        None => Ok(Json(register_payment(&state, administrator, plan).await?)),
    }
}

async fn register_payment(
    state: &AppState,
    administrator: Member,
    plan: Plan,
) -> ApiResult<Payment> {
    let station = load_station(&state.pool, administrator.station_id, administrator.role).await?;
    let order = GatewayOrder {
        order_id: Uuid::new_v4(),
        amount_kopecks: plan.get_price_kopecks(&state.config.billing),
        description: plan.get_description().to_owned(),
        payer_name: station.name,
        payer_email: station.administrator_email,
        expires_at: Utc::now() + PAYMENT_LIFETIME,
    };
    let gateway_payment = gateway::create_payment(state, &order).await?;
    // After a conflict with a concurrent request, the no-op update returns that request's row.
    // This order's `pay_url` is then never returned, so the order expires unpaid.
    let payment_id = sqlx::query_scalar!(
        "INSERT INTO payments
             (payment_id, station_id, plan, amount_kopecks, sbp_payment_id, pay_url, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (station_id, plan) WHERE status = 'pending' DO UPDATE SET plan = excluded.plan
         RETURNING payment_id",
        order.order_id,
        station.id,
        plan as Plan,
        order.amount_kopecks,
        gateway_payment.id,
        gateway_payment.pay_url.as_str(),
        order.expires_at,
    )
    .fetch_one(&state.pool)
    .await?;
    load_payment(&state.pool, station.id, payment_id).await
}

/// Lists the station's payments, newest first.
#[utoipa::path(get, path = "/payments", responses((status = OK, body = Vec<Payment>)))]
pub(super) async fn list_payments(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
) -> ApiResult<Json<Vec<Payment>>> {
    let payments = load_payments(&state.pool, administrator.station_id, None).await?;
    Ok(Json(payments))
}

/// Returns the payment, after asking the gateway if it is pending or awaits its receipt.
#[utoipa::path(
    get,
    path = "/payments/{id}",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Payment))
)]
pub(super) async fn get_payment(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    let payment = load_payment(&state.pool, administrator.station_id, id).await?;
    let awaits_receipt = payment.status == PaymentStatus::Paid && !payment.is_receipt_ready;
    if payment.status != PaymentStatus::Pending && !awaits_receipt {
        return Ok(Json(payment));
    }
    reconcile_payment(&state, &payment).await?;
    Ok(Json(
        load_payment(&state.pool, administrator.station_id, id).await?,
    ))
}

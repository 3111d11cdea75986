use std::sync::Arc;

use axum::Json;
use axum::extract::{Path, Request, State};
use axum::http::StatusCode;
use axum::http::header::AUTHORIZATION;
use chrono::Utc;
use rakurs_server::billing::{GatewayOrder, GatewayPayment, PaymentStatus};
use serde::Deserialize;
use uuid::Uuid;

use super::{FakeGateway, FakePayment, Faults, GATEWAY_TOKEN};

#[derive(Deserialize)]
pub(super) struct PaymentState {
    status: PaymentStatus,
    #[serde(flatten)]
    faults: Faults,
}

pub(super) async fn require_token(request: Request) -> Result<Request, StatusCode> {
    match request.headers().get(AUTHORIZATION) {
        Some(value) if *value == format!("Bearer {GATEWAY_TOKEN}") => Ok(request),
        _ => Err(StatusCode::UNAUTHORIZED),
    }
}

pub(super) async fn create_payment(
    gateway: State<Arc<FakeGateway>>,
    Json(order): Json<GatewayOrder>,
) -> Result<Json<GatewayPayment>, StatusCode> {
    let id = format!("{:X}", Uuid::new_v4().simple());
    let payment = FakePayment {
        order,
        status: PaymentStatus::Pending,
        updated_at: Utc::now(),
        faults: Faults::default(),
    };
    gateway.save_payment(&id, payment);
    get_payment(gateway, Path(id)).await
}

pub(super) async fn get_payment(
    State(gateway): State<Arc<FakeGateway>>,
    Path(id): Path<String>,
) -> Result<Json<GatewayPayment>, StatusCode> {
    let payment = gateway.get_payment(&id)?;
    if payment.faults.is_unavailable {
        return Err(StatusCode::SERVICE_UNAVAILABLE);
    }
    Ok(Json(GatewayPayment {
        pay_url: gateway.fakes_url.join(&format!("sbp/pay/{id}")).unwrap(),
        status: payment.get_status(),
        is_receipt_ready: payment.is_receipt_ready(),
        id,
    }))
}

/// The control API for tests: `PUT {payUrl}/state` sets any status, and replaces the faults.
pub(super) async fn set_payment_state(
    State(gateway): State<Arc<FakeGateway>>,
    Path(id): Path<String>,
    Json(state): Json<PaymentState>,
) -> Result<StatusCode, StatusCode> {
    let mut payment = gateway.get_payment(&id)?;
    payment.set_status(state.status);
    payment.faults = state.faults;
    gateway.save_payment(&id, payment);
    Ok(StatusCode::NO_CONTENT)
}

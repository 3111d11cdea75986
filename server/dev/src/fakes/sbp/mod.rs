//! A payment gateway that implements docs/payment-gateway.md and moves no money.

mod api;
mod pages;

use std::collections::BTreeMap;
use std::path::{Path, PathBuf};
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::http::StatusCode;
use axum::routing::{get, post, put};
use chrono::{DateTime, Utc};
use rakurs_server::billing::{GatewayOrder, PaymentStatus};
use serde::{Deserialize, Serialize};
use url::Url;

pub const GATEWAY_TOKEN: &str = "development-gateway-token";

#[derive(Clone, Serialize, Deserialize)]
struct FakePayment {
    order: GatewayOrder,
    status: PaymentStatus,
    updated_at: DateTime<Utc>,
    faults: Faults,
}

#[derive(Clone, Default, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct Faults {
    /// The payment has no receipt, even once paid.
    is_receipt_delayed: bool,
    /// The gateway's API answers 503 for the payment.
    is_unavailable: bool,
}

impl FakePayment {
    fn get_status(&self) -> PaymentStatus {
        match self.status {
            PaymentStatus::Pending if self.order.expires_at <= Utc::now() => PaymentStatus::Expired,
            status => status,
        }
    }

    fn set_status(&mut self, status: PaymentStatus) {
        self.status = status;
        self.updated_at = Utc::now();
    }

    fn is_receipt_ready(&self) -> bool {
        self.status == PaymentStatus::Paid && !self.faults.is_receipt_delayed
    }
}

struct FakeGateway {
    fakes_url: Url,
    state_path: Option<PathBuf>,
    payments: Mutex<BTreeMap<String, FakePayment>>,
}

impl FakeGateway {
    fn get_payment(&self, id: &str) -> Result<FakePayment, StatusCode> {
        let payments = self.payments.lock().unwrap();
        payments.get(id).cloned().ok_or(StatusCode::NOT_FOUND)
    }

    fn save_payment(&self, id: &str, payment: FakePayment) {
        let mut payments = self.payments.lock().unwrap();
        payments.insert(id.to_owned(), payment);
        if let Some(state_path) = &self.state_path {
            std::fs::write(state_path, serde_json::to_vec(&*payments).unwrap()).unwrap();
        }
    }
}

/// With a `state_directory`, payments and receipts survive a restart.
pub fn build_router(fakes_url: &Url, state_directory: Option<&Path>) -> anyhow::Result<Router> {
    let state_path = state_directory.map(|directory| directory.join("sbp.json"));
    let payments = match &state_path {
        Some(path) if path.exists() => serde_json::from_slice(&std::fs::read(path)?)?,
        _ => Mutex::default(),
    };
    let gateway = FakeGateway {
        fakes_url: fakes_url.clone(),
        state_path,
        payments,
    };
    Ok(Router::new()
        .route("/sbp/api/payments", post(api::create_payment))
        .route("/sbp/api/payments/{id}", get(api::get_payment))
        .route("/sbp/api/payments/{id}/receipt", get(pages::show_receipt))
        .route_layer(axum::middleware::map_request(api::require_token))
        .route(
            "/sbp/pay/{id}",
            get(pages::show_payment).post(pages::submit_payment),
        )
        .route("/sbp/pay/{id}/state", put(api::set_payment_state))
        .with_state(Arc::new(gateway)))
}

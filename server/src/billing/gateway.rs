//! The client of the contract in docs/payment-gateway.md.

use std::time::Duration;

use axum::http::header::CONTENT_TYPE;
use axum::http::{HeaderValue, Method};
use bytes::Bytes;
use chrono::{DateTime, Utc};
use reqwest::RequestBuilder;
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use url::Url;
use uuid::Uuid;

use super::PaymentStatus;
use crate::http::{ErrorCode, Problem};
use crate::state::AppState;
use crate::urls::build_url;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct GatewayOrder {
    pub order_id: Uuid,
    pub amount_kopecks: i32,
    pub description: String,
    pub payer_name: String,
    pub payer_email: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct GatewayPayment {
    pub id: String,
    pub pay_url: Url,
    pub status: PaymentStatus,
    pub is_receipt_ready: bool,
}

pub struct ReceiptDocument {
    pub content_type: Option<HeaderValue>,
    pub bytes: Bytes,
}

#[derive(Debug, thiserror::Error)]
#[error("the request to PAYMENT_GATEWAY_URL failed")]
pub struct GatewayError(#[from] reqwest::Error);

impl From<GatewayError> for Problem {
    fn from(error: GatewayError) -> Self {
        let detail = error.to_string();
        tracing::warn!("{:#}", anyhow::Error::from(error));
        Self::new(ErrorCode::PaymentGatewayUnavailable, detail)
    }
}

pub async fn create_payment(
    state: &AppState,
    order: &GatewayOrder,
) -> Result<GatewayPayment, GatewayError> {
    let request = build_request(state, Method::POST, &["payments"]).json(order);
    Ok(request.send().await?.error_for_status()?.json().await?)
}

pub async fn fetch_payment(
    state: &AppState,
    sbp_payment_id: &str,
) -> Result<GatewayPayment, GatewayError> {
    let request = build_request(state, Method::GET, &["payments", sbp_payment_id]);
    Ok(request.send().await?.error_for_status()?.json().await?)
}

pub async fn fetch_receipt(
    state: &AppState,
    sbp_payment_id: &str,
) -> Result<ReceiptDocument, GatewayError> {
    let request = build_request(state, Method::GET, &["payments", sbp_payment_id, "receipt"]);
    let response = request.send().await?.error_for_status()?;
    Ok(ReceiptDocument {
        content_type: response.headers().get(CONTENT_TYPE).cloned(),
        bytes: response.bytes().await?,
    })
}

fn build_request(state: &AppState, method: Method, path_segments: &[&str]) -> RequestBuilder {
    let config = &state.config.billing;
    let url = build_url(&config.payment_gateway_url, path_segments, &[]);
    state
        .http_client
        .request(method, url)
        .bearer_auth(config.payment_gateway_token.expose_secret())
        .timeout(REQUEST_TIMEOUT)
}

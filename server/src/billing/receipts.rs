//! A browser cannot send the session token, so a receipt has a short-lived signed URL.

use axum::extract::State;
use axum::http::header::{
    CONTENT_SECURITY_POLICY, CONTENT_TYPE, REFERRER_POLICY, X_CONTENT_TYPE_OPTIONS,
};
use axum::response::IntoResponse;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::gateway;
use super::payment::load_payment;
use crate::auth::Administrator;
use crate::config::Config;
use crate::http::{ApiResult, ErrorCode, Json, Path, Problem, Query};
use crate::state::AppState;

const KEY_PURPOSE: &str = "receipt-url";
const URL_LIFETIME: TimeDelta = TimeDelta::minutes(10);
/// The gateway's document is served from our origin, so it may neither run scripts nor load files.
const DOCUMENT_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'none'";

#[derive(Clone, Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    exp: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct ReceiptLink {
    /// Opens without a session token, for 10 minutes.
    receipt_url: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct ReceiptQuery {
    signature: String,
}

/// Returns the URL of a paid payment's receipt.
#[utoipa::path(
    get,
    path = "/payments/{id}/receipt",
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ReceiptLink))
)]
pub(super) async fn get_receipt_url(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ReceiptLink>> {
    let payment = load_payment(&state.pool, administrator.station_id, id).await?;
    if !payment.is_receipt_ready {
        let detail = format!("payment {id} has no receipt yet");
        return Err(Problem::new(ErrorCode::ReceiptNotReady, detail));
    }
    let receipt_url = sign_receipt_url(&state.config, id, Utc::now() + URL_LIFETIME)?.into();
    Ok(Json(ReceiptLink { receipt_url }))
}

/// Serves the receipt that a signed URL names.
#[utoipa::path(
    get,
    path = "/receipts/{id}",
    params(("id" = Uuid, Path), ReceiptQuery),
    responses((status = OK, content(("text/html"), ("application/pdf"))))
)]
pub(super) async fn download_receipt(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
    Query(query): Query<ReceiptQuery>,
) -> ApiResult<impl IntoResponse> {
    verify_signature(&state.config, id, &query.signature).map_err(|_| {
        Problem::new(
            ErrorCode::Unauthenticated,
            "signature is invalid or expired",
        )
    })?;
    let sbp_payment_id = sqlx::query_scalar!(
        "SELECT sbp_payment_id FROM payments JOIN stations USING (station_id)
         WHERE payment_id = $1 AND deleted_at IS NULL",
        id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Problem::not_found("receipt"))?;
    let document = gateway::fetch_receipt(&state, &sbp_payment_id).await?;
    let headers = [
        (CONTENT_SECURITY_POLICY, DOCUMENT_POLICY),
        (REFERRER_POLICY, "no-referrer"),
        (X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    let content_type = document.content_type.map(|value| [(CONTENT_TYPE, value)]);
    Ok((headers, content_type, document.bytes))
}

pub fn sign_receipt_url(
    config: &Config,
    payment_id: Uuid,
    expires_at: DateTime<Utc>,
) -> anyhow::Result<Url> {
    let claims = Claims {
        sub: payment_id,
        exp: expires_at.timestamp(),
    };
    let key = EncodingKey::from_secret(&config.derive_key(KEY_PURPOSE))?;
    let signature = jsonwebtoken::encode(&Header::default(), &claims, &key)?;
    let mut url = config.public_url.join(&format!("receipts/{payment_id}"))?;
    url.query_pairs_mut().append_pair("signature", &signature);
    Ok(url)
}

fn verify_signature(
    config: &Config,
    payment_id: Uuid,
    signature: &str,
) -> jsonwebtoken::errors::Result<()> {
    let key = DecodingKey::from_secret(&config.derive_key(KEY_PURPOSE))?;
    let validation = Validation {
        leeway: 0,
        sub: Some(payment_id.to_string()),
        ..Validation::default()
    };
    jsonwebtoken::decode::<Claims>(signature, &key, &validation)?;
    Ok(())
}

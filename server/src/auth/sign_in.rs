use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::email_address::EmailAddress;
use super::sessions::create_session;
use super::sign_in_code::{consume_code, issue_code};
use super::sign_in_mail::{Language, build_sign_in_mail};
use crate::accounts::{Account, load_account};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::rate_limit::{ClientNetwork, RateCounter, RateLimit};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub(super) struct SignInCodeRequest {
    email: String,
    /// The language of the mail; Russian when absent.
    #[serde(default)]
    language: Language,
}

#[derive(Deserialize, ToSchema)]
pub(super) struct SignInRequest {
    email: String,
    /// Characters other than digits are ignored.
    code: String,
}

#[derive(Serialize, ToSchema)]
pub(super) struct SignInResponse {
    token: String,
    account: Account,
}

/// Mails a one-time code. The reply is the same whether or not the address is registered.
#[utoipa::path(post, path = "/auth/code", request_body = SignInCodeRequest, responses((status = NO_CONTENT)))]
pub(super) async fn send_sign_in_code(
    State(state): State<AppState>,
    ClientNetwork(network): ClientNetwork,
    Json(request): Json<SignInCodeRequest>,
) -> ApiResult<StatusCode> {
    let email = EmailAddress::parse(&request.email)?;
    let ip_counter = RateCounter::new(&state.config, RateLimit::SignInCodesPerIp, network);
    let email_counter = RateCounter::new(
        &state.config,
        RateLimit::SignInCodesPerEmail,
        email.as_str(),
    );
    ip_counter.increment(&state.pool).await?;
    email_counter.increment(&state.pool).await?;

    let code = issue_code(&state, &email).await?;
    let mail = build_sign_in_mail(&email, &code, request.language);
    if let Err(error) = state.mailer.send_mail(mail).await {
        tracing::error!("cannot send a sign-in code: {error:#}");
        // Retries during an SMTP outage must not lock the address out once the outage ends.
        email_counter.decrement(&state.pool).await?;
        return Err(Problem::new(
            ErrorCode::MailUnavailable,
            "the SMTP server did not accept the mail",
        ));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a one-time code for a session token, and registers the address if it is new.
#[utoipa::path(post, path = "/auth/verify", request_body = SignInRequest, responses((status = OK, body = SignInResponse)))]
pub(super) async fn verify_sign_in_code(
    State(state): State<AppState>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = EmailAddress::parse(&request.email)?;
    let code: String = request.code.chars().filter(char::is_ascii_digit).collect();
    consume_code(&state, &email, &code).await?;
    // `DO NOTHING` would return no row for a registered address.
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET created_at = users.created_at RETURNING user_id",
        email.as_str(),
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(SignInResponse {
        token: create_session(&state, user_id).await?,
        account: load_account(&state.pool, user_id).await?,
    }))
}

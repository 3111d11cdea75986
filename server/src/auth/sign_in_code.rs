//! One-time codes. An address has at most one, and a new code replaces it.

use chrono::{TimeDelta, Utc};

use super::email_address::EmailAddress;
use crate::config::compute_hmac;
use crate::http::{ApiResult, ErrorCode, Problem};
use crate::rate_limit::{RateCounter, RateLimit};
use crate::state::AppState;

pub(super) const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_FAILURE_COUNT: i32 = 5;
const KEY_PURPOSE: &str = "sign-in-code";

/// Stores a new six-digit code for `email`, and returns it.
pub(super) async fn issue_code(state: &AppState, email: &EmailAddress) -> sqlx::Result<String> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, failure_count = 0",
        &hash_email(state, email),
        &hash_code(state, email, &code),
        Utc::now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(code)
}

/// Deletes the code of `email` if it equals `code`, and counts a failure otherwise.
pub(super) async fn consume_code(
    state: &AppState,
    email: &EmailAddress,
    code: &str,
) -> ApiResult<()> {
    let email_hash = hash_email(state, email);
    let mut transaction = state.pool.begin().await?;
    // The row lock serializes concurrent attempts, so each one is counted.
    let stored = sqlx::query!(
        "SELECT code_hash, failure_count FROM sign_in_codes
         WHERE email_hash = $1 AND expires_at > now() FOR UPDATE",
        &email_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| Problem::new(ErrorCode::ExpiredSignInCode, "email has no current code"))?;
    check_failure_count(stored.failure_count)?;
    let failure_counter = RateCounter::new(
        &state.config,
        RateLimit::SignInFailuresPerEmail,
        email.as_str(),
    );
    failure_counter.increment(&mut *transaction).await?;

    if stored.code_hash != hash_code(state, email, code) {
        sqlx::query!(
            "UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email_hash = $1",
            &email_hash,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
        check_failure_count(stored.failure_count + 1)?;
        return Err(Problem::new(
            ErrorCode::WrongSignInCode,
            "code does not match",
        ));
    }

    failure_counter.decrement(&mut *transaction).await?;
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email_hash = $1",
        &email_hash
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

fn check_failure_count(failure_count: i32) -> ApiResult<()> {
    if failure_count < MAX_FAILURE_COUNT {
        return Ok(());
    }
    Err(Problem::new(
        ErrorCode::TooManyCodeAttempts,
        format!("the code is invalid after {MAX_FAILURE_COUNT} failed attempts"),
    ))
}

fn hash_email(state: &AppState, email: &EmailAddress) -> [u8; 32] {
    compute_hmac(&state.config.derive_key(KEY_PURPOSE), email.as_str())
}

fn hash_code(state: &AppState, email: &EmailAddress, code: &str) -> [u8; 32] {
    let message = format!("{} {code}", email.as_str());
    compute_hmac(&state.config.derive_key(KEY_PURPOSE), &message)
}

pub async fn purge_expired_codes(state: AppState) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= now()")
        .execute(&state.pool)
        .await?;
    Ok(())
}

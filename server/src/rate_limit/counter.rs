use std::fmt::Display;

use chrono::TimeDelta;
use sqlx::PgExecutor;

use crate::config::{Config, compute_hmac};
use crate::http::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

const KEY_PURPOSE: &str = "rate-limit";
const HOUR: TimeDelta = TimeDelta::hours(1);
const DAY: TimeDelta = TimeDelta::days(1);

#[derive(Clone, Copy, Debug)]
pub enum RateLimit {
    SignInCodesPerEmail,
    SignInCodesPerIp,
    SignInFailuresPerEmail,
    InviteFailuresPerUser,
    InviteFailuresPerIp,
}

/// Counts one subject's requests in a fixed window that starts at the first of them.
///
/// A limit on failures increments before the attempt and decrements after a success. Counting
/// afterwards would let concurrent attempts pass the limit together.
pub struct RateCounter {
    limit: RateLimit,
    key: [u8; 32],
    max_count: u32,
    window: TimeDelta,
}

impl RateCounter {
    pub fn new(config: &Config, limit: RateLimit, subject: impl Display) -> Self {
        let limits = &config.rate_limits;
        let (max_count, window) = match limit {
            RateLimit::SignInCodesPerEmail => (limits.sign_in_code_limit_per_email, HOUR),
            RateLimit::SignInCodesPerIp => (limits.sign_in_code_limit_per_ip, HOUR),
            RateLimit::SignInFailuresPerEmail => (limits.sign_in_failure_limit_per_email, DAY),
            RateLimit::InviteFailuresPerUser => (limits.invite_failure_limit_per_user, HOUR),
            RateLimit::InviteFailuresPerIp => (limits.invite_failure_limit_per_ip, HOUR),
        };
        let key = compute_hmac(
            &config.derive_key(KEY_PURPOSE),
            &format!("{limit:?}:{subject}"),
        );
        Self {
            limit,
            key,
            max_count,
            window,
        }
    }

    /// Counts one request, and fails with status 429 if it exceeds the limit.
    pub async fn increment(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limit_counters AS stored (counter_key, request_count, expires_at)
               VALUES ($1, 1, now() + make_interval(secs => $2))
               ON CONFLICT (counter_key) DO UPDATE SET
                   request_count = CASE WHEN stored.expires_at > now()
                                        THEN stored.request_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN stored.expires_at > now()
                                     THEN stored.expires_at ELSE excluded.expires_at END
               RETURNING request_count,
                   ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!""#,
            &self.key,
            self.window.as_seconds_f64(),
        )
        .fetch_one(executor)
        .await?;
        if counter.request_count <= self.max_count.into() {
            return Ok(());
        }
        let detail = format!("{:?} exceeds the limit of {}", self.limit, self.max_count);
        Err(Problem::new(ErrorCode::TooManyRequests, detail)
            .with_retry_after(counter.remaining_seconds))
    }

    pub async fn decrement(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limit_counters SET request_count = request_count - 1
             WHERE counter_key = $1 AND request_count > 0",
            &self.key,
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}

pub async fn purge_expired_counters(state: AppState) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_counters WHERE expires_at <= now()")
        .execute(&state.pool)
        .await?;
    Ok(())
}

use std::time::Duration;

use tokio::time::{Instant, sleep_until};

use super::CloudConfig;

const INITIAL_DELAY: Duration = Duration::from_millis(100);
const MAX_DELAY: Duration = Duration::from_secs(2);
const DELAY_MULTIPLIER: f64 = 1.5;

/// Exponential delays with jitter, which end after `drive_retry_period_seconds`.
pub struct Backoff {
    delay: Duration,
    retry_period: Duration,
    /// Set by the first wait, so a slow first request does not consume the period.
    deadline: Option<Instant>,
}

impl Backoff {
    pub fn new(config: &CloudConfig) -> Self {
        Self {
            delay: INITIAL_DELAY,
            retry_period: config.get_retry_period(),
            deadline: None,
        }
    }

    /// Returns false, without waiting, when the retry would start after the retry period.
    pub async fn wait_for_retry(&mut self) -> bool {
        self.wait_for_retry_after(Instant::now()).await
    }

    pub async fn wait_for_retry_after(&mut self, earliest_retry_at: Instant) -> bool {
        let now = Instant::now();
        let retry_at =
            earliest_retry_at.max(now + self.delay.mul_f64(rand::random_range(0.75..1.25)));
        if retry_at > *self.deadline.get_or_insert(now + self.retry_period) {
            return false;
        }
        self.delay = self.delay.mul_f64(DELAY_MULTIPLIER).min(MAX_DELAY);
        sleep_until(retry_at).await;
        true
    }
}

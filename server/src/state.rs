use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::events::EventBus;
use crate::mail::Mailer;

pub type AppState = Arc<Dependencies>;

/// What handlers and background jobs share.
pub struct Dependencies {
    pub config: Config,
    pub pool: PgPool,
    pub mailer: Arc<dyn Mailer>,
    pub http_client: reqwest::Client,
    pub events: EventBus,
    pub shutdown: CancellationToken,
    /// Shutdown waits for these.
    pub tasks: TaskTracker,
}

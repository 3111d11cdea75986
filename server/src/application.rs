use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::config::Config;
use crate::events::{self, EventBus};
use crate::mail::Mailer;
use crate::state::{AppState, Dependencies};
use crate::{database, delivery, http, scheduler};

/// Uploads resume and delivery leases expire, so work that exceeds this timeout is safe to cancel.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// A running server: the HTTP API and its background tasks.
pub struct Application {
    pub state: AppState,
}

impl Application {
    pub async fn start(
        config: Config,
        mailer: Arc<dyn Mailer>,
        listener: TcpListener,
    ) -> anyhow::Result<Self> {
        let state = Arc::new(Dependencies {
            pool: database::open_database(&config).await?,
            mailer,
            http_client: reqwest::Client::builder().build()?,
            events: EventBus::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
        });
        let tasks = &state.tasks;
        let notification_listener = events::connect_listener(&state.pool).await?;
        tasks.spawn(events::forward_notifications(
            state.clone(),
            notification_listener,
        ));
        tasks.spawn(scheduler::start_scheduler(state.clone()).await?);
        tasks.spawn(delivery::run_worker(state.clone()));
        tasks.spawn(serve_api(state.clone(), listener));
        tasks.close();
        Ok(Self { state })
    }

    /// Stops accepting work, and waits for requests and deliveries in progress.
    pub async fn shut_down(&self) {
        self.state.shutdown.cancel();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, self.state.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!("tasks still running {SHUTDOWN_TIMEOUT:?} after shutdown began");
        }
    }
}

async fn serve_api(state: AppState, listener: TcpListener) -> std::io::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let shutdown_signal = state.shutdown.clone().cancelled_owned();
    let service = http::build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_signal)
        .await
}

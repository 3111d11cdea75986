use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard};
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::postgres::PgListener;
use sqlx::{PgExecutor, PgPool};
use tokio::sync::{Notify, broadcast};
use uuid::Uuid;

use crate::state::AppState;

const CHANNEL_NAME: &str = "station_events";
const STATION_CHANNEL_CAPACITY: usize = 16;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum Event {
    /// An accepted inspection changed. A delivery job may have become due.
    InspectionsChanged,
    /// The station's details, team, cloud link or subscription changed.
    AccountChanged,
    /// A member's session ended, so each socket of the station checks its token again.
    SessionsRevoked,
}

/// Fans the notifications of all instances out to this instance's sockets and delivery worker.
#[derive(Default)]
pub struct EventBus {
    station_channels: Mutex<HashMap<Uuid, broadcast::Sender<Event>>>,
    pub delivery_wakeup: Notify,
}

impl EventBus {
    pub fn subscribe(&self, station_id: Uuid) -> broadcast::Receiver<Event> {
        let mut channels = self.lock_channels();
        channels
            .entry(station_id)
            .or_insert_with(|| broadcast::Sender::new(STATION_CHANNEL_CAPACITY))
            .subscribe()
    }

    fn dispatch_event(&self, station_id: Uuid, event: Event) {
        if event == Event::InspectionsChanged {
            self.delivery_wakeup.notify_one();
        }
        let mut channels = self.lock_channels();
        // `send` fails when the station's last socket has closed.
        if channels
            .get(&station_id)
            .is_some_and(|sender| sender.send(event).is_err())
        {
            channels.remove(&station_id);
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Event>>> {
        self.station_channels
            .lock()
            .expect("no code panics while holding station_channels")
    }
}

/// Sends `event` to every instance; inside a transaction, at its commit.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
    event: Event,
) -> sqlx::Result<()> {
    let payload = serde_json::json!([station_id, event]).to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL_NAME, payload)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

/// Notifications sent while `listener` reconnects are lost, so every consumer also polls.
pub async fn forward_notifications(state: AppState, mut listener: PgListener) {
    while let Some(result) = state.shutdown.run_until_cancelled(listener.recv()).await {
        match result.map(|notification| serde_json::from_str(notification.payload())) {
            Ok(Ok((station_id, event))) => state.events.dispatch_event(station_id, event),
            Ok(Err(error)) => tracing::warn!(%error, "unknown notification payload"),
            Err(error) => {
                tracing::warn!(%error, "cannot receive notifications");
                tokio::time::sleep(RECONNECT_DELAY).await;
            }
        }
    }
}

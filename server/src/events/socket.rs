use std::time::Duration;

use anyhow::Context;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::response::Response;
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;

use super::Event;
use crate::auth::Member;
use crate::auth::sessions::authenticate_token;
use crate::http::{ApiResult, Problem};
use crate::state::AppState;

const MAX_MESSAGE_BYTE_COUNT: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
enum ServerMessage {
    /// The socket is subscribed. Changes before this message are not reported.
    Ready,
    InspectionsChanged,
    AccountChanged,
    Heartbeat,
}

/// Opens a WebSocket that says what changed at the caller's station.
///
/// The client's first message is `{"token": "<session token>"}`. The server closes the socket when
/// that token is invalid or revoked.
#[utoipa::path(get, path = "/events", responses((status = SWITCHING_PROTOCOLS, body = ServerMessage)))]
pub(super) async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| Problem::invalid_request(rejection.body_text()))?
        .read_buffer_size(MAX_MESSAGE_BYTE_COUNT)
        .max_frame_size(MAX_MESSAGE_BYTE_COUNT)
        .max_message_size(MAX_MESSAGE_BYTE_COUNT);
    Ok(upgrade.on_upgrade(async move |mut socket| {
        if let Some(Err(error)) = state
            .shutdown
            .run_until_cancelled(stream_events(&state, &mut socket))
            .await
        {
            tracing::debug!(%error, "event socket ended");
        }
        // The peer may be gone already.
        let _ = socket.send(Message::Close(None)).await;
    }))
}

async fn stream_events(state: &AppState, socket: &mut WebSocket) -> anyhow::Result<()> {
    let first_message = timeout(AUTHENTICATION_TIMEOUT, socket.recv())
        .await?
        .context("no first message")??;
    let AuthenticationMessage { token } =
        serde_json::from_str(first_message.to_text()?).context("the first message has no token")?;
    let member = Member::try_from(authenticate_token(state, &token).await?)?;
    let mut events = state.events.subscribe(member.station_id);
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    send_message(socket, ServerMessage::Ready).await?;
    loop {
        let message = tokio::select! {
            event = events.recv() => match event {
                Ok(Event::InspectionsChanged) => ServerMessage::InspectionsChanged,
                Ok(Event::AccountChanged | Event::SessionsRevoked) => ServerMessage::AccountChanged,
                Err(RecvError::Lagged(_)) => ServerMessage::Ready,
                Err(RecvError::Closed) => return Ok(()),
            },
            _ = heartbeat.tick() => ServerMessage::Heartbeat,
            incoming = socket.recv() => match incoming {
                Some(Ok(_)) => continue,
                _ => return Ok(()),
            },
        };
        // The check on each heartbeat covers a `SessionsRevoked` notification that was lost.
        if !matches!(message, ServerMessage::InspectionsChanged) {
            authenticate_token(state, &token).await?;
        }
        send_message(socket, message).await?;
    }
}

async fn send_message(socket: &mut WebSocket, message: ServerMessage) -> anyhow::Result<()> {
    Ok(socket
        .send(Message::text(serde_json::to_string(&message)?))
        .await?)
}

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::TestClient;

/// A client of `GET /events`.
pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    pub async fn connect(client: &TestClient, first_message: &str) -> Self {
        let url = format!("ws://{}/events", client.base_url.authority());
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream.send(Message::text(first_message)).await.unwrap();
        Self(stream)
    }

    pub async fn authenticate(client: &TestClient) -> Self {
        Self::connect(client, &json!({ "token": client.token }).to_string()).await
    }

    /// Authenticates, and waits until the server reports later changes.
    pub async fn subscribe(client: &TestClient) -> Self {
        let mut socket = Self::authenticate(client).await;
        socket.assert_next_message("ready").await;
        socket
    }

    pub async fn assert_next_message(&mut self, expected_type: &str) {
        assert_eq!(
            self.receive_message().await,
            Some(json!({ "type": expected_type }))
        );
    }

    pub async fn assert_closed(&mut self) {
        assert_eq!(self.receive_message().await, None);
    }

    /// Returns `None` once the server has closed the socket. Heartbeats bound the wait.
    pub async fn receive_message(&mut self) -> Option<Value> {
        match self.0.next().await? {
            Ok(Message::Text(text)) => Some(serde_json::from_str(&text).unwrap()),
            _ => None,
        }
    }
}

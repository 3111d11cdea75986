//! Change notifications: PostgreSQL `NOTIFY` between instances, WebSocket to phones.

mod bus;
mod socket;

pub use bus::{Event, EventBus, connect_listener, forward_notifications, publish_event};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_public_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(socket::open_event_socket))
}

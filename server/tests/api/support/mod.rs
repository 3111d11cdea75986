mod app;
mod client;
mod cloud;
mod database;
mod event_socket;
mod sign_in;
pub mod smtp_server;
mod stations;
mod wait;

pub use app::{TestApp, bind_listener};
pub use client::{TestClient, TestResponse};
pub use cloud::follow_callback;
pub use database::TestDatabase;
pub use event_socket::EventSocket;
pub use sign_in::WRONG_CODE;
pub use stations::{build_station_details, start_with_team};
pub use wait::wait_until;

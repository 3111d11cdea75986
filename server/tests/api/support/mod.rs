mod app;
mod client;
mod database;
mod wait;

pub use app::TestApp;
pub use client::{TestClient, TestResponse};
pub use wait::wait_until;

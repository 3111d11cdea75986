//! Tests that run against every operation in `openapi.json`.

mod authorization;
mod malformed_input;
mod request;

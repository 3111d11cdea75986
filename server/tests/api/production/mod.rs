//! The production binary, and the behaviour that every route shares.

mod configuration;
mod lifecycle;
mod middleware;
mod partial_request;
mod server_process;

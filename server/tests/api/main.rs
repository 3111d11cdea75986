//! Tests over HTTP, each against its own server, PostgreSQL database and fakes.

mod openapi;
mod support;

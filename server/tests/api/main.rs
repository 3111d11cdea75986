//! Tests over HTTP, each against its own server, PostgreSQL database and fakes.

mod billing;
mod cloud;
mod dev_server;
mod events;
mod mail;
mod openapi;
mod production;
mod rate_limits;
mod sessions;
mod sign_in;
mod stations;
mod support;
mod team;

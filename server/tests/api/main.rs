//! Tests over HTTP, each against its own server, PostgreSQL database and fakes.

mod account_deletion;
mod billing;
mod cloud;
mod delivery;
mod dev_server;
mod events;
mod inspections;
mod mail;
mod openapi;
mod operations;
mod photos;
mod production;
mod rate_limits;
mod sessions;
mod sign_in;
mod stations;
mod support;
mod team;

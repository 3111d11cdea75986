//! Development stand-ins for the services that the Rakurs server calls. Production links none of it.

pub mod config;
pub mod database;
pub mod fakes;
pub mod mailer;

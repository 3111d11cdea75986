//! The Rakurs API server: receives inspection photos from phones and delivers them to cloud drives.

pub mod accounts;
pub mod application;
pub mod auth;
pub mod billing;
pub mod cloud;
pub mod config;
pub mod config_validation;
pub mod database;
pub mod delivery;
pub mod events;
mod health;
pub mod http;
pub mod inspections;
pub mod mail;
pub mod photos;
pub mod process;
pub mod rate_limit;
mod scheduler;
pub mod state;
mod stations;
mod urls;
mod validation;

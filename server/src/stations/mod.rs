//! Stations and their teams.

mod station;

pub use station::{Station, load_station};

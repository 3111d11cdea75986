//! Stations and their teams.

mod details;
mod experts;
mod invite_code;
mod membership;
mod station;

pub use station::{Station, load_station};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(membership::create_station))
        .routes(routes!(membership::join_station))
        .routes(routes!(details::update_station))
        .routes(routes!(invite_code::regenerate_invite_code))
        .routes(routes!(experts::list_experts))
        .routes(routes!(experts::remove_expert))
}

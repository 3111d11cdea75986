//! Linking takes three requests: the app creates an authorization and opens its URL, the provider
//! redirects to the callback, and the app completes the link with its session token.

mod authorizations;
mod linking;
mod settings;

pub use authorizations::purge_expired_authorizations;
use utoipa_axum::routes;

use super::CloudProvider;
use super::oauth::OAuth;
use crate::http::{ApiResult, ApiRouter, ErrorCode, Problem};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(settings::get_cloud_settings))
        .routes(routes!(settings::update_root_directory))
        .routes(routes!(authorizations::create_cloud_authorization))
        .routes(routes!(linking::complete_cloud_link))
}

pub fn build_public_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(authorizations::receive_cloud_callback))
}

fn require_oauth(state: &AppState, provider: CloudProvider) -> ApiResult<OAuth<'_>> {
    OAuth::new(state, provider)
        .map_err(|error| Problem::new(ErrorCode::CloudProviderNotConfigured, error.detail))
}

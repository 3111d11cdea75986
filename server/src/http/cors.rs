use std::time::Duration;

use axum::http::HeaderValue;
use axum::http::header::{DATE, RETRY_AFTER};
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};

const PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(2);

pub fn build_cors_layer(allowed_origins: &[HeaderValue]) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(allowed_origins.to_vec())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([DATE, RETRY_AFTER])
        .max_age(PREFLIGHT_MAX_AGE)
}

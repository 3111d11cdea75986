use axum::{Router, middleware};
use utoipa_axum::router::OpenApiRouter;

use super::layers::apply_layers;
use super::{ErrorCode, Problem};
use crate::state::AppState;
use crate::{accounts, auth, billing, cloud, events, health, inspections, photos, stations};

pub type ApiRouter = OpenApiRouter<AppState>;

/// Routes that take no `Authorization` header.
pub(super) fn build_public_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(auth::build_public_routes())
        .merge(billing::build_public_routes())
        .merge(cloud::build_public_routes())
        .merge(events::build_public_routes())
        .merge(health::build_public_routes())
}

/// Routes behind the session middleware.
pub(super) fn build_authenticated_routes() -> ApiRouter {
    ApiRouter::new()
        .merge(accounts::build_routes())
        .merge(auth::build_routes())
        .merge(billing::build_routes())
        .merge(cloud::build_routes())
        .merge(inspections::build_routes())
        .merge(photos::build_routes())
        .merge(stations::build_routes())
}

pub fn build_router(state: AppState) -> Router {
    let session_layer = middleware::from_fn_with_state(state.clone(), auth::require_session);
    let routes = build_authenticated_routes()
        .route_layer(session_layer)
        .merge(build_public_routes());
    let router = Router::from(routes)
        .fallback(async || Problem::not_found("route"))
        .method_not_allowed_fallback(async || {
            Problem::new(ErrorCode::MethodNotAllowed, "method not allowed")
        })
        .with_state(state.clone());
    apply_layers(router, &state.config.allowed_origins)
}

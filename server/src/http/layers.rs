//! The middleware around every route.

use std::any::Any;
use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::HeaderValue;
use axum::http::header::{CACHE_CONTROL, DATE, RETRY_AFTER};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tower_http::request_id::{MakeRequestUuid, PropagateRequestIdLayer, SetRequestIdLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use super::Problem;

const MAX_JSON_BYTE_COUNT: usize = 64 * 1024;
const PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(2);

/// A request passes the layers from last to first.
pub fn apply_layers(router: Router, allowed_origins: &[HeaderValue]) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    // Without the header, iOS may keep a response in its disk cache after sign-out.
    let no_store_layer =
        SetResponseHeaderLayer::if_not_present(CACHE_CONTROL, HeaderValue::from_static("no-store"));
    router
        .layer(DefaultBodyLimit::max(MAX_JSON_BYTE_COUNT))
        .layer(CatchPanicLayer::custom(create_panic_response))
        .layer(no_store_layer)
        .layer(build_cors_layer(allowed_origins))
        .layer(trace_layer)
        .layer(PropagateRequestIdLayer::x_request_id())
        .layer(SetRequestIdLayer::x_request_id(MakeRequestUuid))
}

fn build_cors_layer(allowed_origins: &[HeaderValue]) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(allowed_origins.to_vec())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([DATE, RETRY_AFTER])
        .max_age(PREFLIGHT_MAX_AGE)
}

/// Records the route's template instead of the URL, whose query may hold a code or a signature.
/// The span's level is the highest, so that every log filter keeps `request_id` on errors.
fn create_request_span(request: &Request) -> Span {
    let request_id = request.headers().get("x-request-id");
    tracing::error_span!(
        "request",
        request_id = request_id.and_then(|value| value.to_str().ok()),
        method = %request.method(),
        route = request.extensions().get().map(MatchedPath::as_str),
    )
}

/// The panic hook has already printed the message and its location.
fn create_panic_response(_: Box<dyn Any + Send>) -> Response {
    Problem::from(anyhow::anyhow!("the handler panicked")).into_response()
}

#[cfg(test)]
mod tests {
    use axum::routing::get;
    use tokio::net::TcpListener;

    use super::*;

    #[tokio::test]
    async fn answers_a_panic_with_a_problem() {
        let router = Router::new().route("/", get(async || -> () { panic!("test panic") }));
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(axum::serve(listener, apply_layers(router, &[])).into_future());

        let response = reqwest::get(url).await.unwrap();

        assert_eq!(response.status(), 500);
        let body: serde_json::Value = response.json().await.unwrap();
        assert_eq!(body["code"], "internal");
    }
}

//! Sign-in, session tokens and the caller's identity.

mod caller;
pub mod sessions;

pub use caller::{Administrator, Caller, Member, Role, require_session};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(sessions::delete_session))
}

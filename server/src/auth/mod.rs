//! Sign-in, session tokens and the caller's identity.

mod caller;
mod email_address;
pub mod sessions;
mod sign_in;
mod sign_in_code;
mod sign_in_mail;

pub use caller::{Administrator, Caller, Member, Role, require_session};
pub use sign_in_code::purge_expired_codes;
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_public_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(sign_in::send_sign_in_code))
        .routes(routes!(sign_in::verify_sign_in_code))
}

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(sessions::delete_session))
}

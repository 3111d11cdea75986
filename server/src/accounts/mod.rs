//! The signed-in user's account.

mod account;

pub use account::{Account, load_account};
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(account::get_account))
}

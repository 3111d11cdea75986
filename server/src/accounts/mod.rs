//! The signed-in user's account, and its deletion.

mod account;
mod authorship;
mod deletion;
mod purge;

pub use account::{Account, load_account};
pub use purge::purge_deleted_accounts;
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(account::get_account))
        .routes(routes!(
            deletion::preview_station_deletion,
            deletion::delete_account
        ))
}

//! The fake Google Drive, as an app with the `drive.file` scope sees it.

mod errors;
mod metadata;
mod search;
mod writes;

use std::sync::Arc;

use axum::Router;
use axum::routing::{get, patch, post};
pub use errors::render_fault;

use super::drive::{self, BODY_LIMIT, FakeDrive};

const DIRECTORY_MIME_TYPE: &str = "application/vnd.google-apps.folder";
/// Distinguishes a generated ID from one that the client invented.
const ID_PREFIX: &str = "1Gd";

pub fn build_routes(drive: Arc<FakeDrive>) -> Router {
    drive::build_shared_routes()
        .route("/revoke", post(drive::revoke_google_token))
        .route("/drive/v3/about", get(metadata::get_about))
        .route(
            "/drive/v3/files",
            get(search::search_items).post(writes::create_directory),
        )
        .route("/drive/v3/files/generateIds", get(metadata::generate_ids))
        .route("/drive/v3/files/{id}", get(metadata::get_item))
        .route("/upload/drive/v3/files", post(writes::create_file))
        .route("/upload/drive/v3/files/{id}", patch(writes::overwrite_file))
        .layer(BODY_LIMIT)
        .with_state(drive)
}

fn generate_id() -> String {
    format!("{ID_PREFIX}{}", drive::generate_hex(30))
}

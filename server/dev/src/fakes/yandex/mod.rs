//! The fake Yandex Disk, as an app with the app directory scope sees it.

mod errors;
mod resources;
mod transfers;

use std::net::IpAddr;
use std::sync::Arc;

use axum::extract::{Path, State};
use axum::response::Redirect;
use axum::routing::{get, post, put};
use axum::{Extension, Router};
pub use errors::render_fault;
use tokio::net::TcpListener;
pub use transfers::UploadOperation;

use super::drive::{self, BODY_LIMIT, FakeDrive};

const APP_DIRECTORY_PATH: &str = "Приложения/Rakurs";

/// Starts the host of upload and download links on an ephemeral port of `ip_address`, and returns
/// the routes of the OAuth and API hosts.
pub async fn start_hosts(drive: Arc<FakeDrive>, ip_address: IpAddr) -> anyhow::Result<Router> {
    let listener = TcpListener::bind((ip_address, 0)).await?;
    let mut transfer_url = drive.url.clone();
    transfer_url
        .set_port(Some(listener.local_addr()?.port()))
        .expect("an HTTP URL accepts a port");
    let transfer_routes = Router::new()
        .route("/upload-target/{token}", put(transfers::receive_upload))
        .route("/disk/{token}", get(transfers::redirect_download))
        .route("/rdisk/{token}", get(transfers::send_download))
        .layer(BODY_LIMIT)
        .with_state(drive.clone());
    tokio::spawn(axum::serve(listener, transfer_routes).into_future());

    Ok(drive::build_shared_routes()
        .route("/revoke_token", post(drive::revoke_yandex_token))
        .route("/client/disk/{*path}", get(open_directory_page))
        .route("/v1/disk", get(resources::get_disk))
        .route(
            "/v1/disk/resources",
            get(resources::get_resource).put(resources::create_directory),
        )
        .route(
            "/v1/disk/resources/upload",
            get(transfers::create_upload_link),
        )
        .route(
            "/v1/disk/resources/download",
            get(transfers::create_download_link),
        )
        .route("/v1/disk/operations/{id}", get(transfers::get_operation))
        .layer(Extension(transfer_url))
        .with_state(drive))
}

async fn open_directory_page(
    State(drive): State<Arc<FakeDrive>>,
    Path(path): Path<String>,
) -> Redirect {
    let app_path = path
        .trim_start_matches(APP_DIRECTORY_PATH)
        .trim_matches('/');
    Redirect::to(drive.build_page_url(app_path).as_str())
}

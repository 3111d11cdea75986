use std::time::Duration;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use tokio::time::timeout;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Administrator;
use crate::cloud::link::load_link;
use crate::cloud::oauth::OAuth;
use crate::cloud::{CloudLinkState, CloudProvider, DriveError, open_drive};
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::state::AppState;
use crate::validation::is_safe_path_segment;

/// A person is waiting for the response, so a slower drive is reported as unavailable.
const DRIVE_DETAILS_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CloudSettings {
    /// The providers that this server is registered with.
    offered_providers: Vec<CloudProvider>,
    root_directory: String,
    #[schema(required)]
    link: Option<CloudLink>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CloudLink {
    provider: CloudProvider,
    state: CloudLinkState,
    account_label: String,
    /// Null when the drive does not answer, as is `space`.
    #[schema(required)]
    root_location: Option<CloudLocation>,
    #[schema(required)]
    space: Option<CloudSpace>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CloudLocation {
    /// The path as the account's owner sees it.
    path: String,
    web_url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CloudSpace {
    used_bytes: i64,
    /// Null when the storage is unlimited.
    #[schema(required)]
    total_bytes: Option<i64>,
}

/// Returns the offered providers and the station's link.
#[utoipa::path(get, path = "/cloud", responses((status = OK, body = CloudSettings)))]
pub(super) async fn get_cloud_settings(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
) -> ApiResult<Json<CloudSettings>> {
    Ok(Json(
        load_cloud_settings(&state, administrator.station_id).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct RootDirectoryRequest {
    /// One name of at most 100 characters, without `/`, `\` or `:`.
    root_directory: String,
}

/// Sets the directory for later inspections. Files already on the drive stay where they are.
#[utoipa::path(put, path = "/cloud/root-directory", request_body = RootDirectoryRequest,
    responses((status = OK, body = CloudSettings)))]
pub(super) async fn update_root_directory(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Json(request): Json<RootDirectoryRequest>,
) -> ApiResult<Json<CloudSettings>> {
    let station_id = administrator.station_id;
    let root_directory: String = request.root_directory.trim().nfc().collect();
    if !is_safe_path_segment(&root_directory) {
        return Err(Problem::new(
            ErrorCode::InvalidRootDirectory,
            "rootDirectory is not a valid directory name",
        ));
    }
    sqlx::query!(
        "UPDATE stations SET cloud_root_directory = $2 WHERE station_id = $1",
        station_id,
        root_directory
    )
    .execute(&state.pool)
    .await?;
    publish_event(&state.pool, station_id, Event::AccountChanged).await?;
    Ok(Json(load_cloud_settings(&state, station_id).await?))
}

pub(super) async fn load_cloud_settings(
    state: &AppState,
    station_id: Uuid,
) -> sqlx::Result<CloudSettings> {
    let root_directory = sqlx::query_scalar!(
        "SELECT cloud_root_directory FROM stations WHERE station_id = $1",
        station_id
    )
    .fetch_one(&state.pool)
    .await?;
    let (root_location, space) = tokio::join!(
        timeout(
            DRIVE_DETAILS_TIMEOUT,
            locate_root(state, station_id, root_directory.clone())
        ),
        timeout(DRIVE_DETAILS_TIMEOUT, fetch_space(state, station_id)),
    );
    // Loaded last, because the drive's answers can change the link's state.
    let link = load_link(&state.pool, station_id)
        .await?
        .map(|link| CloudLink {
            provider: link.provider,
            state: link.state,
            account_label: link.account_label,
            root_location: root_location.ok().and_then(Result::ok),
            space: space.ok().and_then(Result::ok),
        });
    let providers = CloudProvider::ALL.into_iter();
    Ok(CloudSettings {
        offered_providers: providers
            .filter(|provider| OAuth::new(state, *provider).is_ok())
            .collect(),
        root_directory,
        link,
    })
}

/// Creates the root directory if necessary, because only an existing directory has a web URL.
async fn locate_root(
    state: &AppState,
    station_id: Uuid,
    root_directory: String,
) -> Result<CloudLocation, DriveError> {
    let drive = open_drive(state, station_id).await?;
    let report = drive.write_files(&[root_directory], &[]).await?;
    Ok(CloudLocation {
        path: report.display_path,
        web_url: report.web_url,
    })
}

async fn fetch_space(state: &AppState, station_id: Uuid) -> Result<CloudSpace, DriveError> {
    let account = open_drive(state, station_id).await?.fetch_account().await?;
    Ok(CloudSpace {
        used_bytes: account.used_bytes,
        total_bytes: account.total_bytes,
    })
}

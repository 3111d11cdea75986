use axum::body::Body;
use axum::extract::State;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE, VARY};
use axum::response::{IntoResponse, Response};
use serde::Deserialize;
use utoipa::IntoParams;

use super::PhotoState;
use super::record::{PhotoRecord, SlotPath, find_current_photo};
use super::thumbnail::load_thumbnail;
use crate::auth::Member;
use crate::cloud::{self, DriveError};
use crate::http::{ApiResult, ErrorCode, Path, Problem, Query};
use crate::inspections::ClientId;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct DownloadQuery {
    /// Requires this photo to be the slot's current one, which makes the response cacheable.
    photo_id: Option<ClientId>,
}

/// Returns the slot's current photo, from the server's copy or else from the drive.
#[utoipa::path(get, path = "/inspections/{id}/photos/{slot}", params(SlotPath, DownloadQuery), responses((status = OK, content_type = "image/jpeg")))]
pub(super) async fn get_photo(
    State(state): State<AppState>,
    member: Member,
    Path(path): Path<SlotPath>,
    Query(query): Query<DownloadQuery>,
) -> ApiResult<Response> {
    let photo = find_complete_photo(&state, member, &path, &query).await?;
    let body = match photo
        .locate_files(&state)
        .read_intact_original(&photo.sha256)
        .await?
    {
        Some(bytes) => Body::from(bytes),
        None => stream_from_drive(&state, &photo)
            .await
            .map_err(|error| match error {
                DriveError::NotLinked | DriveError::NotFound => Problem::not_found("drive file"),
                error => Problem::new(ErrorCode::CloudUnavailable, error.to_string()),
            })?,
    };
    Ok(build_image_response(&query, body))
}

/// Returns the slot's current photo, scaled to 480 pixels.
#[utoipa::path(get, path = "/inspections/{id}/photos/{slot}/thumbnail", params(SlotPath, DownloadQuery), responses((status = OK, content_type = "image/jpeg")))]
pub(super) async fn get_thumbnail(
    State(state): State<AppState>,
    member: Member,
    Path(path): Path<SlotPath>,
    Query(query): Query<DownloadQuery>,
) -> ApiResult<Response> {
    let photo = find_complete_photo(&state, member, &path, &query).await?;
    let thumbnail = load_thumbnail(&photo.locate_files(&state)).await?;
    let bytes = thumbnail.ok_or_else(|| Problem::not_found("thumbnail"))?;
    Ok(build_image_response(&query, bytes.into()))
}

async fn find_complete_photo(
    state: &AppState,
    member: Member,
    path: &SlotPath,
    query: &DownloadQuery,
) -> ApiResult<PhotoRecord> {
    let photo = find_current_photo(state, member.station_id, path).await?;
    let is_other_version = query
        .photo_id
        .as_ref()
        .is_some_and(|id| id.as_str() != photo.photo_id);
    if is_other_version || photo.state == PhotoState::Receiving {
        return Err(Problem::not_found("photo"));
    }
    Ok(photo)
}

async fn stream_from_drive(state: &AppState, photo: &PhotoRecord) -> Result<Body, DriveError> {
    let drive = cloud::open_drive(state, photo.station_id).await?;
    let is_on_linked_account = photo.account_key.as_ref() == Some(&drive.account_key);
    let remote_id = photo
        .remote_id
        .as_ref()
        .filter(|_| is_on_linked_account)
        .ok_or(DriveError::NotFound)?;
    Ok(Body::from_stream(
        drive.download_file(remote_id).await?.bytes_stream(),
    ))
}

fn build_image_response(query: &DownloadQuery, body: Body) -> Response {
    let cache_control = match query.photo_id {
        Some(_) => "private, max-age=31536000, immutable",
        None => "no-store",
    };
    (
        [
            (CONTENT_TYPE, "image/jpeg"),
            (CACHE_CONTROL, cache_control),
            (VARY, "authorization"),
        ],
        body,
    )
        .into_response()
}

use std::fs::OpenOptions;
use std::io::{Seek, SeekFrom};
use std::path::PathBuf;
use std::time::Duration;

use axum::body::{Body, HttpBody};
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use futures_util::StreamExt;
use serde::{Deserialize, Serialize};
use tokio::fs::File;
use tokio::io::AsyncWriteExt;
use utoipa::{IntoParams, ToSchema};

use super::record::{PhotoRecord, SlotPath, find_current_photo};
use super::verification::verify_and_sync;
use super::{PhotoFiles, PhotoState};
use crate::auth::Member;
use crate::delivery;
use crate::http::{ApiResult, ErrorCode, Json, Path, Problem, Query};
use crate::inspections::{ClientId, lock_station};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct UploadQuery {
    photo_id: ClientId,
    /// The position of the body's first byte in the photo; at most `receivedBytes`.
    offset: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartialUpload {
    received_bytes: i32,
}

/// Writes the body into the slot's current photo at `offset`.
///
/// The server keeps every byte that arrives, also from a broken connection. An empty body at
/// `offset = byteCount` completes a fully received photo, and otherwise gets 409 with
/// `receivedBytes`.
#[utoipa::path(
    post,
    path = "/inspections/{id}/photos/{slot}",
    params(SlotPath, UploadQuery),
    request_body(content_type = "image/jpeg"),
    responses(
        (status = NO_CONTENT, description = "The photo is complete, verified and durable."),
        (status = OK, body = PartialUpload, description = "The body ended before the photo did."),
    ),
)]
pub(super) async fn upload_photo(
    State(state): State<AppState>,
    member: Member,
    Path(path): Path<SlotPath>,
    Query(UploadQuery { photo_id, offset }): Query<UploadQuery>,
    body: Body,
) -> ApiResult<Response> {
    let photo = find_current_photo(&state, member.station_id, &path).await?;
    if photo.photo_id != photo_id.as_str() {
        return Err(Problem::new(
            ErrorCode::PhotoSuperseded,
            "photoId is not the slot's current photo",
        ));
    }
    if photo.state != PhotoState::Receiving {
        return Ok(StatusCode::NO_CONTENT.into_response());
    }
    let files = photo.locate_files(&state);
    if offset > 0 {
        check_offset(&files, offset).await?;
    }

    let remaining_byte_count = u64::from(photo.byte_count.unsigned_abs().saturating_sub(offset));
    let idle_timeout = Duration::from_secs(state.config.photos.upload_idle_timeout_seconds);
    let mut file = open_at_offset(files.original_path.clone(), offset).await?;
    let result = write_body(body, &mut file, remaining_byte_count, idle_timeout).await;
    file.flush().await?;
    if result? < remaining_byte_count {
        let received_bytes = files.count_received_bytes().await?;
        return Ok(Json(PartialUpload { received_bytes }).into_response());
    }

    verify_and_sync(files.original_path, photo.sha256.clone()).await?;
    if !mark_stored_if_draft(&state, &photo).await? {
        mark_stored(&state, &photo).await?;
    }
    Ok(StatusCode::NO_CONTENT.into_response())
}

async fn check_offset(files: &PhotoFiles, offset: u32) -> ApiResult<()> {
    let received_bytes = files.count_received_bytes().await?;
    if i64::from(offset) > i64::from(received_bytes) {
        let detail = format!("offset {offset} is beyond receivedBytes {received_bytes}");
        return Err(Problem::new(ErrorCode::OffsetBeyondReceivedBytes, detail)
            .with_received_bytes(received_bytes));
    }
    Ok(())
}

/// Writing at an absolute offset, never appending, makes overlapping requests harmless.
async fn open_at_offset(path: PathBuf, offset: u32) -> std::io::Result<File> {
    // `tokio::fs` would switch threads for each of the three calls.
    let opening = tokio::task::spawn_blocking(move || {
        std::fs::create_dir_all(path.with_file_name(""))?;
        let mut file = OpenOptions::new()
            .write(true)
            .create(true)
            .truncate(false)
            .open(path)?;
        file.seek(SeekFrom::Start(offset.into()))?;
        Ok(File::from_std(file))
    });
    opening.await?
}

/// Returns the number of bytes written.
async fn write_body(
    body: Body,
    file: &mut File,
    max_byte_count: u64,
    idle_timeout: Duration,
) -> ApiResult<u64> {
    let check_size = |byte_count: u64| {
        if byte_count <= max_byte_count {
            return Ok(());
        }
        Err(Problem::new(
            ErrorCode::PayloadTooLarge,
            format!("the body exceeds the photo's remaining {max_byte_count} bytes"),
        ))
    };
    check_size(body.size_hint().lower())?;

    let mut chunks = body.into_data_stream();
    let mut written_byte_count = 0;
    loop {
        let chunk = match tokio::time::timeout(idle_timeout, chunks.next()).await {
            Ok(Some(Ok(chunk))) => chunk,
            Ok(None) => return Ok(written_byte_count),
            Ok(Some(Err(_))) | Err(_) => {
                let detail = format!("the body stalled or broke after {written_byte_count} bytes");
                return Err(Problem::new(ErrorCode::RequestTimeout, detail));
            }
        };
        written_byte_count += chunk.len() as u64;
        check_size(written_byte_count)?;
        file.write_all(&chunk).await?;
    }
}

/// Most photos arrive in a draft, which needs no job and so no transaction. `FOR SHARE` makes a
/// concurrent acceptance either wait for this update, or prevent it.
async fn mark_stored_if_draft(state: &AppState, photo: &PhotoRecord) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE photos SET state = 'stored'
         WHERE inspection_id = $1 AND photo_id = $2 AND EXISTS (
             SELECT FROM inspections WHERE inspection_id = $1 AND accepted_at IS NULL FOR SHARE
         )",
        photo.inspection_id,
        photo.photo_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

async fn mark_stored(state: &AppState, photo: &PhotoRecord) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    lock_station(&mut transaction, photo.station_id).await?;
    let accepted_at = sqlx::query_scalar!(
        "UPDATE photos SET state = 'stored'
         WHERE inspection_id = $1 AND photo_id = $2 AND state = 'receiving'
         RETURNING (SELECT accepted_at FROM inspections WHERE inspection_id = $1)",
        photo.inspection_id,
        photo.photo_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if accepted_at.flatten().is_some() {
        delivery::schedule_delivery(&mut transaction, photo.station_id, &photo.inspection_id)
            .await?;
    }
    transaction.commit().await
}

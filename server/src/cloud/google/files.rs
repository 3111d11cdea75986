use md5::{Digest, Md5};
use reqwest::header::CONTENT_TYPE;
use reqwest::{Method, RequestBuilder};
use uuid::Uuid;

use super::PHOTO_MIME_TYPE;
use super::metadata::{
    METADATA_FIELDS, Metadata, create_item, describe_new_item, fetch_metadata, record_loss,
};
use super::reservations::IdAllocator;
use crate::cloud::FileUpload;
use crate::cloud::backoff::Backoff;
use crate::cloud::error::{CloudError, CloudResult};
use crate::cloud::items::{Item, ItemState};
use crate::cloud::pending_writes::{
    create_write_pending_error, delete_pending_write, is_outcome_known, list_pending_writes,
    record_pending_write,
};
use crate::cloud::session::Session;

/// Creates or overwrites `file`, verifies its checksum and returns its ID.
pub async fn write_file(
    session: &Session<'_>,
    allocator: &IdAllocator<'_>,
    directory: &Item,
    file: &FileUpload,
) -> CloudResult<String> {
    let md5 = hex::encode(Md5::digest(&file.bytes));
    let item = allocator
        .resolve_item(directory, &file.name, PHOTO_MIME_TYPE)
        .await?;
    // A creation is not recorded as pending: one that arrives late fails, because its ID is in use.
    let metadata = if item.state == ItemState::Reserved
        && let request = build_creation_request(session, &item, file)
        && let Some(metadata) = create_item(session, directory, &item, request).await?
    {
        metadata
    } else {
        overwrite_file(session, &item, file, &md5).await?
    };
    if metadata.md5_checksum != Some(md5) {
        return Err(CloudError::checksum_mismatch());
    }
    Ok(item.remote_id)
}

/// Google requires `multipart/related`, and reqwest builds only `multipart/form-data`.
fn build_creation_request(session: &Session<'_>, item: &Item, file: &FileUpload) -> RequestBuilder {
    let boundary = Uuid::new_v4().simple();
    let description = describe_new_item(item, PHOTO_MIME_TYPE);
    let prefix = format!(
        "--{boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n{description}\r\n\
         --{boundary}\r\nContent-Type: {PHOTO_MIME_TYPE}\r\n\r\n"
    );
    let suffix = format!("\r\n--{boundary}--");
    let parameters = [("uploadType", "multipart"), METADATA_FIELDS];
    session
        .build_request(
            Method::POST,
            &["upload", "drive", "v3", "files"],
            &parameters,
        )
        .header(
            CONTENT_TYPE,
            format!("multipart/related; boundary={boundary}"),
        )
        .body([prefix.as_bytes(), &file.bytes, suffix.as_bytes()].concat())
}

async fn overwrite_file(
    session: &Session<'_>,
    item: &Item,
    file: &FileUpload,
    md5: &str,
) -> CloudResult<Metadata> {
    let (metadata, has_pending_duplicate) = resolve_pending_writes(session, item, md5).await?;
    if metadata.md5_checksum.as_deref() == Some(md5) {
        return Ok(metadata);
    }
    let write_id = record_pending_write(session, &item.remote_id, md5, None).await?;
    let segments = ["upload", "drive", "v3", "files", &item.remote_id];
    let parameters = [("uploadType", "media"), METADATA_FIELDS];
    let request = session
        .build_request(Method::PATCH, &segments, &parameters)
        .header(CONTENT_TYPE, PHOTO_MIME_TYPE)
        .body(file.bytes.clone());
    let result = session.fetch_json(request).await;
    // Beside a pending duplicate the record stays, so this write's effect is not attributed to it.
    if is_outcome_known(&result) && !(has_pending_duplicate && result.is_ok()) {
        delete_pending_write(session, write_id).await?;
    }
    record_loss(session, item, result).await
}

/// Reads `item` back until no write with a checksum other than `md5` is pending. Returns its
/// metadata, and whether a write with `md5` is still pending.
async fn resolve_pending_writes(
    session: &Session<'_>,
    item: &Item,
    md5: &str,
) -> CloudResult<(Metadata, bool)> {
    let mut backoff = Backoff::new(&session.state.config.cloud);
    loop {
        let writes = list_pending_writes(session, &item.remote_id).await?;
        let metadata = fetch_metadata(session, item).await?;
        // With several pending writes, a matching checksum does not show which was applied.
        if let [write] = writes.as_slice()
            && metadata.md5_checksum.as_ref() == Some(&write.checksum)
        {
            delete_pending_write(session, write.write_id).await?;
            return Ok((metadata, false));
        }
        if writes.iter().all(|write| write.checksum == md5) {
            return Ok((metadata, !writes.is_empty()));
        }
        if !backoff.wait_for_retry().await {
            return Err(create_write_pending_error());
        }
    }
}

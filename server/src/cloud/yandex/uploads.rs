use reqwest::{Method, StatusCode};
use serde::Deserialize;
use url::Url;

use super::errors::classify_transfer_error;
use crate::cloud::FileUpload;
use crate::cloud::backoff::Backoff;
use crate::cloud::error::{CloudError, CloudResult, ErrorKind};
use crate::cloud::pending_writes::{
    create_write_pending_error, delete_pending_write, is_outcome_known, list_pending_writes,
    record_pending_write,
};
use crate::cloud::session::Session;

#[derive(Deserialize)]
struct UploadLink {
    href: Url,
    operation_id: String,
}

#[derive(Deserialize)]
struct Operation {
    status: OperationStatus,
}

#[derive(PartialEq, Deserialize)]
#[serde(rename_all = "kebab-case")]
enum OperationStatus {
    /// Also the status of a link that has received no content.
    InProgress,
    Success,
    #[serde(alias = "failure")]
    Failed,
}

/// Returns the file's remote path. The caller verifies the checksum.
pub async fn upload_file(
    session: &Session<'_>,
    directory: &str,
    file: &FileUpload,
) -> CloudResult<String> {
    let path = format!("{directory}/{}", file.name);
    let is_already_stored = resolve_pending_writes(session, &path, file).await?;
    if !is_already_stored {
        send_content(session, &path, file).await?;
    }
    Ok(path)
}

/// Waits for earlier writes of other content, and returns whether one of them has stored `file`.
async fn resolve_pending_writes(
    session: &Session<'_>,
    path: &str,
    file: &FileUpload,
) -> CloudResult<bool> {
    let mut is_already_stored = false;
    for write in list_pending_writes(session, path).await? {
        let operation_id = write.operation_id.unwrap_or_default();
        let has_same_content = write.checksum == file.sha256;
        let status = if has_same_content {
            fetch_operation_status(session, &operation_id).await?
        } else {
            wait_for_operation(session, &operation_id).await?
        };
        if status != OperationStatus::InProgress {
            delete_pending_write(session, write.write_id).await?;
        }
        is_already_stored |= has_same_content && status == OperationStatus::Success;
    }
    Ok(is_already_stored)
}

async fn send_content(session: &Session<'_>, path: &str, file: &FileUpload) -> CloudResult<()> {
    let parameters = [("path", path), ("overwrite", "true")];
    let request = session.build_request(Method::GET, &["resources", "upload"], &parameters);
    let link: UploadLink = session.fetch_json(request).await?;

    let write_id =
        record_pending_write(session, path, &file.sha256, Some(&link.operation_id)).await?;
    // The link is signed and its host varies, so it gets no access token.
    let request = session
        .state
        .http_client
        .put(link.href)
        .body(file.bytes.clone());
    let mut result = session
        .transport
        .send_request(request, classify_transfer_error)
        .await;
    let is_uncommitted =
        matches!(&result, Ok(response) if response.status() == StatusCode::ACCEPTED);
    if is_uncommitted
        && wait_for_operation(session, &link.operation_id).await? == OperationStatus::Failed
    {
        result = Err(CloudError::transient(
            "Yandex Disk did not commit the upload",
        ));
    }
    if is_outcome_known(&result) {
        delete_pending_write(session, write_id).await?;
    }
    result.map(drop)
}

async fn wait_for_operation(
    session: &Session<'_>,
    operation_id: &str,
) -> CloudResult<OperationStatus> {
    let mut backoff = Backoff::new(&session.state.config.cloud);
    loop {
        let status = fetch_operation_status(session, operation_id).await?;
        if status != OperationStatus::InProgress {
            return Ok(status);
        }
        if !backoff.wait_for_retry().await {
            return Err(create_write_pending_error());
        }
    }
}

async fn fetch_operation_status(
    session: &Session<'_>,
    operation_id: &str,
) -> CloudResult<OperationStatus> {
    let request = session.build_request(Method::GET, &["operations", operation_id], &[]);
    match session.fetch_json::<Operation>(request).await {
        Ok(operation) => Ok(operation.status),
        // Just after an upload, a 404 or a 500 proves nothing.
        Err(error) if matches!(error.kind, ErrorKind::NotFound | ErrorKind::Transient) => {
            Ok(OperationStatus::InProgress)
        }
        Err(error) => Err(error),
    }
}

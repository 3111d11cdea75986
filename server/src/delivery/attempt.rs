//! One attempt to write an inspection's stored photos to the drive. It holds no transaction.

use super::queue::Job;
use crate::cloud::{self, Drive, DriveError, FileUpload, WriteReport};
use crate::inspections::Slot;
use crate::photos::PhotoFiles;
use crate::state::AppState;

#[derive(Default)]
pub(super) struct Attempt {
    /// Photos whose file on this server is missing or corrupt.
    pub lost_photo_ids: Vec<String>,
    pub write: Option<DriveWrite>,
    pub error: Option<DriveError>,
}

pub(super) struct DriveWrite {
    pub drive: Drive,
    pub root_directory: String,
    /// In the order of `report.results`.
    pub photo_ids: Vec<String>,
    pub report: WriteReport,
}

impl From<DriveError> for Attempt {
    fn from(error: DriveError) -> Self {
        Self {
            error: Some(error),
            ..Self::default()
        }
    }
}

pub(super) async fn write_stored_photos(state: &AppState, job: &Job) -> anyhow::Result<Attempt> {
    let drive = match cloud::open_drive(state, job.station_id).await {
        Ok(drive) => drive,
        Err(error) => return Ok(error.into()),
    };
    // Once an account holds one of its photos, an inspection stays under that root directory.
    let names = sqlx::query!(
        r#"SELECT date_directory_name, directory_name, file_names,
                  coalesce(
                      (
                          SELECT root_directory FROM destinations
                          WHERE inspection_id = $1 AND account_key = $2
                      ),
                      cloud_root_directory
                  ) AS "root_directory!"
           FROM inspections JOIN stations USING (station_id)
           WHERE inspection_id = $1"#,
        job.inspection_id,
        drive.account_key,
    )
    .fetch_one(&state.pool)
    .await?;
    let photos = sqlx::query!(
        r#"SELECT photo_id AS "id!", slot AS "slot!: Slot", sha256 AS "sha256!"
           FROM current_photos
           WHERE inspection_id = $1 AND state = 'stored'"#,
        job.inspection_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut attempt = Attempt::default();
    let (mut photo_ids, mut uploads) = (Vec::new(), Vec::new());
    for photo in photos {
        let files = PhotoFiles::new(state, job.station_id, &job.inspection_id, &photo.id);
        match files.read_intact_original(&photo.sha256).await {
            Ok(Some(bytes)) => {
                photo_ids.push(photo.id);
                uploads.push(FileUpload {
                    name: names.file_names[photo.slot as usize].clone(),
                    bytes,
                    sha256: photo.sha256,
                });
            }
            Ok(None) => {
                files.delete_original().await?;
                attempt.lost_photo_ids.push(photo.id);
            }
            Err(error) => {
                let detail = format!("cannot read photo {}: {error}", photo.id);
                attempt.error = Some(DriveError::Internal(detail));
            }
        }
    }
    if uploads.is_empty() {
        return Ok(attempt);
    }

    let root_directory = names.root_directory;
    let directory_path = [
        root_directory.clone(),
        names.date_directory_name,
        names.directory_name,
    ];
    match drive.write_files(&directory_path, &uploads).await {
        Ok(report) => {
            attempt.error = report
                .results
                .iter()
                .find_map(|result| result.clone().err())
                .or(attempt.error);
            attempt.write = Some(DriveWrite {
                drive,
                root_directory,
                photo_ids,
                report,
            });
        }
        Err(error) => attempt.error = Some(error),
    }
    Ok(attempt)
}

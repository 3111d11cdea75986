use std::collections::HashSet;
use std::io;
use std::path::{Path, PathBuf};
use std::time::Duration;

use tokio::fs;
use uuid::Uuid;

use super::PhotoFiles;
use super::files::{ORIGINALS_DIRECTORY, THUMBNAILS_DIRECTORY, ignore_not_found};
use super::thumbnail::save_thumbnail;
use crate::state::AppState;

/// A younger file without a row may be a thumbnail that is being written.
const MIN_ORPHAN_AGE: Duration = Duration::from_secs(60 * 60);

/// Deletes the files of an inspection's archived photos, except a thumbnail of each current one.
pub async fn delete_archived_originals(
    state: &AppState,
    station_id: Uuid,
    inspection_id: &str,
) -> anyhow::Result<()> {
    let photos = sqlx::query!(
        r#"SELECT photo_id, photo_id IN (
                      SELECT photo_id FROM current_photos WHERE inspection_id = $1
                  ) AS "is_current!"
           FROM photos
           WHERE inspection_id = $1 AND state = 'archived'"#,
        inspection_id,
    )
    .fetch_all(&state.pool)
    .await?;
    for photo in photos {
        let files = PhotoFiles::new(state, station_id, inspection_id, &photo.photo_id);
        if photo.is_current {
            save_thumbnail(&files).await?;
        } else {
            ignore_not_found(fs::remove_file(&files.thumbnail_path).await)?;
        }
        files.delete_original().await?;
    }
    Ok(())
}

pub async fn delete_station_files(state: &AppState, station_id: Uuid) -> io::Result<()> {
    for kind in [ORIGINALS_DIRECTORY, THUMBNAILS_DIRECTORY] {
        let directory = state
            .config
            .photos
            .photo_directory
            .join(kind)
            .join(station_id.to_string());
        ignore_not_found(fs::remove_dir_all(directory).await)?;
    }
    Ok(())
}

/// Deletes the files that no unarchived photo needs, such as those of deleted drafts.
pub async fn delete_orphaned_files(state: AppState) -> anyhow::Result<()> {
    let originals_directory = state
        .config
        .photos
        .photo_directory
        .join(ORIGINALS_DIRECTORY);
    for station_directory in list_paths(&originals_directory).await? {
        let directory_name = station_directory
            .file_name()
            .unwrap_or_default()
            .to_string_lossy();
        if let Ok(station_id) = directory_name.parse() {
            delete_station_orphans(&state, station_id, &station_directory).await?;
        }
    }
    Ok(())
}

async fn delete_station_orphans(
    state: &AppState,
    station_id: Uuid,
    directory: &Path,
) -> anyhow::Result<()> {
    // A row is committed before its file is created, so the files are listed first.
    let paths = list_paths(directory).await?;
    let photos = sqlx::query!(
        "SELECT inspection_id, photo_id FROM photos WHERE station_id = $1 AND state <> 'archived'
         UNION ALL
         SELECT inspection_id, photo_id FROM photos JOIN delivery_jobs job USING (inspection_id)
         WHERE job.station_id = $1",
        station_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let needed_paths: HashSet<PathBuf> = photos
        .into_iter()
        .filter_map(|photo| {
            Some(
                PhotoFiles::new(state, station_id, &photo.inspection_id?, &photo.photo_id?)
                    .original_path,
            )
        })
        .collect();

    for path in paths.iter().filter(|path| !needed_paths.contains(*path)) {
        let Some(metadata) = ignore_not_found(fs::metadata(path).await)? else {
            continue;
        };
        if metadata.modified()?.elapsed().unwrap_or_default() > MIN_ORPHAN_AGE {
            ignore_not_found(fs::remove_file(path).await)?;
        }
    }
    Ok(())
}

async fn list_paths(directory: &Path) -> io::Result<Vec<PathBuf>> {
    let mut paths = Vec::new();
    if let Some(mut entries) = ignore_not_found(fs::read_dir(directory).await)? {
        while let Some(entry) = entries.next_entry().await? {
            paths.push(entry.path());
        }
    }
    Ok(paths)
}

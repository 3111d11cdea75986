//! The transactions that end a lease.

use chrono::TimeDelta;
use sqlx::{PgConnection, PgExecutor, PgPool};

use super::attempt::{Attempt, DriveWrite};
use super::delay::{DeliveryDelayReason, Schedule};
use super::queue::{Job, discard_confirmations_of_other_accounts};
use crate::inspections::{lock_station, record_changes};
use crate::photos::PhotoState;

/// Commits what `attempt` achieved, and schedules the job's next step.
pub(super) async fn record_attempt(
    pool: &PgPool,
    job: &Job,
    attempt: &Attempt,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    lock_station(&mut transaction, job.station_id).await?;
    let lease = sqlx::query!(
        "SELECT attempt_count, is_requeued FROM delivery_jobs
         WHERE inspection_id = $1 AND lease_id = $2
         FOR UPDATE",
        job.inspection_id,
        job.lease_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    // The lease has expired, and its new holder repeats the attempt.
    let Some(lease) = lease else { return Ok(()) };

    if let Some(write) = &attempt.write {
        record_confirmations(&mut transaction, job, write).await?;
    }
    if !attempt.lost_photo_ids.is_empty() {
        request_photos_again(&mut transaction, job, &attempt.lost_photo_ids).await?;
    }
    let states = list_photo_states(&mut *transaction, job).await?;
    let is_complete = states
        .iter()
        .all(|state| matches!(state, PhotoState::Delivered | PhotoState::Archived));
    if is_complete {
        archive_photos(&mut transaction, job).await?;
    }
    let schedule = match &attempt.error {
        Some(error) if !lease.is_requeued => Schedule::after_failure(error, lease.attempt_count),
        _ => Schedule::after_success(is_complete || states.contains(&PhotoState::Stored)),
    };
    release_lease(&mut transaction, job, schedule).await?;
    record_changes(
        &mut transaction,
        job.station_id,
        std::slice::from_ref(&job.inspection_id),
    )
    .await?;
    transaction.commit().await
}

/// Deletes the job of an archived inspection, unless a retake has arrived meanwhile.
pub(super) async fn finish_job(pool: &PgPool, job: &Job) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    lock_station(&mut transaction, job.station_id).await?;
    if is_archived(&mut *transaction, job).await? {
        // A losing retake that arrived after the winner would count towards the storage limit.
        archive_photos(&mut transaction, job).await?;
        sqlx::query!(
            "DELETE FROM delivery_jobs WHERE inspection_id = $1 AND lease_id = $2",
            job.inspection_id,
            job.lease_id
        )
        .execute(&mut *transaction)
        .await?;
    } else {
        release_lease(&mut transaction, job, Schedule::after_success(true)).await?;
    }
    transaction.commit().await
}

pub(super) async fn is_archived(executor: impl PgExecutor<'_>, job: &Job) -> sqlx::Result<bool> {
    let states = list_photo_states(executor, job).await?;
    Ok(states.iter().all(|state| *state == PhotoState::Archived))
}

async fn list_photo_states(
    executor: impl PgExecutor<'_>,
    job: &Job,
) -> sqlx::Result<Vec<PhotoState>> {
    sqlx::query_scalar!(
        r#"SELECT state AS "state!: PhotoState" FROM current_photos WHERE inspection_id = $1"#,
        job.inspection_id
    )
    .fetch_all(executor)
    .await
}

async fn archive_photos(transaction: &mut PgConnection, job: &Job) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE photos SET state = 'archived' WHERE inspection_id = $1 AND state <> 'archived'",
        job.inspection_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn record_confirmations(
    transaction: &mut PgConnection,
    job: &Job,
    write: &DriveWrite,
) -> sqlx::Result<()> {
    let DriveWrite { drive, report, .. } = write;
    let (photo_ids, remote_ids): (Vec<String>, Vec<String>) =
        std::iter::zip(&write.photo_ids, &report.results)
            .filter_map(|(photo_id, result)| Some((photo_id.clone(), result.clone().ok()?)))
            .unzip();
    if photo_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO destinations (
             inspection_id, account_key, provider, account_label, root_directory, display_path,
             web_url
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (inspection_id, account_key) DO UPDATE SET display_path = $6, web_url = $7",
        job.inspection_id,
        drive.account_key,
        drive.provider as _,
        drive.account_label,
        write.root_directory,
        report.display_path,
        report.web_url,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE photos SET state = 'delivered', account_key = $2, remote_id = confirmed.remote_id
         FROM unnest($3::text[], $4::text[]) AS confirmed (photo_id, remote_id)
         WHERE inspection_id = $1 AND photos.photo_id = confirmed.photo_id",
        job.inspection_id,
        drive.account_key,
        &photo_ids,
        &remote_ids,
    )
    .execute(&mut *transaction)
    .await?;
    // The station may have linked another account during the write.
    discard_confirmations_of_other_accounts(transaction, job.station_id).await
}

async fn request_photos_again(
    transaction: &mut PgConnection,
    job: &Job,
    photo_ids: &[String],
) -> sqlx::Result<()> {
    tracing::warn!(
        job.inspection_id,
        ?photo_ids,
        "stored photos are missing or corrupt"
    );
    sqlx::query!(
        "UPDATE photos SET state = 'receiving' WHERE inspection_id = $1 AND photo_id = ANY($2)",
        job.inspection_id,
        photo_ids
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn release_lease(
    transaction: &mut PgConnection,
    job: &Job,
    schedule: Schedule,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE delivery_jobs
         SET lease_id = NULL, due_at = now() + make_interval(secs => $3), attempt_count = $4,
             delay_reason = $5
         WHERE inspection_id = $1 AND lease_id = $2",
        job.inspection_id,
        job.lease_id,
        schedule.delay.map(TimeDelta::as_seconds_f64),
        schedule.attempt_count,
        schedule.delay_reason as Option<DeliveryDelayReason>,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

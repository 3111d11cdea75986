use std::collections::HashMap;
use std::time::Duration;

use tokio::task::{self, JoinSet};
use tokio::time::{Instant, sleep, timeout_at};
use uuid::Uuid;

use super::attempt::write_stored_photos;
use super::outcome::{finish_job, is_archived, record_attempt};
use super::queue::{Job, claim_job};
use crate::cloud::DriveError;
use crate::photos;
use crate::state::AppState;

/// Each running job holds up to eight photos in memory.
const MAX_JOB_COUNT: usize = 32;
/// Keeps a station whose drive stalls from occupying the worker.
const MAX_JOB_COUNT_PER_STATION: usize = 3;
/// Finds jobs whose backoff or lease has ended, and covers lost notifications.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// In multiples of `DRIVE_TIMEOUT_SECONDS`. An attempt always ends before its lease does.
const ATTEMPT_TIMEOUT_FACTOR: u32 = 3;
const LEASE_DURATION_FACTOR: u32 = 4;

/// Runs due jobs until shutdown, and then waits for those in progress.
pub async fn run_worker(state: AppState) {
    let drive_timeout = Duration::from_secs(state.config.cloud.drive_timeout_seconds);
    let mut tasks = JoinSet::new();
    let mut station_ids = HashMap::<task::Id, Uuid>::new();
    while !state.shutdown.is_cancelled() {
        if tasks.len() < MAX_JOB_COUNT {
            let deadline = Instant::now() + drive_timeout * ATTEMPT_TIMEOUT_FACTOR;
            let lease_duration = drive_timeout * LEASE_DURATION_FACTOR;
            match claim_job(
                &state.pool,
                lease_duration,
                &list_saturated_stations(&station_ids),
            )
            .await
            {
                Ok(Some(job)) => {
                    let station_id = job.station_id;
                    station_ids.insert(
                        tasks.spawn(run_job(state.clone(), job, deadline)).id(),
                        station_id,
                    );
                    continue;
                }
                Ok(None) => {}
                Err(error) => tracing::warn!(%error, "cannot claim a delivery job"),
            }
        }
        tokio::select! {
            Some(result) = tasks.join_next_with_id() => {
                station_ids.remove(&result.map_or_else(|error| error.id(), |(task_id, ())| task_id));
            }
            () = state.events.delivery_wakeup.notified() => {}
            () = sleep(POLL_INTERVAL) => {}
            () = state.shutdown.cancelled() => {}
        }
    }
    while tasks.join_next().await.is_some() {}
}

fn list_saturated_stations(station_ids: &HashMap<task::Id, Uuid>) -> Vec<Uuid> {
    let count_jobs =
        |station_id: &Uuid| station_ids.values().filter(|id| *id == station_id).count();
    station_ids
        .values()
        .filter(|station_id| count_jobs(station_id) >= MAX_JOB_COUNT_PER_STATION)
        .copied()
        .collect()
}

async fn run_job(state: AppState, job: Job, deadline: Instant) {
    if let Err(error) = run_next_step(&state, &job, deadline).await {
        tracing::error!(
            job.inspection_id,
            "delivery step failed, and repeats when its lease expires: {error:#}"
        );
    }
}

/// Every step is idempotent, so a crash at any point costs only the rest of the lease.
async fn run_next_step(state: &AppState, job: &Job, deadline: Instant) -> anyhow::Result<()> {
    if is_archived(&state.pool, job).await? {
        photos::delete_archived_originals(state, job.station_id, &job.inspection_id).await?;
        return Ok(finish_job(&state.pool, job).await?);
    }
    let attempt = match timeout_at(deadline, write_stored_photos(state, job)).await {
        Ok(Ok(attempt)) => attempt,
        Ok(Err(error)) => DriveError::Internal(format!("{error:#}")).into(),
        Err(_) => DriveError::Transient("the attempt timed out".into()).into(),
    };
    if let Some(
        error @ (DriveError::Transient(_) | DriveError::Permanent(_) | DriveError::Internal(_)),
    ) = &attempt.error
    {
        tracing::warn!(job.inspection_id, %error, "delivery attempt failed");
    }
    Ok(record_attempt(&state.pool, job, &attempt).await?)
}

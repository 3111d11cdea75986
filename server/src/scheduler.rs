//! Periodic jobs. Each is idempotent, so every instance runs all of them.

use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;
use crate::{accounts, auth, billing, cloud, inspections, photos, rate_limit};

const EVERY_30_SECONDS: &str = "*/30 * * * * *";
const EVERY_HOUR: &str = "0 0 * * * *";

/// Starts the jobs, and returns a future that stops them at shutdown.
pub async fn start_scheduler(state: AppState) -> anyhow::Result<impl Future<Output = ()>> {
    let jobs = [
        create_job(&state, EVERY_30_SECONDS, billing::reconcile_due_payments)?,
        create_job(&state, EVERY_HOUR, accounts::purge_deleted_accounts)?,
        create_job(&state, EVERY_HOUR, auth::purge_expired_codes)?,
        create_job(&state, EVERY_HOUR, auth::sessions::purge_idle_sessions)?,
        create_job(&state, EVERY_HOUR, cloud::expire_cloud_records)?,
        create_job(&state, EVERY_HOUR, cloud::refresh_yandex_links)?,
        create_job(&state, EVERY_HOUR, inspections::purge_stale_drafts)?,
        create_job(&state, EVERY_HOUR, photos::delete_orphaned_files)?,
        create_job(&state, EVERY_HOUR, rate_limit::purge_expired_counters)?,
    ];
    let mut scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(async move {
        state.shutdown.cancelled().await;
        if let Err(error) = scheduler.shutdown().await {
            tracing::warn!(%error, "cannot stop the scheduler");
        }
    })
}

fn create_job<F, R>(state: &AppState, schedule: &str, run_job: F) -> anyhow::Result<Job>
where
    F: Fn(AppState) -> R + Send + Sync + 'static,
    R: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let state = state.clone();
    Ok(Job::new_async(schedule, move |_, _| {
        let result = run_job(state.clone());
        Box::pin(async move {
            if let Err(error) = result.await {
                tracing::error!(
                    job = std::any::type_name::<F>(),
                    "scheduled job failed: {error:#}"
                );
            }
        })
    })?)
}

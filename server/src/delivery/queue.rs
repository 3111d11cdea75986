use std::time::Duration;

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::inspections::{lock_station, record_changes};

/// A job under a lease.
pub struct Job {
    pub inspection_id: String,
    pub station_id: Uuid,
    pub lease_id: Uuid,
}

/// Records that an accepted inspection has new work. The caller holds the station's lock.
///
/// A job that is running, held or in backoff keeps its schedule, so that eight photos arriving
/// during an outage do not cost eight attempts.
pub async fn schedule_delivery(
    transaction: &mut PgConnection,
    station_id: Uuid,
    inspection_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO delivery_jobs AS job (inspection_id, station_id, due_at) VALUES ($1, $2, now())
         ON CONFLICT (inspection_id) DO UPDATE SET due_at = now()
         WHERE job.due_at IS NULL AND job.delay_reason IS NULL",
        inspection_id,
        station_id,
    )
    .execute(&mut *transaction)
    .await?;
    record_changes(transaction, station_id, &[inspection_id.to_owned()]).await
}

/// Restarts a station's deliveries after its cloud link changed in `transaction`.
pub async fn requeue_station_deliveries(
    transaction: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<()> {
    requeue_deliveries(transaction, station_id, None).await?;
    discard_confirmations_of_other_accounts(transaction, station_id).await
}

/// Makes the job of `inspection_id`, or every job of the station, due now with no failed attempts.
pub async fn requeue_deliveries(
    transaction: &mut PgConnection,
    station_id: Uuid,
    inspection_id: Option<&str>,
) -> sqlx::Result<()> {
    lock_station(transaction, station_id).await?;
    let inspection_ids = sqlx::query_scalar!(
        "UPDATE delivery_jobs
         SET due_at = CASE WHEN lease_id IS NULL THEN now() ELSE due_at END,
             is_requeued = true, attempt_count = 0, delay_reason = NULL
         WHERE station_id = $1 AND ($2::text IS NULL OR inspection_id = $2)
         RETURNING inspection_id",
        station_id,
        inspection_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    record_changes(transaction, station_id, &inspection_ids).await
}

/// An unfinished inspection follows the current link whole, so such photos are delivered again.
pub(super) async fn discard_confirmations_of_other_accounts(
    transaction: &mut PgConnection,
    station_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE photos SET state = 'stored', account_key = NULL, remote_id = NULL
         WHERE station_id = $1 AND state = 'delivered'
           AND account_key <> (SELECT account_key FROM cloud_links WHERE station_id = $1)",
        station_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Leases the job that has been due longest. After `lease_duration` it is due again, for any worker.
pub async fn claim_job(
    pool: &PgPool,
    lease_duration: Duration,
    excluded_station_ids: &[Uuid],
) -> sqlx::Result<Option<Job>> {
    sqlx::query_as!(
        Job,
        r#"UPDATE delivery_jobs
           SET lease_id = gen_random_uuid(), due_at = now() + make_interval(secs => $1),
               is_requeued = false
           WHERE inspection_id = (
               SELECT inspection_id FROM delivery_jobs job
               WHERE due_at <= now() AND station_id <> ALL($2)
                 AND (SELECT deleted_at IS NULL FROM stations WHERE station_id = job.station_id)
               ORDER BY due_at
               LIMIT 1
               FOR UPDATE SKIP LOCKED
           )
           RETURNING inspection_id, station_id, lease_id AS "lease_id!""#,
        lease_duration.as_secs_f64(),
        excluded_station_ids,
    )
    .fetch_optional(pool)
    .await
}

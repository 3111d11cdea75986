//! A write whose response never arrived may still take effect, and would then replace a retake with
//! the older photo. So each such write is recorded before it is sent, and different content for the
//! same file waits until its outcome is known or its record expires.

use sqlx::PgPool;
use uuid::Uuid;

use super::error::{CloudError, CloudResult, ErrorKind};
use super::session::Session;

pub struct PendingWrite {
    pub write_id: Uuid,
    pub checksum: String,
    pub operation_id: Option<String>,
}

pub async fn list_pending_writes(
    session: &Session<'_>,
    remote_id: &str,
) -> sqlx::Result<Vec<PendingWrite>> {
    sqlx::query_as!(
        PendingWrite,
        "SELECT write_id, checksum, operation_id FROM pending_drive_writes
         WHERE station_id = $1 AND remote_id = $2 AND account_key = $3 AND expires_at > now()",
        session.station_id,
        remote_id,
        session.account_key,
    )
    .fetch_all(&session.state.pool)
    .await
}

/// Returns the `write_id`.
pub async fn record_pending_write(
    session: &Session<'_>,
    remote_id: &str,
    checksum: &str,
    operation_id: Option<&str>,
) -> sqlx::Result<Uuid> {
    let config = &session.state.config.cloud;
    let lifetime_seconds = config.drive_timeout_seconds + config.drive_late_write_period_seconds;
    sqlx::query_scalar!(
        "INSERT INTO pending_drive_writes
             (station_id, account_key, remote_id, checksum, operation_id, expires_at)
         VALUES ($1, $2, $3, $4, $5, now() + make_interval(secs => $6))
         RETURNING write_id",
        session.station_id,
        session.account_key,
        remote_id,
        checksum,
        operation_id,
        lifetime_seconds as f64,
    )
    .fetch_one(&session.state.pool)
    .await
}

pub async fn delete_pending_write(session: &Session<'_>, write_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pending_drive_writes WHERE write_id = $1",
        write_id
    )
    .execute(&session.state.pool)
    .await?;
    Ok(())
}

pub async fn purge_expired_writes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM pending_drive_writes WHERE expires_at < now()")
        .execute(pool)
        .await?;
    Ok(())
}

pub fn is_outcome_known<T>(result: &CloudResult<T>) -> bool {
    !matches!(result, Err(error) if error.kind == ErrorKind::OutcomeUnknown)
}

pub fn create_write_pending_error() -> CloudError {
    CloudError::transient("the outcome of a write to the file is not known yet")
}

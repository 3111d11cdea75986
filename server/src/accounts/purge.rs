use uuid::Uuid;

use super::authorship::remove_authors_from_batch;
use crate::state::AppState;
use crate::{cloud, photos};

/// Removes the drive tokens, files and rows of every deleted station, and every deleted user's ID.
pub async fn purge_deleted_accounts(state: AppState) -> anyhow::Result<()> {
    let station_ids =
        sqlx::query_scalar!("SELECT station_id FROM stations WHERE deleted_at IS NOT NULL")
            .fetch_all(&state.pool)
            .await?;
    for station_id in station_ids {
        if let Err(error) = purge_station(&state, station_id).await {
            tracing::error!(%station_id, "cannot purge a deleted station: {error:#}");
        }
    }
    Ok(purge_user_ids(&state).await?)
}

async fn purge_user_ids(state: &AppState) -> sqlx::Result<()> {
    loop {
        let user_ids = sqlx::query_scalar!("SELECT user_id FROM deleted_users")
            .fetch_all(&state.pool)
            .await?;
        if user_ids.is_empty() {
            return Ok(());
        }
        remove_authors_from_batch(&state.pool, &user_ids).await?;
    }
}

/// The row is deleted last, so that the next run repeats a purge that failed or was interrupted.
async fn purge_station(state: &AppState, station_id: Uuid) -> anyhow::Result<()> {
    cloud::revoke_link(state, station_id).await?;
    cloud::delete_station_items(&state.pool, station_id).await?;
    photos::delete_station_files(state, station_id).await?;
    sqlx::query!("DELETE FROM stations WHERE station_id = $1", station_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}

//! Phones cache each inspection with the addresses of its authors, so deleting a user changes every
//! inspection that names them. A removed expert also has such inspections at former stations.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::inspections::record_changes;

/// Takes the lock of `lock_station` on each station that `user_ids` belong to or are authors at.
/// The fixed order keeps concurrent deletions from deadlocking.
pub(super) async fn lock_author_stations(
    transaction: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM stations
         WHERE station_id IN (
             SELECT station_id FROM users WHERE user_id = ANY($1)
             UNION SELECT station_id FROM inspections WHERE expert_id = ANY($1)
             UNION SELECT station_id FROM photos WHERE author_id = ANY($1)
         )
         ORDER BY station_id
         FOR NO KEY UPDATE",
        user_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Makes phones reload the accepted inspections that name one of `user_ids`.
pub(super) async fn record_author_removal(
    transaction: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let stations = sqlx::query!(
        r#"SELECT station_id, array_agg(inspection_id) AS "inspection_ids!"
           FROM inspections JOIN stations USING (station_id)
           WHERE deleted_at IS NULL AND accepted_at IS NOT NULL AND inspection_id IN (
               SELECT inspection_id FROM inspections WHERE expert_id = ANY($1)
               UNION SELECT inspection_id FROM photos WHERE author_id = ANY($1)
           )
           GROUP BY station_id"#,
        user_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for station in stations {
        record_changes(transaction, station.station_id, &station.inspection_ids).await?;
    }
    Ok(())
}

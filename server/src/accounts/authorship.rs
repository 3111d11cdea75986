//! Phones cache each inspection with the addresses of its authors, so deleting a user changes every
//! inspection that names them. A removed expert also has such inspections at former stations.

use sqlx::PgPool;
use uuid::Uuid;

use crate::inspections::{lock_station, record_changes};

/// A whole history in one transaction would hold the station's lock, and its uploads, for a minute.
const BATCH_SIZE: u16 = 200;

/// Removes the deleted users `user_ids` from one batch of inspections.
pub(super) async fn remove_authors_from_batch(
    pool: &PgPool,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    // Without ORDER BY, the planner picks a sequential scan, which reads every row if none matches.
    let stations = sqlx::query!(
        r#"SELECT station_id AS "station_id!", array_agg(inspection_id) AS "inspection_ids!"
           FROM (
               (SELECT station_id, inspection_id FROM inspections
                WHERE expert_id = ANY($1) ORDER BY expert_id LIMIT $2)
               UNION ALL
               (SELECT station_id, inspection_id FROM photos
                WHERE author_id = ANY($1) ORDER BY author_id LIMIT $2)
           ) AS batch
           GROUP BY station_id"#,
        user_ids,
        i64::from(BATCH_SIZE),
    )
    .fetch_all(pool)
    .await?;
    let mut row_count = 0;
    for station in stations {
        remove_authors(pool, station.station_id, &station.inspection_ids, user_ids).await?;
        row_count += station.inspection_ids.len();
    }
    let is_last_batch = row_count < usize::from(BATCH_SIZE);
    if is_last_batch {
        sqlx::query!(
            "DELETE FROM deleted_users WHERE user_id = ANY($1)",
            user_ids
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}

async fn remove_authors(
    pool: &PgPool,
    station_id: Uuid,
    inspection_ids: &[String],
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    lock_station(&mut transaction, station_id).await?;
    let accepted_ids = sqlx::query_scalar!(
        "WITH changed_inspections AS (
             UPDATE inspections SET expert_id = NULL
             WHERE inspection_id = ANY($1) AND expert_id = ANY($2)
         ), changed_photos AS (
             UPDATE photos SET author_id = NULL
             WHERE inspection_id = ANY($1) AND author_id = ANY($2)
         )
         SELECT inspection_id FROM inspections
         WHERE inspection_id = ANY($1) AND accepted_at IS NOT NULL",
        inspection_ids,
        user_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    record_changes(&mut transaction, station_id, &accepted_ids).await?;
    transaction.commit().await
}

use sqlx::PgConnection;
use uuid::Uuid;

use crate::events::{self, Event};

/// Serializes the transactions that change a station's inspections, photos or delivery jobs.
///
/// Each takes this lock before any other, so they cannot deadlock.
pub async fn lock_station(transaction: &mut PgConnection, station_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM stations WHERE station_id = $1 FOR NO KEY UPDATE",
        station_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Gives each accepted inspection in `inspection_ids` the station's next revision, and tells phones.
pub async fn record_changes(
    transaction: &mut PgConnection,
    station_id: Uuid,
    inspection_ids: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH station AS (
             UPDATE stations SET change_counter = change_counter + cardinality($2::text[])
             WHERE station_id = $1
             RETURNING change_counter
         )
         UPDATE inspections
         SET revision = change_counter + 1 - changed.number, updated_at = now()
         FROM station, unnest($2) WITH ORDINALITY AS changed (id, number)
         WHERE inspection_id = changed.id",
        station_id,
        inspection_ids,
    )
    .execute(&mut *transaction)
    .await?;
    events::publish_event(transaction, station_id, Event::InspectionsChanged).await
}

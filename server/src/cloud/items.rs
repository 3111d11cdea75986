//! What the server knows of a drive's directories and files, which saves requests and, on Google
//! Drive, prevents duplicates.

use sqlx::PgPool;
use uuid::Uuid;

use super::session::Session;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "drive_item_state", rename_all = "snake_case")]
pub enum ItemState {
    /// The ID is chosen; a request to create the item may have been sent.
    Reserved,
    Created,
    /// Found by a search, so it may have children that `drive_items` lacks.
    Adopted,
    /// The drive did not find the ID.
    Missing,
    /// In the trash, or no longer writable.
    Unusable,
}

pub struct Item {
    pub parent_id: String,
    pub name: String,
    pub remote_id: String,
    pub state: ItemState,
}

impl Item {
    pub fn exists(&self) -> bool {
        matches!(self.state, ItemState::Created | ItemState::Adopted)
    }
}

pub async fn find_item(
    session: &Session<'_>,
    parent_id: &str,
    name: &str,
) -> sqlx::Result<Option<Item>> {
    sqlx::query_as!(
        Item,
        r#"SELECT parent_id, name, remote_id, state AS "state: _" FROM drive_items
           WHERE account_key = $1 AND parent_id = $2 AND name = $3"#,
        session.account_key,
        parent_id,
        name,
    )
    .fetch_optional(&session.state.pool)
    .await
}

/// Saves `item` unless a concurrent call has saved one under its name, and returns the saved one.
pub async fn save_item(session: &Session<'_>, item: Item) -> sqlx::Result<Item> {
    sqlx::query!(
        "INSERT INTO drive_items (account_key, parent_id, name, remote_id, state, station_id)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (account_key, parent_id, name) DO UPDATE
         SET remote_id = $4, state = $5, station_id = $6, saved_at = now()
         WHERE drive_items.state IN ('missing', 'unusable')",
        session.account_key,
        item.parent_id,
        item.name,
        item.remote_id,
        item.state as ItemState,
        session.station_id,
    )
    .execute(&session.state.pool)
    .await?;
    find_item(session, &item.parent_id, &item.name)
        .await?
        .ok_or(sqlx::Error::RowNotFound)
}

/// Has no effect if a concurrent call has replaced `item`.
pub async fn set_item_state(
    session: &Session<'_>,
    item: &Item,
    state: ItemState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drive_items SET state = $5
         WHERE account_key = $1 AND parent_id = $2 AND name = $3 AND remote_id = $4",
        session.account_key,
        item.parent_id,
        item.name,
        item.remote_id,
        state as ItemState,
    )
    .execute(&session.state.pool)
    .await?;
    Ok(())
}

/// Google does not document how long a generated ID stays valid. After a day, a search reliably
/// finds the item if it was created, so the reservation is no longer needed.
pub async fn expire_reservations(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE drive_items SET state = 'missing'
         WHERE state = 'reserved' AND saved_at < now() - interval '1 day'",
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes a station's rows. Another station's directory that was their parent becomes `Adopted`,
/// so that its children are found by a search instead of being duplicated.
pub async fn delete_station_items(pool: &PgPool, station_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM drive_items WHERE station_id = $1 RETURNING account_key, parent_id
         )
         UPDATE drive_items SET state = 'adopted'
         WHERE state = 'created' AND station_id <> $1
           AND (account_key, remote_id) IN (SELECT account_key, parent_id FROM deleted)",
        station_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

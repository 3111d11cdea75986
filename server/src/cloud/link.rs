//! A station's row of `cloud_links`, and the transitions of its state.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CloudProvider;
use super::error::{CloudError, CloudResult};
use crate::events::{Event, publish_event};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "cloud_link_state", rename_all = "snake_case")]
pub enum CloudLinkState {
    Linked,
    RelinkRequired,
    Full,
}

#[derive(Clone)]
pub struct Link {
    pub station_id: Uuid,
    pub provider: CloudProvider,
    pub state: CloudLinkState,
    pub account_key: String,
    pub account_label: String,
    pub token_id: Uuid,
    pub encrypted_access_token: Vec<u8>,
    pub encrypted_refresh_token: Option<Vec<u8>>,
}

pub async fn load_link(pool: &PgPool, station_id: Uuid) -> sqlx::Result<Option<Link>> {
    sqlx::query_as!(
        Link,
        r#"SELECT station_id, provider AS "provider: _", state AS "state: _", account_key,
                  account_label, token_id, encrypted_access_token, encrypted_refresh_token
           FROM cloud_links WHERE station_id = $1"#,
        station_id,
    )
    .fetch_optional(pool)
    .await
}

/// Sets the state to `relink_required` if `result` says so. If the tokens of `link` have been
/// replaced meanwhile, their rejection says nothing of the current link and becomes transient.
pub async fn record_rejection<T>(
    pool: &PgPool,
    link: &Link,
    result: CloudResult<T>,
) -> CloudResult<T> {
    let error = match result {
        Err(error) if error.requires_relink() => error,
        _ => return result,
    };
    let mut transaction = pool.begin().await?;
    let previous_state = sqlx::query_scalar!(
        r#"SELECT state AS "state: CloudLinkState" FROM cloud_links
           WHERE station_id = $1 AND token_id = $2 FOR UPDATE"#,
        link.station_id,
        link.token_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_link_changed_error)?;
    if previous_state != CloudLinkState::RelinkRequired {
        tracing::info!(station_id = %link.station_id, %error, "the cloud link requires relinking");
        sqlx::query!(
            "UPDATE cloud_links SET state = 'relink_required' WHERE station_id = $1",
            link.station_id
        )
        .execute(&mut *transaction)
        .await?;
        publish_event(&mut *transaction, link.station_id, Event::AccountChanged).await?;
    }
    transaction.commit().await?;
    Err(error)
}

/// Moves the state between `linked` and `full`.
pub async fn record_capacity(
    pool: &PgPool,
    station_id: Uuid,
    account_key: &str,
    new_state: CloudLinkState,
) -> sqlx::Result<()> {
    let update = sqlx::query!(
        "UPDATE cloud_links SET state = $3
         WHERE station_id = $1 AND account_key = $2 AND state NOT IN ($3, 'relink_required')",
        station_id,
        account_key,
        new_state as CloudLinkState,
    )
    .execute(pool)
    .await?;
    if update.rows_affected() > 0 {
        publish_event(pool, station_id, Event::AccountChanged).await?;
    }
    Ok(())
}

pub fn create_link_changed_error() -> CloudError {
    CloudError::transient("the cloud link changed during the call")
}

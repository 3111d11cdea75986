use uuid::Uuid;

use super::CloudProvider;
use super::encryption::decrypt_secret;
use super::error::CloudResult;
use super::link::{Link, load_link};
use super::oauth::OAuth;
use crate::state::AppState;

/// Asks the provider to revoke the station's tokens, then deletes them whatever it answered.
pub async fn revoke_link(state: &AppState, station_id: Uuid) -> anyhow::Result<()> {
    if let Some(link) = load_link(&state.pool, station_id).await? {
        revoke_tokens(state.clone(), link).await;
    }
    sqlx::query!("DELETE FROM cloud_links WHERE station_id = $1", station_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// A failure is only logged: the account's owner can still revoke access at the provider.
pub async fn revoke_tokens(state: AppState, link: Link) {
    if let Err(error) = request_revocation(&state, &link).await {
        tracing::info!(station_id = %link.station_id, %error, "cannot revoke the cloud tokens");
    }
}

async fn request_revocation(state: &AppState, link: &Link) -> CloudResult<()> {
    let access_token = &link.encrypted_access_token;
    let (parameter_name, encrypted_token) = match link.provider {
        CloudProvider::Yandex => ("access_token", access_token),
        // Google revokes all of the account's tokens, which would unlink the other station.
        CloudProvider::Google if is_account_shared(state, link).await? => return Ok(()),
        CloudProvider::Google => (
            "token",
            link.encrypted_refresh_token
                .as_ref()
                .unwrap_or(access_token),
        ),
    };
    let token = decrypt_secret(&state.config, encrypted_token)?;
    OAuth::new(state, link.provider)?
        .revoke_token(parameter_name, &token)
        .await
}

async fn is_account_shared(state: &AppState, link: &Link) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM cloud_links WHERE account_key = $1 AND station_id <> $2)
           AS "is_shared!""#,
        link.account_key,
        link.station_id,
    )
    .fetch_one(&state.pool)
    .await
}

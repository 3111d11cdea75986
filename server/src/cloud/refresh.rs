//! Token refresh. Yandex invalidates a refresh token when it is used, so a lease on the link's row
//! admits one refresh at a time across all instances.

use super::backoff::Backoff;
use super::encryption::{decrypt_secret, encrypt_secret};
use super::error::{CloudError, CloudResult, ErrorKind};
use super::link::{CloudLinkState, Link, create_link_changed_error, load_link, record_rejection};
use super::oauth::{OAuth, Tokens};
use crate::state::AppState;

/// Returns the link with newer tokens than those of `stale_link`, refreshing them unless another
/// caller already has.
pub async fn refresh_link(state: &AppState, stale_link: Link) -> CloudResult<Link> {
    // In its own task, a rotated token is stored even if the caller is cancelled.
    let task = state
        .tasks
        .spawn(wait_for_new_tokens(state.clone(), stale_link));
    task.await
        .map_err(|error| CloudError::transient(format!("the refresh task failed: {error}")))?
}

async fn wait_for_new_tokens(state: AppState, stale_link: Link) -> CloudResult<Link> {
    let mut backoff = Backoff::new(&state.config.cloud);
    loop {
        let link = load_link(&state.pool, stale_link.station_id)
            .await?
            .filter(|link| link.account_key == stale_link.account_key)
            .ok_or_else(create_link_changed_error)?;
        if link.state == CloudLinkState::RelinkRequired {
            return Err(CloudError::new(
                ErrorKind::InvalidGrant,
                "the link's state is relink_required",
            ));
        }
        if link.token_id != stale_link.token_id {
            return Ok(link);
        }
        if acquire_lease(&state, &link).await? {
            let result = replace_tokens(&state, &link).await;
            release_lease(&state, &link).await?;
            result?;
        } else if !backoff.wait_for_retry().await {
            return Err(CloudError::transient(
                "another caller holds the refresh lease",
            ));
        }
    }
}

async fn replace_tokens(state: &AppState, link: &Link) -> CloudResult<()> {
    let tokens = record_rejection(&state.pool, link, request_tokens(state, link).await).await?;
    // This is the only copy of a rotated token, so a dropped database connection must not lose it.
    let mut backoff = Backoff::new(&state.config.cloud);
    loop {
        let result = store_tokens(state, link, &tokens).await;
        if result.is_ok() || !backoff.wait_for_retry().await {
            return Ok(result?);
        }
    }
}

async fn request_tokens(state: &AppState, link: &Link) -> CloudResult<Tokens> {
    let Some(encrypted_token) = &link.encrypted_refresh_token else {
        return Err(CloudError::new(
            ErrorKind::InvalidGrant,
            "the link has no refresh token",
        ));
    };
    let refresh_token = decrypt_secret(&state.config, encrypted_token)?;
    OAuth::new(state, link.provider)?
        .refresh_tokens(&refresh_token)
        .await
}

async fn store_tokens(state: &AppState, link: &Link, tokens: &Tokens) -> sqlx::Result<()> {
    let refresh_token = tokens.refresh_token.as_ref();
    sqlx::query!(
        "UPDATE cloud_links
         SET token_id = gen_random_uuid(), encrypted_access_token = $3,
             encrypted_refresh_token = coalesce($4, encrypted_refresh_token),
             issued_at = now(), expires_at = now() + make_interval(secs => $5),
             refresh_lease_expires_at = NULL
         WHERE station_id = $1 AND token_id = $2",
        link.station_id,
        link.token_id,
        encrypt_secret(&state.config, &tokens.access_token),
        refresh_token.map(|token| encrypt_secret(&state.config, token)),
        tokens.lifetime_seconds,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn acquire_lease(state: &AppState, link: &Link) -> sqlx::Result<bool> {
    let config = &state.config.cloud;
    // Covers the request, its retries, and the retries of `store_tokens`.
    let lease_duration = config.get_request_timeout() + 2 * config.get_retry_period();
    let update = sqlx::query!(
        "UPDATE cloud_links SET refresh_lease_expires_at = now() + make_interval(secs => $3)
         WHERE station_id = $1 AND token_id = $2 AND state <> 'relink_required'
           AND (refresh_lease_expires_at IS NULL OR refresh_lease_expires_at < now())",
        link.station_id,
        link.token_id,
        lease_duration.as_secs_f64(),
    )
    .execute(&state.pool)
    .await?;
    Ok(update.rows_affected() > 0)
}

async fn release_lease(state: &AppState, link: &Link) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE cloud_links SET refresh_lease_expires_at = NULL
         WHERE station_id = $1 AND token_id = $2",
        link.station_id,
        link.token_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Both Yandex tokens expire together, so a refresh after a 401 would be too late. This refreshes
/// them after a quarter of their lifetime.
pub async fn refresh_yandex_links(state: AppState) -> anyhow::Result<()> {
    let due_links = sqlx::query!(
        "SELECT station_id, token_id FROM cloud_links
         WHERE provider = 'yandex' AND state <> 'relink_required'
           AND now() > issued_at + (expires_at - issued_at) / 4",
    )
    .fetch_all(&state.pool)
    .await?;
    for due_link in due_links {
        let link = load_link(&state.pool, due_link.station_id).await?;
        if let Some(link) = link.filter(|link| link.token_id == due_link.token_id)
            && let Err(error) = refresh_link(&state, link).await
        {
            tracing::warn!(station_id = %due_link.station_id, %error, "scheduled token refresh failed");
        }
    }
    Ok(())
}

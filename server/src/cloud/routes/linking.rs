use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::require_oauth;
use super::settings::{CloudSettings, load_cloud_settings};
use crate::auth::Administrator;
use crate::cloud::CloudProvider;
use crate::cloud::encryption::{decrypt_secret, encrypt_secret};
use crate::cloud::error::{CloudError, CloudResult, ErrorKind};
use crate::cloud::link::load_link;
use crate::cloud::oauth::Tokens;
use crate::cloud::provider::DriveAccount;
use crate::cloud::revocation::revoke_tokens;
use crate::cloud::transport::Transport;
use crate::delivery::requeue_station_deliveries;
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, ErrorCode, Json, Problem};
use crate::inspections::lock_station;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CloudLinkRequest {
    completion_code: Uuid,
}

struct NewLink {
    provider: CloudProvider,
    account_key: String,
    account_label: String,
    tokens: Tokens,
}

/// Links the drive that the caller has authorized, replacing the station's current link.
#[utoipa::path(post, path = "/cloud/link", request_body = CloudLinkRequest,
    responses((status = OK, body = CloudSettings)))]
pub(super) async fn complete_cloud_link(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Json(request): Json<CloudLinkRequest>,
) -> ApiResult<Json<CloudSettings>> {
    let station_id = administrator.station_id;
    let link =
        redeem_completion_code(&state, administrator.user_id, request.completion_code).await?;
    let previous_link = load_link(&state.pool, station_id).await?;
    store_link(&state, station_id, &link).await?;
    // Revoking the previous tokens of the same account would end the new ones too.
    if let Some(previous_link) = previous_link
        && previous_link.account_key != link.account_key
    {
        state
            .tasks
            .spawn(revoke_tokens(state.clone(), previous_link));
    }
    Ok(Json(load_cloud_settings(&state, station_id).await?))
}

async fn redeem_completion_code(
    state: &AppState,
    user_id: Uuid,
    completion_code: Uuid,
) -> ApiResult<NewLink> {
    let authorization = sqlx::query!(
        r#"DELETE FROM cloud_authorizations
           WHERE completion_code = $1 AND user_id = $2 AND expires_at > now()
           RETURNING oauth_state, provider AS "provider: CloudProvider",
                     encrypted_code AS "encrypted_code!""#,
        completion_code,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        Problem::new(
            ErrorCode::CloudAuthorizationExpired,
            "completionCode is unknown, used or expired",
        )
    })?;
    let provider = authorization.provider;
    let code = decrypt_secret(&state.config, &authorization.encrypted_code)?;
    let tokens = require_oauth(state, provider)?
        .exchange_code(&code, authorization.oauth_state)
        .await?;
    let account = fetch_account(state, provider, &tokens).await?;
    Ok(NewLink {
        provider,
        account_key: format!("{}:{}", provider.as_str(), account.id),
        account_label: account.label,
        tokens,
    })
}

async fn fetch_account(
    state: &AppState,
    provider: CloudProvider,
    tokens: &Tokens,
) -> CloudResult<DriveAccount> {
    let config = &state.config.cloud;
    let request = state
        .http_client
        .get(provider.get_api().build_account_url(config));
    let response = Transport::new(config, provider)
        .send_with_token(&request, &tokens.access_token)
        .await?;
    provider.get_api().parse_account(response).await
}

async fn store_link(state: &AppState, station_id: Uuid, link: &NewLink) -> ApiResult<()> {
    let refresh_token = link.tokens.refresh_token.as_ref();
    let mut transaction = state.pool.begin().await?;
    lock_station(&mut transaction, station_id).await?;
    sqlx::query!(
        "INSERT INTO cloud_links (station_id, provider, account_key, account_label,
                                  encrypted_access_token, encrypted_refresh_token, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, now() + make_interval(secs => $7))
         ON CONFLICT (station_id) DO UPDATE
         SET provider = $2, account_key = $3, account_label = $4, encrypted_access_token = $5,
             encrypted_refresh_token = $6, expires_at = excluded.expires_at, state = DEFAULT,
             token_id = DEFAULT, issued_at = DEFAULT, refresh_lease_expires_at = NULL",
        station_id,
        link.provider as CloudProvider,
        link.account_key,
        link.account_label,
        encrypt_secret(&state.config, &link.tokens.access_token),
        refresh_token.map(|token| encrypt_secret(&state.config, token)),
        link.tokens.lifetime_seconds,
    )
    .execute(&mut *transaction)
    .await?;
    requeue_station_deliveries(&mut transaction, station_id).await?;
    publish_event(&mut *transaction, station_id, Event::AccountChanged).await?;
    Ok(transaction.commit().await?)
}

impl From<CloudError> for Problem {
    fn from(error: CloudError) -> Self {
        let code = match error.kind {
            ErrorKind::InvalidGrant => ErrorCode::CloudAuthorizationExpired,
            ErrorKind::ScopeMissing => ErrorCode::CloudScopeMissing,
            // Yandex disables the API of an account that is over its quota.
            ErrorKind::AccountUnsupported | ErrorKind::Full => ErrorCode::CloudAccountUnsupported,
            _ => {
                tracing::warn!(%error, "cannot link the drive");
                ErrorCode::CloudUnavailable
            }
        };
        Self::new(code, error.detail)
    }
}

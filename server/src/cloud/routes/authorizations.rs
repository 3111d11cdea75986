use axum::extract::State;
use axum::response::Redirect;
use secrecy::SecretString;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::require_oauth;
use crate::auth::Administrator;
use crate::cloud::CloudProvider;
use crate::cloud::encryption::encrypt_secret;
use crate::http::{ApiResult, Json, Query};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub(super) struct CloudAuthorizationRequest {
    provider: CloudProvider,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct CloudAuthorization {
    /// The provider's consent page. It can be completed once, within 30 minutes.
    authorization_url: String,
}

/// Starts linking a drive.
#[utoipa::path(post, path = "/cloud/authorizations", request_body = CloudAuthorizationRequest,
    responses((status = OK, body = CloudAuthorization)))]
pub(super) async fn create_cloud_authorization(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
    Json(request): Json<CloudAuthorizationRequest>,
) -> ApiResult<Json<CloudAuthorization>> {
    let oauth = require_oauth(&state, request.provider)?;
    let oauth_state = sqlx::query_scalar!(
        "INSERT INTO cloud_authorizations (user_id, provider, expires_at)
         VALUES ($1, $2, now() + interval '30 minutes') RETURNING oauth_state",
        administrator.user_id,
        request.provider as CloudProvider,
    )
    .fetch_one(&state.pool)
    .await?;
    let url = oauth.build_consent_url(administrator.station_id, oauth_state);
    Ok(Json(CloudAuthorization {
        authorization_url: url.into(),
    }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct CallbackQuery {
    state: Option<String>,
    #[param(value_type = Option<String>)]
    code: Option<SecretString>,
    error: Option<String>,
}

/// Receives the provider's redirect, and redirects to the app.
///
/// It links nothing, because whoever gave consent may not be who started the authorization.
#[utoipa::path(get, path = "/cloud/callback", params(CallbackQuery), responses((
    status = SEE_OTHER,
    description = "The query has `completionCode`, or `error`: `denied`, `expired` or `failed`.",
)))]
pub(super) async fn receive_cloud_callback(
    State(state): State<AppState>,
    Query(query): Query<CallbackQuery>,
) -> ApiResult<Redirect> {
    let oauth_state = query.state.and_then(|value| value.parse().ok());
    let (name, value) = match (query.code, query.error.as_deref()) {
        (Some(code), None) => match store_code(&state, oauth_state, &code).await? {
            Some(completion_code) => ("completionCode", completion_code.to_string()),
            None => ("error", "expired".to_owned()),
        },
        (_, Some("access_denied")) => ("error", "denied".to_owned()),
        _ => ("error", "failed".to_owned()),
    };
    let mut app_url = state.config.cloud.app_redirect_url.clone();
    app_url.query_pairs_mut().append_pair(name, &value);
    Ok(Redirect::to(app_url.as_str()))
}

/// Returns the completion code, unless `oauth_state` is unknown, used or expired.
async fn store_code(
    state: &AppState,
    oauth_state: Option<Uuid>,
    code: &SecretString,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"UPDATE cloud_authorizations SET encrypted_code = $2, completion_code = gen_random_uuid()
           WHERE oauth_state = $1 AND completion_code IS NULL AND expires_at > now()
           RETURNING completion_code AS "completion_code!""#,
        oauth_state,
        encrypt_secret(&state.config, code),
    )
    .fetch_optional(&state.pool)
    .await
}

pub async fn purge_expired_authorizations(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM cloud_authorizations WHERE expires_at < now()")
        .execute(pool)
        .await?;
    Ok(())
}

//! The JSON control API, which the parent module documents.

use std::sync::Arc;

use axum::extract::rejection::PathRejection;
use axum::extract::{FromRequestParts, Path, Query, State};
use axum::http::StatusCode;
use axum::http::header::CONTENT_TYPE;
use axum::http::request::Parts;
use axum::response::IntoResponse;
use axum::routing::{get, post, put};
use axum::{Json, Router};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{Decision, FakeAccount, FakeDrive, Fault, Settings};

struct Account(Arc<FakeAccount>);

impl FromRequestParts<Arc<FakeDrive>> for Account {
    type Rejection = PathRejection;

    async fn from_request_parts(
        parts: &mut Parts,
        drive: &Arc<FakeDrive>,
    ) -> Result<Self, PathRejection> {
        let Path(name) = Path::<String>::from_request_parts(parts, drive).await?;
        Ok(Self(drive.get_account(&name)))
    }
}

pub fn build_routes() -> Router<Arc<FakeDrive>> {
    let create_handler = |action: fn(&FakeAccount)| {
        move |Account(account): Account| async move {
            action(&account);
            StatusCode::NO_CONTENT
        }
    };
    Router::new()
        .route("/files", get(list_files))
        .route("/file", get(read_file).delete(remove_path))
        .route(
            "/faults",
            get(list_faults)
                .post(inject_fault)
                .delete(create_handler(FakeAccount::clear_faults)),
        )
        .route("/pause", post(create_handler(FakeAccount::pause_requests)))
        .route(
            "/resume",
            post(create_handler(FakeAccount::resume_requests)),
        )
        .route(
            "/expire-tokens",
            post(create_handler(FakeAccount::expire_tokens)),
        )
        .route(
            "/revoke-tokens",
            post(create_handler(FakeAccount::revoke_tokens)),
        )
        .route("/settings", put(replace_settings))
        .route(
            "/counts",
            get(get_counts).delete(create_handler(FakeAccount::reset_counts)),
        )
        .route("/consent", post(answer_consent))
}

async fn list_files(Account(account): Account) -> impl IntoResponse {
    Json(account.list_files())
}

async fn list_faults(Account(account): Account) -> impl IntoResponse {
    Json(account.lock_state().faults.clone())
}

async fn get_counts(Account(account): Account) -> impl IntoResponse {
    Json(account.get_counts())
}

#[derive(Deserialize)]
struct FileQuery {
    path: String,
    #[serde(default)]
    permanently: bool,
}

async fn read_file(
    Account(account): Account,
    Query(query): Query<FileQuery>,
) -> Result<impl IntoResponse, StatusCode> {
    let bytes = account
        .read_file(&query.path)
        .ok_or(StatusCode::NOT_FOUND)?;
    Ok(([(CONTENT_TYPE, "image/jpeg")], bytes))
}

async fn remove_path(Account(account): Account, Query(query): Query<FileQuery>) -> StatusCode {
    let was_found = if query.permanently {
        account.delete_path(&query.path)
    } else {
        account.trash_path(&query.path)
    };
    if was_found {
        StatusCode::NO_CONTENT
    } else {
        StatusCode::NOT_FOUND
    }
}

async fn inject_fault(Account(account): Account, Json(fault): Json<Fault>) -> StatusCode {
    account.inject_fault(fault);
    StatusCode::NO_CONTENT
}

async fn replace_settings(
    Account(account): Account,
    Json(new_settings): Json<Settings>,
) -> StatusCode {
    account.change_settings(|settings| *settings = new_settings);
    StatusCode::NO_CONTENT
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ConsentRequest {
    authorization_url: String,
    #[serde(default)]
    decision: Decision,
}

async fn answer_consent(
    State(drive): State<Arc<FakeDrive>>,
    Path(account_name): Path<String>,
    Json(request): Json<ConsentRequest>,
) -> Result<Json<Value>, (StatusCode, String)> {
    let callback_url = drive
        .answer_consent(&request.authorization_url, &account_name, request.decision)
        .map_err(|error| (StatusCode::BAD_REQUEST, error.to_string()))?;
    Ok(Json(json!({ "callbackUrl": callback_url })))
}

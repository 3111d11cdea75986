//! Search, for queries of the form `name = 'N' and 'ID' in parents`, with optional `mimeType` and
//! `trashed` terms.

use std::sync::Arc;

use axum::Json;
use axum::extract::{Query, State};
use axum::response::Response;
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use serde_json::json;

use super::errors::{self, ApiResult};
use super::metadata::describe_item;
use crate::fakes::drive::fields::select_fields;
use crate::fakes::drive::{AccountState, Caller, FakeDrive, Operation};

const DEFAULT_FIELDS: &str = "nextPageToken,files(kind,id,name,mimeType)";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SearchQuery {
    q: String,
    fields: Option<String>,
    page_token: Option<String>,
}

struct Filter {
    name: String,
    parent_id: String,
    mime_type: Option<String>,
    includes_trash: bool,
}

pub async fn search_items(
    State(drive): State<Arc<FakeDrive>>,
    caller: Caller,
    Query(query): Query<SearchQuery>,
) -> Response {
    let apply = move |AccountState { tree, settings, .. }: &mut AccountState| -> ApiResult<_> {
        let filter = parse_filter(&query.q).ok_or(errors::INVALID_VALUE)?;
        let indexed_until = Utc::now() - TimeDelta::milliseconds(settings.search_lag_ms);
        let files: Vec<_> = (tree.items.values())
            .filter(|item| item.parent_id == filter.parent_id && item.created_at <= indexed_until)
            .filter(|item| item.name.to_lowercase() == filter.name.to_lowercase())
            .filter(|item| filter.includes_trash || !tree.is_trashed(&item.id))
            .map(|item| describe_item(&drive, tree, &item.id))
            .filter(|file| {
                filter
                    .mime_type
                    .as_deref()
                    .is_none_or(|value| file["mimeType"] == value)
            })
            .collect();
        let page = if settings.has_empty_first_page && query.page_token.is_none() {
            json!({ "files": [], "nextPageToken": "page-2" })
        } else {
            json!({ "files": files })
        };
        Ok(Json(select_fields(
            page,
            query.fields.as_deref().unwrap_or(DEFAULT_FIELDS),
        )))
    };
    caller
        .serve_request(Operation::ReadMetadata, String::new(), apply)
        .await
}

fn parse_filter(query: &str) -> Option<Filter> {
    let (name, rest) = parse_literal(query, "name = ")?;
    let (parent_id, rest) = parse_literal(rest, " and ")?;
    let rest = rest.strip_prefix(" in parents")?;
    let (mime_type, rest) = match parse_literal(rest, " and mimeType = ") {
        Some((mime_type, rest)) => (Some(mime_type), rest),
        None => (None, rest),
    };
    matches!(rest, "" | " and trashed = false").then_some(Filter {
        name,
        parent_id,
        mime_type,
        includes_trash: rest.is_empty(),
    })
}

/// Parses `prefix` and a quoted string, and returns the unescaped string and the rest of `input`.
fn parse_literal<'a>(input: &'a str, prefix: &str) -> Option<(String, &'a str)> {
    let mut characters = input.strip_prefix(prefix)?.strip_prefix('\'')?.chars();
    let mut literal = String::new();
    loop {
        match characters.next()? {
            '\'' => return Some((literal, characters.as_str())),
            '\\' => literal.push(characters.next()?),
            character => literal.push(character),
        }
    }
}

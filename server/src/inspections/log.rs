//! Reading a station's inspections.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::ClientId;
use super::load::{load_inspection, load_inspections};
use super::request::MAX_PLATE_LENGTH;
use super::response::Inspection;
use crate::auth::Member;
use crate::http::{ApiResult, Json, Path, Problem, Query};
use crate::state::AppState;
use crate::validation::{validate_range, validate_text};

const DEFAULT_PAGE_SIZE: u16 = 50;
const MAX_PAGE_SIZE: u16 = 200;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub(super) struct LogQuery {
    /// The page size: 50 by default, at most 200.
    limit: Option<u16>,
    /// Lists the inspections that started before the one with this ID.
    before: Option<ClientId>,
    /// Lists the inspections whose `plateSearchKey` contains this text.
    search: Option<String>,
    /// Lists the earliest changes after this `changeCursor`. Excludes `before` and `search`.
    changed_since: Option<i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct InspectionPage {
    items: Vec<Inspection>,
    /// Whether the page is full, so that another may follow.
    has_more: bool,
    /// The `changedSince` of the next request for changes.
    change_cursor: i64,
}

/// Returns one inspection of the caller's station.
#[utoipa::path(get, path = "/inspections/{id}", responses((status = OK, body = Inspection)), params(("id" = ClientId, Path)))]
pub(super) async fn get_inspection(
    State(state): State<AppState>,
    member: Member,
    Path(id): Path<ClientId>,
) -> ApiResult<Json<Inspection>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_inspection(&state, &mut connection, member.station_id, id.as_str()).await?,
    ))
}

/// Lists the accepted inspections of the caller's station, newest first.
#[utoipa::path(get, path = "/inspections", params(LogQuery), responses((status = OK, body = InspectionPage)))]
pub(super) async fn list_inspections(
    State(state): State<AppState>,
    Member { station_id, .. }: Member,
    Query(query): Query<LogQuery>,
) -> ApiResult<Json<InspectionPage>> {
    let limit = query.limit.unwrap_or(DEFAULT_PAGE_SIZE);
    validate_range("limit", limit, 1..=MAX_PAGE_SIZE)?;
    validate_range(
        "changedSince",
        query.changed_since.unwrap_or(0),
        0..=i64::MAX,
    )?;
    validate_text(
        "search",
        query.search.as_deref().unwrap_or_default(),
        0..=MAX_PLATE_LENGTH,
    )?;
    if query.changed_since.is_some() && (query.before.is_some() || query.search.is_some()) {
        return Err(Problem::invalid_request(
            "changedSince excludes before and search",
        ));
    }

    // Read first: a change that commits during this request is then listed again, not skipped.
    let mut change_cursor = sqlx::query_scalar!(
        "SELECT change_counter FROM stations WHERE station_id = $1",
        station_id
    )
    .fetch_one(&state.pool)
    .await?;
    let inspection_ids = match query.changed_since {
        Some(revision) => {
            let (inspection_ids, last_revision) =
                list_changed_ids(&state.pool, station_id, revision, limit).await?;
            change_cursor = last_revision.unwrap_or(change_cursor);
            inspection_ids
        }
        None => list_page_ids(&state.pool, station_id, &query, limit).await?,
    };
    let mut connection = state.pool.acquire().await?;
    Ok(Json(InspectionPage {
        items: load_inspections(&state, &mut connection, station_id, &inspection_ids).await?,
        has_more: inspection_ids.len() == usize::from(limit),
        change_cursor,
    }))
}

async fn list_page_ids(
    pool: &PgPool,
    station_id: Uuid,
    query: &LogQuery,
    limit: u16,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "SELECT inspection_id FROM inspections
         WHERE station_id = $1 AND accepted_at IS NOT NULL AND strpos(plate_search_key, $2) > 0
           AND (
               length($2) < 3
               OR hash_trigrams(station_id, plate_search_key) @> hash_trigrams($1, $2)
           )
           AND (entry_started_at, inspection_id) < (
               coalesce(
                   (
                       SELECT entry_started_at FROM inspections
                       WHERE station_id = $1 AND inspection_id = $3
                   ),
                   'infinity'
               ),
               $3
           )
         ORDER BY entry_started_at DESC, inspection_id DESC
         LIMIT $4",
        station_id,
        query.search.as_deref().unwrap_or_default(),
        query.before.as_ref().map_or("", ClientId::as_str),
        i64::from(limit),
    )
    // The best index depends on `search`, so PostgreSQL must not reuse a plan.
    .persistent(false)
    .fetch_all(pool)
    .await
}

/// Returns the IDs changed after `revision`, and the greatest revision among them.
async fn list_changed_ids(
    pool: &PgPool,
    station_id: Uuid,
    revision: i64,
    limit: u16,
) -> sqlx::Result<(Vec<String>, Option<i64>)> {
    let rows = sqlx::query!(
        "SELECT inspection_id, revision FROM inspections
         WHERE station_id = $1 AND revision > $2 AND accepted_at IS NOT NULL
         ORDER BY revision
         LIMIT $3",
        station_id,
        revision,
        i64::from(limit),
    )
    .fetch_all(pool)
    .await?;
    let last_revision = rows.last().map(|row| row.revision);
    Ok((
        rows.into_iter().map(|row| row.inspection_id).collect(),
        last_revision,
    ))
}

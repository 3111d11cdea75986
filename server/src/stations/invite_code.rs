use axum::extract::State;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::accounts::{Account, load_account};
use crate::auth::Administrator;
use crate::events::{Event, publish_event};
use crate::http::{ApiResult, Json};
use crate::state::AppState;

/// Omits 0, 1, B, G, I, L, O, S, V and Z, each of which resembles another character.
const ALPHABET: &[u8] = b"ACDEFHJKMNPQRTUWXY23456789";
const CODE_LENGTH: usize = 8;
const CYRILLIC_HOMOGLYPHS: &str = "АСЕНКМРТХУ";
const LATIN_HOMOGLYPHS: &str = "ACEHKMPTXY";

pub(super) fn generate_invite_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}

/// Accepts any case, separators, and letters typed on a Russian keyboard.
pub(super) fn normalize_invite_code(input: &str) -> String {
    input
        .to_uppercase()
        .chars()
        .filter(|character| character.is_alphanumeric())
        .map(convert_homoglyph)
        .collect()
}

fn convert_homoglyph(character: char) -> char {
    std::iter::zip(CYRILLIC_HOMOGLYPHS.chars(), LATIN_HOMOGLYPHS.chars())
        .find(|&(cyrillic, _)| cyrillic == character)
        .map_or(character, |(_, latin)| latin)
}

pub(super) async fn replace_invite_code(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE stations SET invite_code = $2 WHERE station_id = $1",
        station_id,
        generate_invite_code(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Replaces the invite code. Experts who have already joined stay.
#[utoipa::path(post, path = "/station/invite-code", responses((status = OK, body = Account)))]
pub(super) async fn regenerate_invite_code(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
) -> ApiResult<Json<Account>> {
    replace_invite_code(&state.pool, administrator.station_id).await?;
    publish_event(&state.pool, administrator.station_id, Event::AccountChanged).await?;
    Ok(Json(
        load_account(&state.pool, administrator.user_id).await?,
    ))
}

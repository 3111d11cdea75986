use chrono::{DateTime, Offset, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Role;
use crate::cloud::{CloudLinkState, CloudProvider};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Station {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub registry_no: Option<String>,
    pub lat: f64,
    pub lon: f64,
    /// An IANA name, such as `Europe/Moscow`.
    pub time_zone: String,
    /// The current offset of `timeZone`.
    pub utc_offset_minutes: i32,
    /// Null unless the caller is the administrator.
    #[schema(required)]
    pub invite_code: Option<String>,
    pub administrator_email: String,
    pub trial_ends_at: DateTime<Utc>,
    #[schema(required)]
    pub paid_until: Option<DateTime<Utc>>,
    /// Null while no drive is linked, as is `cloudState`.
    #[schema(required)]
    pub cloud_provider: Option<CloudProvider>,
    #[schema(required)]
    pub cloud_state: Option<CloudLinkState>,
    pub cloud_root_directory: String,
}

/// Loads the station as a member with `viewer_role` may see it.
pub async fn load_station(
    executor: impl PgExecutor<'_>,
    station_id: Uuid,
    viewer_role: Role,
) -> anyhow::Result<Station> {
    let row = sqlx::query!(
        r#"SELECT name, registry_no, lat, lon, time_zone, invite_code, trial_ends_at, paid_until,
                  cloud_root_directory, users.email AS administrator_email,
                  cloud_links.provider AS "cloud_provider?: CloudProvider",
                  cloud_links.state AS "cloud_state?: CloudLinkState"
           FROM stations JOIN users USING (station_id) LEFT JOIN cloud_links USING (station_id)
           WHERE station_id = $1 AND users.role = 'admin'"#,
        station_id,
    )
    .fetch_one(executor)
    .await?;
    let time_zone: Tz = row.time_zone.parse()?;
    Ok(Station {
        id: station_id,
        name: row.name,
        registry_no: row.registry_no,
        lat: row.lat,
        lon: row.lon,
        time_zone: row.time_zone,
        utc_offset_minutes: Utc::now()
            .with_timezone(&time_zone)
            .offset()
            .fix()
            .local_minus_utc()
            / 60,
        invite_code: (viewer_role == Role::Admin).then_some(row.invite_code),
        administrator_email: row.administrator_email,
        trial_ends_at: row.trial_ends_at,
        paid_until: row.paid_until,
        cloud_provider: row.cloud_provider,
        cloud_state: row.cloud_state,
        cloud_root_directory: row.cloud_root_directory,
    })
}

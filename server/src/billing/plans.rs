use axum::extract::State;
use chrono::{DateTime, Months, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::BillingConfig;
use crate::auth::Administrator;
use crate::http::{ApiResult, Json};
use crate::state::AppState;
use crate::stations::load_station;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_plan", rename_all = "snake_case")]
pub enum Plan {
    Month,
    Year,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanOffer {
    plan: Plan,
    amount_kopecks: i32,
    /// The station's `paidUntil` if this plan is paid now.
    paid_until: DateTime<Utc>,
}

impl Plan {
    pub fn get_price_kopecks(self, config: &BillingConfig) -> i32 {
        match self {
            Self::Month => config.month_price_kopecks,
            Self::Year => config.year_price_kopecks,
        }
    }

    /// The line item on the bank's page and the receipt. Accounting documents are in Russian.
    pub fn get_description(self) -> &'static str {
        match self {
            Self::Month => "Подписка «Ракурс» на 1 месяц",
            Self::Year => "Подписка «Ракурс» на 1 год",
        }
    }

    /// Adds this plan's calendar months in `time_zone` to the later of now and `paid_until`.
    pub fn extend_paid_until(
        self,
        paid_until: Option<DateTime<Utc>>,
        time_zone: &str,
    ) -> anyhow::Result<DateTime<Utc>> {
        let start = Utc::now().max(paid_until.unwrap_or_default());
        let time_zone: Tz = time_zone.parse()?;
        // With a fixed offset, the sum cannot fall into an hour that daylight saving time skips.
        let local_start = start.with_timezone(&time_zone).fixed_offset();
        let month_count = match self {
            Self::Month => 1,
            Self::Year => 12,
        };
        Ok((local_start + Months::new(month_count)).to_utc())
    }
}

/// Lists the plans that the caller's station can buy.
#[utoipa::path(get, path = "/plans", responses((status = OK, body = Vec<PlanOffer>)))]
pub(super) async fn list_plans(
    State(state): State<AppState>,
    Administrator(administrator): Administrator,
) -> ApiResult<Json<Vec<PlanOffer>>> {
    let station = load_station(&state.pool, administrator.station_id, administrator.role).await?;
    let mut offers = Vec::new();
    for plan in [Plan::Month, Plan::Year] {
        offers.push(PlanOffer {
            plan,
            amount_kopecks: plan.get_price_kopecks(&state.config.billing),
            paid_until: plan.extend_paid_until(station.paid_until, &station.time_zone)?,
        });
    }
    Ok(Json(offers))
}

//! Delivery of accepted inspections to the station's drive, through a job queue in PostgreSQL.

mod attempt;
mod delay;
mod outcome;
mod queue;
mod worker;

pub use delay::DeliveryDelayReason;
pub use queue::{claim_job, requeue_deliveries, requeue_station_deliveries, schedule_delivery};
pub use worker::run_worker;

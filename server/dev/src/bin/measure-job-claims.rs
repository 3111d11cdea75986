//! Part of `npm run bench`. Prints a JSON array with one element per round: the duration in
//! milliseconds of one `claim_job` on each database.

use std::time::{Duration, Instant};

use anyhow::Context;
use clap::Parser;
use futures_util::future::try_join_all;
use rakurs_server::delivery::claim_job;
use sqlx::PgPool;

const LEASE_DURATION: Duration = Duration::from_hours(1);

#[derive(Parser)]
struct Arguments {
    round_count: usize,
    database_urls: Vec<String>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let database_urls = arguments.database_urls.iter();
    let pools = try_join_all(database_urls.map(|url| PgPool::connect(url))).await?;
    let mut rounds = vec![Vec::new(); arguments.round_count];
    for durations_ms in &mut rounds {
        for pool in &pools {
            let start_time = Instant::now();
            let job = claim_job(pool, LEASE_DURATION, &[]).await?;
            durations_ms.push(start_time.elapsed().as_secs_f64() * 1000.0);
            job.context("fewer than round_count jobs are due")?;
        }
    }
    println!("{}", serde_json::to_string(&rounds)?);
    Ok(())
}

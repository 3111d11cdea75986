use std::time::Duration;

use anyhow::Context;
use secrecy::ExposeSecret;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;

/// Testing a connection on every use, the pool's default, adds a round trip to each query.
const MAX_UNTESTED_IDLE_PERIOD: Duration = Duration::from_millis(100);

/// Applies pending migrations and returns the connection pool.
pub async fn open_database(config: &Config) -> anyhow::Result<PgPool> {
    let database_url = config.database_url.expose_secret();
    // A single connection reports why PostgreSQL is unreachable; a pool only times out after 30 s.
    let mut connection = PgConnection::connect(database_url)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;
    Ok(PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_PERIOD {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy(database_url)?)
}

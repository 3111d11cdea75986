use anyhow::{Context, ensure};
use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Connection, PgConnection, Postgres};

/// The database comment that permits `--reset-database`.
const OWNERSHIP_COMMENT: &str = "Created by rakurs-dev";

/// Creates the database if it is missing. With `should_reset`, drops an existing one first.
pub async fn prepare_database(database_url: &str, should_reset: bool) -> anyhow::Result<()> {
    let exists = Postgres::database_exists(database_url)
        .await
        .context("cannot connect to PostgreSQL (start it, or set DATABASE_URL)")?;
    if exists && !should_reset {
        return Ok(());
    }
    if exists {
        drop_own_database(database_url).await?;
    }
    create_own_database(database_url)
        .await
        .context("cannot create the database at DATABASE_URL")
}

/// Fails if a station has a member outside example.com, the domain of the test logins.
pub async fn verify_no_real_stations(database_url: &str) -> anyhow::Result<()> {
    let mut connection = PgConnection::connect(database_url).await?;
    let station_count: i64 = sqlx::query_scalar(
        "SELECT count(DISTINCT station_id) FROM users WHERE email NOT LIKE '%@example.com'",
    )
    .fetch_one(&mut connection)
    .await?;
    ensure!(
        station_count == 0,
        "the database holds {station_count} station(s) with members outside example.com"
    );
    Ok(connection.close().await?)
}

async fn create_own_database(database_url: &str) -> sqlx::Result<()> {
    Postgres::create_database(database_url).await?;
    let mut connection = PgConnection::connect(database_url).await?;
    // COMMENT takes no parameters, so PostgreSQL quotes the name and the text.
    let statement: String =
        sqlx::query_scalar("SELECT format('COMMENT ON DATABASE %I IS %L', current_database(), $1)")
            .bind(OWNERSHIP_COMMENT)
            .fetch_one(&mut connection)
            .await?;
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    connection.close().await
}

async fn drop_own_database(database_url: &str) -> anyhow::Result<()> {
    let mut connection = PgConnection::connect(database_url).await?;
    let (name, comment): (String, Option<String>) = sqlx::query_as(
        "SELECT datname::text, shobj_description(oid, 'pg_database')
         FROM pg_database WHERE datname = current_database()",
    )
    .fetch_one(&mut connection)
    .await?;
    connection.close().await?;
    ensure!(
        comment.as_deref() == Some(OWNERSHIP_COMMENT),
        "--reset-database refused: rakurs-dev did not create the database {name:?}"
    );
    Ok(Postgres::force_drop_database(database_url).await?)
}

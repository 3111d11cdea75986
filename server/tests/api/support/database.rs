//! Databases on the PostgreSQL server that `DATABASE_URL` names.
//!
//! `DROP DATABASE` waits for a checkpoint, which takes longer than most tests. So tests reuse the
//! databases `rakurs_test_1`, `rakurs_test_2` and so on, one test at a time in each.

use sqlx::migrate::{MigrateDatabase, Migrator};
use sqlx::{Connection, PgConnection, Postgres};
use url::Url;

static MIGRATOR: Migrator = sqlx::migrate!();

/// Ends any query that the previous test's server left running.
const TERMINATE_OTHER_CONNECTIONS: &str = "
    SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()";

/// `stations` is last, because the foreign key of `users` does not cascade.
const DELETE_ALL_ROWS: &str = "
    DO $$ BEGIN EXECUTE (
        SELECT string_agg(format('DELETE FROM %I', tablename), ';' ORDER BY tablename = 'stations')
        FROM pg_tables WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'
    ); END $$";

pub fn build_database_url(database_name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres:///".into());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is a URL");
    url.set_path(&format!("/{database_name}"));
    url.query_pairs_mut()
        .append_pair("options[synchronous_commit]", "off");
    url.into()
}

/// Returns the URL of a migrated database without rows, which no other running test uses.
pub async fn acquire_database() -> String {
    let url = build_database_url(&format!("rakurs_test_{}", lock_database_number().await));
    if reset_database(&url).await.is_err() {
        // The database does not exist yet, or has the migrations of another revision.
        Postgres::force_drop_database(&url).await.unwrap();
        Postgres::create_database(&url).await.unwrap();
        reset_database(&url).await.unwrap();
    }
    url
}

async fn lock_database_number() -> i32 {
    let mut connection = PgConnection::connect(&build_database_url("postgres"))
        .await
        .expect("PostgreSQL is running at DATABASE_URL");
    let query = sqlx::query_scalar(
        "SELECT number FROM generate_series(1, 1000) AS number
         WHERE pg_try_advisory_lock(hashtext('rakurs_test'), number) LIMIT 1",
    );
    let number = query.fetch_one(&mut connection).await.unwrap();
    // A task holds the lock until the test's runtime ends, and with it every server of the test.
    tokio::spawn(async move {
        let _connection = connection;
        std::future::pending::<()>().await;
    });
    number
}

async fn reset_database(url: &str) -> sqlx::Result<()> {
    let mut connection = PgConnection::connect(url).await?;
    sqlx::raw_sql(TERMINATE_OTHER_CONNECTIONS)
        .execute(&mut connection)
        .await?;
    MIGRATOR.run(&mut connection).await?;
    sqlx::raw_sql(DELETE_ALL_ROWS)
        .execute(&mut connection)
        .await?;
    connection.close().await
}

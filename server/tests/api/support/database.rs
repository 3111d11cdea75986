use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;
use uuid::Uuid;

/// An empty database on the server that `DATABASE_URL` names, dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres:///".into());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is a URL");
        url.set_path(&format!("/rakurs_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str())
            .await
            .expect("PostgreSQL is running at DATABASE_URL");
        Self { url: url.into() }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // The test's runtime cannot block on a future, so another thread does.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build()
                    .unwrap();
                runtime
                    .block_on(Postgres::force_drop_database(&self.url))
                    .unwrap();
            });
        });
    }
}

use std::sync::Arc;

use rakurs_dev::config::build_dev_config;
use rakurs_dev::fakes::Fakes;
use rakurs_dev::mailer::ConsoleMailer;
use rakurs_server::application::Application;
use rakurs_server::auth::Role;
use rakurs_server::auth::sessions::create_session;
use rakurs_server::config::Config;
use rakurs_server::mail::Mailer;
use rakurs_server::state::AppState;
use tempfile::TempDir;
use tokio::net::TcpListener;
use url::Url;
use uuid::Uuid;

use super::{TestClient, acquire_database};

/// The production application, with its own database, photo directory and fakes.
pub struct TestApp {
    pub state: AppState,
    pub fakes: Fakes,
    pub mailer: Arc<ConsoleMailer>,
    pub anonymous: TestClient,
    _photo_directory: TempDir,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    pub async fn start_with_config(change_config: impl FnOnce(&mut Config)) -> Self {
        let database_url = acquire_database().await;
        let photo_directory = TempDir::new().unwrap();
        let (fakes_listener, fakes_url) = bind_listener().await;
        let fakes = Fakes::start(fakes_listener, fakes_url, None).await.unwrap();
        let (listener, base_url) = bind_listener().await;
        let mut config =
            build_dev_config(&database_url, &base_url, &fakes.url, photo_directory.path());
        config.database_pool_size = 5;
        change_config(&mut config);
        let mailer = Arc::new(ConsoleMailer::default());
        let state = Application::start(config, mailer.clone(), listener)
            .await
            .unwrap()
            .state;
        let anonymous = TestClient {
            http_client: state.http_client.clone(),
            base_url,
            token: None,
            user_id: Uuid::nil(),
            station_id: Uuid::nil(),
        };
        Self {
            state,
            fakes,
            mailer,
            anonymous,
            _photo_directory: photo_directory,
        }
    }

    /// Starts another server on the same database and photo directory, and returns its address.
    pub async fn start_second_instance(&self) -> (Application, Url) {
        start_instance(self.state.config.clone(), self.mailer.clone()).await
    }

    /// Signs in a new user who has no station.
    pub async fn create_user(&self) -> TestClient {
        self.insert_user(None).await
    }

    /// Signs in the administrator of a new station in its trial.
    pub async fn create_administrator(&self) -> TestClient {
        let station_id = sqlx::query_scalar(
            "INSERT INTO stations (name, lat, lon, time_zone, invite_code, trial_ends_at)
             VALUES ('ПТО «Северный»', 55.879412, 37.545108, 'Europe/Moscow',
                     upper(left(gen_random_uuid()::text, 8)), now() + interval '30 days')
             RETURNING station_id",
        );
        let station_id = station_id.fetch_one(&self.state.pool).await.unwrap();
        self.insert_user(Some((station_id, Role::Admin))).await
    }

    /// Signs in a new expert of the station of `administrator`.
    pub async fn create_expert(&self, administrator: &TestClient) -> TestClient {
        self.insert_user(Some((administrator.station_id, Role::Expert)))
            .await
    }

    /// Runs SQL, typically to move a timestamp instead of waiting for it.
    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.state.pool).await.unwrap();
    }

    async fn insert_user(&self, membership: Option<(Uuid, Role)>) -> TestClient {
        let user_id = Uuid::new_v4();
        let (station_id, role) = membership.unzip();
        sqlx::query("INSERT INTO users (user_id, email, station_id, role) VALUES ($1, $2, $3, $4)")
            .bind(user_id)
            .bind(format!("{user_id}@example.com"))
            .bind(station_id)
            .bind(role)
            .execute(&self.state.pool)
            .await
            .unwrap();
        let token = Some(create_session(&self.state, user_id).await.unwrap());
        TestClient {
            token,
            user_id,
            station_id: station_id.unwrap_or_default(),
            ..self.anonymous.clone()
        }
    }
}

pub async fn start_instance(config: Config, mailer: Arc<dyn Mailer>) -> (Application, Url) {
    let (listener, url) = bind_listener().await;
    let application = Application::start(config, mailer, listener).await;
    (application.unwrap(), url)
}

pub async fn bind_listener() -> (TcpListener, Url) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap())
        .parse()
        .unwrap();
    (listener, url)
}

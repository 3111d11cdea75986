use rakurs_dev::database::{prepare_database, verify_no_real_stations};
use rakurs_dev::fakes::mailbox::MailboxClient;
use rakurs_server::mail::{Mail, Mailer};
use secrecy::ExposeSecret;
use sqlx::migrate::MigrateDatabase;
use sqlx::{Connection, PgConnection, Postgres};
use tokio::runtime::Runtime;
use uuid::Uuid;

use crate::support::{TestApp, build_database_url};

/// Names a database that does not exist yet, and drops it with this value.
struct TemporaryDatabase {
    url: String,
}

impl TemporaryDatabase {
    fn new() -> Self {
        let url = build_database_url(&format!("rakurs_test_{}", Uuid::new_v4().simple()));
        Self { url }
    }
}

impl Drop for TemporaryDatabase {
    fn drop(&mut self) {
        // The test's runtime cannot block on a future, so another thread does.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let deletion = Postgres::force_drop_database(&self.url);
                Runtime::new().unwrap().block_on(deletion).unwrap();
            });
        });
    }
}

/// Fails when the table already exists.
async fn create_table(database: &TemporaryDatabase) -> sqlx::Result<()> {
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    sqlx::query("CREATE TABLE marker ()")
        .execute(&mut connection)
        .await?;
    Ok(())
}

async fn create_dev_database() -> TemporaryDatabase {
    let database = TemporaryDatabase::new();
    prepare_database(&database.url, false).await.unwrap();
    create_table(&database).await.unwrap();
    database
}

#[tokio::test]
async fn restart_keeps_the_database() {
    let database = create_dev_database().await;

    prepare_database(&database.url, false).await.unwrap();

    assert!(create_table(&database).await.is_err());
}

#[tokio::test]
async fn reset_empties_a_database_that_the_dev_server_created() {
    let database = create_dev_database().await;

    prepare_database(&database.url, true).await.unwrap();

    assert!(create_table(&database).await.is_ok());
}

#[tokio::test]
async fn reset_refuses_any_other_database() {
    let database = TemporaryDatabase::new();
    Postgres::create_database(&database.url).await.unwrap();
    create_table(&database).await.unwrap();

    let error = prepare_database(&database.url, true).await.unwrap_err();

    assert!(error.to_string().contains("did not create"), "{error}");
    assert!(create_table(&database).await.is_err());
}

#[tokio::test]
async fn only_a_member_outside_example_com_makes_a_station_real() {
    let app = TestApp::start().await;
    let database_url = app.state.config.database_url.expose_secret();
    app.create_administrator().await;
    assert!(verify_no_real_stations(database_url).await.is_ok());

    app.execute_sql("UPDATE users SET email = 'admin@station.example'")
        .await;

    assert!(verify_no_real_stations(database_url).await.is_err());
}

#[tokio::test]
async fn mailbox_returns_the_latest_mail_of_a_recipient() {
    let app = TestApp::start().await;
    let mailer = MailboxClient::new(&app.fakes.url).unwrap();
    for (recipient, subject) in [
        ("a@example.com", "1"),
        ("a@example.com", "2"),
        ("b@example.com", "3"),
    ] {
        let mail = Mail {
            recipient: recipient.into(),
            subject: subject.into(),
            body: String::new(),
        };
        mailer.send_mail(mail).await.unwrap();
    }

    let url = format!("{}mail/latest?recipient=a@example.com", app.fakes.url);

    assert_eq!(app.anonymous.get(&url).await.body["subject"], "2");
}

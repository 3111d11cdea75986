use std::process::{ExitStatus, Stdio};

use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader, Lines};
use tokio::net::TcpListener;
use tokio::process::{Child, ChildStdout, Command};
use url::Url;

use crate::support::acquire_database;

/// What the production binary needs in order to start.
pub struct Environment {
    /// Closes every connection. It replaces the SMTP server and the payment gateway.
    pub failing_address: String,
    database_url: String,
    photo_directory: TempDir,
}

impl Environment {
    pub async fn create() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let failing_address = listener.local_addr().unwrap().to_string();
        tokio::spawn(async move { while listener.accept().await.is_ok() {} });
        Self {
            failing_address,
            database_url: acquire_database().await,
            photo_directory: TempDir::new().unwrap(),
        }
    }

    pub fn build_command(&self) -> Command {
        let address = &self.failing_address;
        let mut command = Command::new(env!("CARGO_BIN_EXE_rakurs-server"));
        command
            .env("DATABASE_URL", &self.database_url)
            .env("LISTEN_ADDRESS", "127.0.0.1:0")
            .env("MAIL_FROM", "no-reply@example.com")
            .env("PAYMENT_GATEWAY_TOKEN", "gateway-token")
            .env("PAYMENT_GATEWAY_URL", format!("http://{address}"))
            .env("PHOTO_DIRECTORY", self.photo_directory.path())
            .env("PUBLIC_URL", "https://api.example.com")
            .env("SECRET_KEY", "k".repeat(32))
            .env("SMTP_URL", format!("smtps://{address}"))
            .env_remove("RUST_LOG")
            .kill_on_drop(true);
        command
    }
}

pub struct ServerProcess {
    pub url: Url,
    child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
    _environment: Environment,
}

impl ServerProcess {
    pub async fn start() -> Self {
        let environment = Environment::create().await;
        let mut child = environment
            .build_command()
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let log = read_log_until(&mut log_lines, "listening on port").await;
        let port = log.split_whitespace().last().unwrap();
        Self {
            url: format!("http://127.0.0.1:{port}").parse().unwrap(),
            child,
            log_lines,
            _environment: environment,
        }
    }

    /// Sends the signal, and returns the log up to the start of the shutdown.
    pub async fn request_shutdown(&mut self, signal_name: &str) -> String {
        let script = format!("kill -s {signal_name} {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        read_log_until(&mut self.log_lines, "shutting down").await
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().await.unwrap()
    }
}

async fn read_log_until(lines: &mut Lines<BufReader<ChildStdout>>, message: &str) -> String {
    let mut log = String::new();
    while !log.contains(message) {
        let Some(line) = lines.next_line().await.unwrap() else {
            panic!("the server exited without logging {message:?}: {log}");
        };
        log = format!("{log}{line}\n");
    }
    log
}

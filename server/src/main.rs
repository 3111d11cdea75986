use std::net::SocketAddr;
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use rakurs_server::application::Application;
use rakurs_server::config::Config;
use rakurs_server::config_validation::validate_production_config;
use rakurs_server::mail::{SmtpConfig, SmtpMailer};
use rakurs_server::process::{init_logging, listen_for_shutdown_signal, report_result};
use tokio::net::TcpListener;

/// The Rakurs API server.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    /// The IP address and port that serve plain HTTP to the TLS proxy.
    #[arg(long, env = "LISTEN_ADDRESS", default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    smtp: SmtpConfig,
}

#[tokio::main]
async fn main() -> ExitCode {
    let arguments = Arguments::parse();
    init_logging("warn,rakurs_server=info,tower_http=info");
    report_result(run_server(arguments).await)
}

async fn run_server(arguments: Arguments) -> anyhow::Result<()> {
    validate_production_config(&arguments.config)?;
    let mailer = Arc::new(SmtpMailer::new(arguments.smtp)?);
    let listener = TcpListener::bind(arguments.listen_address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {}", arguments.listen_address))?;
    let port = listener.local_addr()?.port();
    let application = Application::start(arguments.config, mailer, listener).await?;
    let shutdown_signal = listen_for_shutdown_signal()?;
    tracing::info!("listening on port {port}");
    shutdown_signal.await;
    tracing::info!("shutting down");
    application.shut_down().await;
    Ok(())
}

use std::sync::Arc;

use clap::Parser;
use rakurs_server::application::Application;
use rakurs_server::config::Config;
use rakurs_server::mail::{SmtpConfig, SmtpMailer};
use tokio::net::TcpListener;

/// The Rakurs API server.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[arg(long, env = "LISTEN_ADDRESS", default_value = "127.0.0.1:8080")]
    listen_address: std::net::SocketAddr,
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    smtp: SmtpConfig,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    tracing_subscriber::fmt::init();
    let mailer = Arc::new(SmtpMailer::new(arguments.smtp)?);
    let listener = TcpListener::bind(arguments.listen_address).await?;
    let application = Application::start(arguments.config, mailer, listener).await?;
    tokio::signal::ctrl_c().await?;
    application.shut_down().await;
    Ok(())
}

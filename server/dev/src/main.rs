use std::net::IpAddr;
use std::path::PathBuf;
use std::process::ExitCode;
use std::sync::Arc;

use anyhow::Context;
use clap::{Parser, ValueEnum};
use rakurs_dev::config::build_dev_config;
use rakurs_dev::database::{prepare_database, verify_no_real_stations};
use rakurs_dev::fakes::Fakes;
use rakurs_dev::fakes::mailbox::MailboxClient;
use rakurs_server::application::Application;
use rakurs_server::process::{init_logging, listen_for_shutdown_signal, report_result};
use tokio::net::TcpListener;
use url::Url;

const SIGN_IN_CODE_LIMIT: u32 = 1_000_000;

/// The Rakurs API server, with fakes of the services that it calls.
#[derive(Parser)]
struct Arguments {
    /// The API's port. The app's preview uses the one before it, and the fakes the one after.
    #[arg(long, default_value_t = 8082, value_parser = clap::value_parser!(u16).range(2..65535))]
    port: u16,
    /// The IP address to listen on.
    #[arg(long, default_value = "127.0.0.1")]
    host: IpAddr,
    /// The host in the URLs that a browser or phone opens.
    #[arg(long, env, default_value = "127.0.0.1")]
    public_host: String,
    /// The database, which is created if missing.
    #[arg(long, env, hide_env_values = true)]
    #[arg(default_value = "postgres:///rakurs_dev")]
    database_url: String,
    /// Drop the database first. Fails for a database that this program did not create.
    #[arg(long)]
    reset_database: bool,
    /// Serve nothing, and fail if the database holds a station that is not a test login's.
    #[arg(long)]
    verify_no_real_stations: bool,
    /// Holds the photos and the state of the fakes.
    #[arg(long, env, default_value = ".data")]
    data_directory: PathBuf,
    /// Where a drive's consent page returns to. Defaults to the app's preview.
    #[arg(long, env)]
    app_redirect_url: Option<Url>,
    /// Run one component instead of both.
    #[arg(long)]
    only: Option<Component>,
    /// The address of the process that runs with `--only fakes`.
    #[arg(long, requires = "only", required_if_eq("only", "api"))]
    fakes_url: Option<Url>,
}

#[derive(Clone, Copy, PartialEq, ValueEnum)]
enum Component {
    Api,
    Fakes,
}

impl Arguments {
    fn build_public_url(&self, port: u16) -> anyhow::Result<Url> {
        Url::parse(&format!("http://{}:{port}", self.public_host))
            .with_context(|| format!("--public-host {:?} is not a host", self.public_host))
    }

    async fn bind_listener(&self, port: u16) -> anyhow::Result<TcpListener> {
        TcpListener::bind((self.host, port))
            .await
            .with_context(|| format!("cannot listen on {}:{port}", self.host))
    }
}

#[tokio::main]
async fn main() -> ExitCode {
    let arguments = Arguments::parse();
    init_logging("warn");
    if arguments.verify_no_real_stations {
        return report_result(verify_no_real_stations(&arguments.database_url).await);
    }
    report_result(run_components(arguments).await)
}

async fn run_components(arguments: Arguments) -> anyhow::Result<()> {
    let shutdown_signal = listen_for_shutdown_signal()?;
    let fakes_port = arguments.port + 1;
    let fakes_url = match &arguments.fakes_url {
        Some(fakes_url) => fakes_url.clone(),
        None => arguments.build_public_url(fakes_port)?,
    };
    if arguments.only != Some(Component::Api) {
        let listener = arguments.bind_listener(fakes_port).await?;
        let state_directory = arguments.data_directory.join("fakes");
        Fakes::start(listener, fakes_url.clone(), Some(&state_directory)).await?;
    }
    if arguments.only == Some(Component::Fakes) {
        shutdown_signal.await;
        return Ok(());
    }
    let application = start_api(&arguments, &fakes_url).await?;
    shutdown_signal.await;
    application.shut_down().await;
    Ok(())
}

async fn start_api(arguments: &Arguments, fakes_url: &Url) -> anyhow::Result<Application> {
    // Bound first, so that a second start on a busy port cannot reset the database of the first.
    let listener = arguments.bind_listener(arguments.port).await?;
    prepare_database(&arguments.database_url, arguments.reset_database).await?;
    let mut config = build_dev_config(
        &arguments.database_url,
        &arguments.build_public_url(arguments.port)?,
        fakes_url,
        &arguments.data_directory.join("photos"),
    );
    for host in ["localhost", "127.0.0.1", &arguments.public_host] {
        let preview_origin = format!("http://{host}:{}", arguments.port - 1);
        config.allowed_origins.push(preview_origin.parse()?);
    }
    let preview_url = arguments.build_public_url(arguments.port - 1)?;
    let app_redirect_url = arguments.app_redirect_url.clone();
    config.cloud.app_redirect_url = app_redirect_url.unwrap_or(preview_url.join("cloud-callback")?);
    // A test run signs in hundreds of users from one IP address.
    config.rate_limits.sign_in_code_limit_per_ip = SIGN_IN_CODE_LIMIT;
    config.rate_limits.sign_in_code_limit_per_email = SIGN_IN_CODE_LIMIT;
    let mailer = Arc::new(MailboxClient::new(fakes_url)?);
    Application::start(config, mailer, listener).await
}

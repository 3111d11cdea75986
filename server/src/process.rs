//! What the entry points share: logging, signals and the exit status.

use std::io::IsTerminal;
use std::process::ExitCode;

use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

/// Logs to standard output. `RUST_LOG` overrides `default_filter`.
pub fn init_logging(default_filter: &str) {
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_from_default_env().unwrap_or(default_filter.into()))
        .with_ansi(std::io::stdout().is_terminal())
        .init();
}

/// Installs the handlers at once, and returns a future that completes on SIGTERM or SIGINT.
pub fn listen_for_shutdown_signal() -> std::io::Result<impl Future<Output = ()>> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    Ok(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
    })
}

/// Prints an error and its root cause on one line.
pub fn report_result(result: anyhow::Result<()>) -> ExitCode {
    let Err(error) = result else {
        return ExitCode::SUCCESS;
    };
    match error.source() {
        Some(_) => eprintln!("error: {error}: {}", error.root_cause()),
        None => eprintln!("error: {error}"),
    }
    ExitCode::FAILURE
}

//! HTTP servers that speak the protocols of the external services.

pub mod mailbox;
pub mod sbp;

use axum::Router;
use tokio::net::TcpListener;
use url::Url;

/// All fakes, each served under its own path prefix of `url`.
pub struct Fakes {
    pub url: Url,
}

impl Fakes {
    /// Serves the fakes on `listener`, which clients reach at `url`.
    pub async fn start(listener: TcpListener, url: Url) -> anyhow::Result<Self> {
        let router = Router::new()
            .merge(mailbox::build_router())
            .merge(sbp::build_router(&url, None)?);
        tokio::spawn(axum::serve(listener, router).into_future());
        Ok(Self { url })
    }
}

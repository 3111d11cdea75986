//! HTTP servers that speak the protocols of the external services.

pub mod drive;
mod google;
pub mod mailbox;
pub mod sbp;
mod yandex;

use std::path::Path;
use std::sync::Arc;

use axum::Router;
use rakurs_server::cloud::CloudProvider;
use tokio::net::TcpListener;
use url::Url;

use self::drive::FakeDrive;

/// All fakes, each served under its own path prefix of `url`.
pub struct Fakes {
    pub url: Url,
    yandex: Arc<FakeDrive>,
    google: Arc<FakeDrive>,
}

impl Fakes {
    /// Serves the fakes on `listener`, which clients reach at `url`. With a `state_directory`,
    /// their state survives a restart.
    pub async fn start(
        listener: TcpListener,
        url: Url,
        state_directory: Option<&Path>,
    ) -> anyhow::Result<Self> {
        let yandex = FakeDrive::open(CloudProvider::Yandex, &url, state_directory)?;
        let google = FakeDrive::open(CloudProvider::Google, &url, state_directory)?;
        let yandex_routes =
            yandex::start_hosts(yandex.clone(), listener.local_addr()?.ip()).await?;
        let router = Router::new()
            .nest(yandex.url.path(), yandex_routes)
            .nest(google.url.path(), google::build_routes(google.clone()))
            .merge(mailbox::build_router())
            .merge(sbp::build_router(&url, state_directory)?);
        tokio::spawn(axum::serve(listener, router).into_future());
        Ok(Self {
            url,
            yandex,
            google,
        })
    }

    pub fn get_drive(&self, provider: CloudProvider) -> &FakeDrive {
        match provider {
            CloudProvider::Yandex => &self.yandex,
            CloudProvider::Google => &self.google,
        }
    }
}

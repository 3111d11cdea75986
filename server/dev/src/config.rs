use std::path::Path;

use clap::Parser;
use rakurs_server::config::Config;
use url::Url;

use crate::fakes::drive::{CLIENT_ID, CLIENT_SECRET};

/// Builds the production configuration, with every external service pointing at `fakes_url`.
pub fn build_dev_config(
    database_url: &str,
    public_url: &Url,
    fakes_url: &Url,
    photo_directory: &Path,
) -> Config {
    Config::parse_from([
        "rakurs-dev".to_owned(),
        format!("--database-url={database_url}"),
        format!("--public-url={public_url}"),
        "--secret-key=development-secret-key-of-32-characters".to_owned(),
        format!("--photo-directory={}", photo_directory.display()),
        "--drive-retry-period-seconds=5".to_owned(),
        "--drive-late-write-period-seconds=10".to_owned(),
        format!("--yandex-client-id={CLIENT_ID}"),
        format!("--yandex-client-secret={CLIENT_SECRET}"),
        format!("--yandex-oauth-url={fakes_url}yandex"),
        format!("--yandex-api-url={fakes_url}yandex/v1/disk"),
        format!("--yandex-web-url={fakes_url}yandex/client/disk"),
        format!("--google-client-id={CLIENT_ID}"),
        format!("--google-client-secret={CLIENT_SECRET}"),
        format!("--google-authorize-url={fakes_url}google/authorize"),
        format!("--google-oauth-url={fakes_url}google"),
        format!("--google-api-url={fakes_url}google"),
        format!("--payment-gateway-url={fakes_url}sbp/api"),
        format!(
            "--payment-gateway-token={}",
            crate::fakes::sbp::GATEWAY_TOKEN
        ),
    ])
}

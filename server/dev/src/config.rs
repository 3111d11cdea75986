use std::path::Path;

use clap::Parser;
use rakurs_server::config::Config;
use url::Url;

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
        format!("--payment-gateway-url={fakes_url}sbp/api"),
        format!(
            "--payment-gateway-token={}",
            crate::fakes::sbp::GATEWAY_TOKEN
        ),
    ])
}

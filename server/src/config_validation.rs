//! What production requires of a configuration that parses. No message includes a secret.

use std::path::Path;

use anyhow::{Context, ensure};
use secrecy::ExposeSecret;
use url::Url;
use uuid::Uuid;

use crate::config::Config;

const MIN_SECRET_KEY_LENGTH: usize = 32;

pub fn validate_production_config(config: &Config) -> anyhow::Result<()> {
    let key_length = config.secret_key.expose_secret().chars().count();
    ensure!(
        key_length >= MIN_SECRET_KEY_LENGTH,
        "SECRET_KEY has {key_length} characters, expected at least {MIN_SECRET_KEY_LENGTH}"
    );
    ensure!(
        config.public_url.scheme() == "https" && config.public_url.path() == "/",
        "PUBLIC_URL must be an https URL without a path, such as https://api.example.com"
    );
    validate_service_urls(config)?;
    let gateway_token = config.billing.payment_gateway_token.expose_secret();
    ensure!(
        !gateway_token.is_empty() && gateway_token.bytes().all(|byte| byte.is_ascii_graphic()),
        "PAYMENT_GATEWAY_TOKEN must be one or more ASCII characters without spaces"
    );
    let photo_directory = &config.photos.photo_directory;
    write_probe_file(photo_directory)
        .with_context(|| format!("PHOTO_DIRECTORY {photo_directory:?} is not writable"))
}

fn validate_service_urls(config: &Config) -> anyhow::Result<()> {
    for (variable_name, url) in [
        ("YANDEX_OAUTH_URL", &config.cloud.yandex_oauth_url),
        ("YANDEX_API_URL", &config.cloud.yandex_api_url),
        ("YANDEX_WEB_URL", &config.cloud.yandex_web_url),
        ("GOOGLE_AUTHORIZE_URL", &config.cloud.google_authorize_url),
        ("GOOGLE_OAUTH_URL", &config.cloud.google_oauth_url),
        ("GOOGLE_API_URL", &config.cloud.google_api_url),
        ("PAYMENT_GATEWAY_URL", &config.billing.payment_gateway_url),
    ] {
        ensure!(
            is_https_or_loopback(url),
            "{variable_name} must be an https URL, or an http URL on localhost"
        );
    }
    Ok(())
}

fn is_https_or_loopback(url: &Url) -> bool {
    matches!(
        (url.scheme(), url.host_str()),
        ("https", _) | ("http", Some("localhost" | "127.0.0.1" | "[::1]"))
    )
}

fn write_probe_file(directory: &Path) -> std::io::Result<()> {
    std::fs::create_dir_all(directory)?;
    let path = directory.join(format!("probe-{}", Uuid::new_v4()));
    std::fs::write(&path, [])?;
    std::fs::remove_file(path)
}

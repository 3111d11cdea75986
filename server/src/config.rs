use anyhow::Context;
use axum::http::HeaderValue;
use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;
use url::{Origin, Url};

use crate::billing::BillingConfig;
use crate::cloud::CloudConfig;
use crate::photos::PhotoConfig;
use crate::rate_limit::RateLimitConfig;

#[derive(Clone, clap::Parser)]
pub struct Config {
    /// PostgreSQL's address.
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    pub database_url: SecretString,
    /// The most database connections that this instance opens. One only listens for events.
    #[arg(long, env = "DATABASE_POOL_SIZE", default_value_t = 20)]
    #[arg(value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
    /// The address at which phones and cloud providers reach this server.
    #[arg(long, env = "PUBLIC_URL")]
    pub public_url: Url,
    /// At least 32 random characters, from which every signing and encryption key is derived.
    #[arg(long, env = "SECRET_KEY", hide_env_values = true)]
    pub secret_key: SecretString,
    /// Comma-separated origins whose web pages may call the API. The phone app needs none.
    #[arg(long, env = "ALLOWED_ORIGINS", value_delimiter = ',', value_parser = parse_origin)]
    pub allowed_origins: Vec<HeaderValue>,
    /// A JSON request body must arrive within this time. Photo uploads have no such limit.
    #[arg(long, env = "JSON_BODY_TIMEOUT_SECONDS", default_value_t = 30)]
    #[arg(value_parser = clap::value_parser!(u64).range(1..))]
    pub json_body_timeout_seconds: u64,
    #[command(flatten)]
    pub billing: BillingConfig,
    #[command(flatten)]
    pub cloud: CloudConfig,
    #[command(flatten)]
    pub photos: PhotoConfig,
    #[command(flatten)]
    pub rate_limits: RateLimitConfig,
}

impl Config {
    /// Returns a key that is independent of the key for any other `purpose`.
    pub fn derive_key(&self, purpose: &str) -> [u8; 32] {
        compute_hmac(self.secret_key.expose_secret().as_bytes(), purpose)
    }
}

pub fn compute_hmac(key: &[u8], message: &str) -> [u8; 32] {
    let mac = Hmac::<Sha256>::new_from_slice(key).expect("HMAC accepts a key of any length");
    mac.chain_update(message).finalize().into_bytes().into()
}

fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    let origin = Url::parse(text)
        .ok()
        .map(|url| url.origin())
        .filter(Origin::is_tuple);
    let origin = origin.context("expected an origin such as https://example.com")?;
    Ok(origin.ascii_serialization().parse()?)
}

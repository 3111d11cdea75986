use axum::http::HeaderValue;
use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use sha2::Sha256;
use url::Url;

use crate::photos::PhotoConfig;
use crate::rate_limit::RateLimitConfig;

#[derive(Clone, clap::Parser)]
pub struct Config {
    /// PostgreSQL's address.
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    pub database_url: SecretString,
    /// The most database connections that this instance opens.
    #[arg(long, env = "DATABASE_POOL_SIZE", default_value_t = 20)]
    pub database_pool_size: u32,
    /// The address at which phones and cloud providers reach this server.
    #[arg(long, env = "PUBLIC_URL")]
    pub public_url: Url,
    /// At least 32 random characters, from which every signing and encryption key is derived.
    #[arg(long, env = "SECRET_KEY", hide_env_values = true)]
    pub secret_key: SecretString,
    /// Comma-separated origins whose web pages may call the API. The phone app needs none.
    #[arg(long, env = "ALLOWED_ORIGINS", value_delimiter = ',')]
    pub allowed_origins: Vec<HeaderValue>,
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

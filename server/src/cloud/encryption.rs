//! Encrypts tokens and authorization codes at rest. A stored value is its nonce, then its ciphertext.

use chacha20poly1305::aead::{Aead, Generate, KeyInit};
use chacha20poly1305::{XChaCha20Poly1305, XNonce};
use secrecy::{ExposeSecret, SecretString};

use super::error::{CloudError, CloudResult, ErrorKind};
use crate::config::Config;

const KEY_PURPOSE: &str = "cloud-token";
const NONCE_LENGTH: usize = 24;

pub fn encrypt_secret(config: &Config, secret: &SecretString) -> Vec<u8> {
    let nonce = XNonce::generate();
    let ciphertext = create_cipher(config)
        .encrypt(&nonce, secret.expose_secret().as_bytes())
        .expect("a token is within the cipher's length limit");
    [nonce.to_vec(), ciphertext].concat()
}

pub fn decrypt_secret(config: &Config, stored_value: &[u8]) -> CloudResult<SecretString> {
    stored_value
        .split_first_chunk::<NONCE_LENGTH>()
        .and_then(|(nonce, ciphertext)| {
            create_cipher(config).decrypt(nonce.into(), ciphertext).ok()
        })
        .and_then(|plaintext| String::from_utf8(plaintext).ok())
        .map(SecretString::from)
        .ok_or_else(|| {
            CloudError::new(
                ErrorKind::InvalidGrant,
                "the stored token was encrypted with another SECRET_KEY",
            )
        })
}

fn create_cipher(config: &Config) -> XChaCha20Poly1305 {
    XChaCha20Poly1305::new(&config.derive_key(KEY_PURPOSE).into())
}

use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::transport::smtp::client::{Certificate, Tls, TlsParameters};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::{ExposeSecret, SecretString};
use url::Url;

/// The sign-in screen waits for the mail to be sent.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Debug)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}

#[derive(clap::Args)]
pub struct SmtpConfig {
    /// `smtps://user:password@host` for implicit TLS, or `smtp://user:password@host:587` for STARTTLS.
    #[arg(long, env = "SMTP_URL", hide_env_values = true)]
    pub smtp_url: SecretString,
    /// A PEM certificate to trust in addition to the system's, for an SMTP server with a private CA.
    #[arg(long, env = "SMTP_CA_FILE")]
    pub smtp_ca_file: Option<PathBuf>,
    /// The sender of sign-in codes, such as `Rakurs <no-reply@example.com>`.
    #[arg(long, env = "MAIL_FROM")]
    pub mail_from: Mailbox,
}

/// Sends mail over SMTP, and never without TLS.
pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let transport =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is invalid")?
                .tls(build_tls_mode(&config)?)
                .build();
        let sender_address =
            encode_domain(&config.mail_from.email).context("MAIL_FROM is invalid")?;
        Ok(Self {
            transport,
            sender: Mailbox::new(config.mail_from.name, sender_address),
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(encode_domain(&mail.recipient.parse()?)?.into())
            .subject(mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not reply within {SEND_TIMEOUT:?}"))?
            .map_err(redact_smtp_error)?;
        Ok(())
    }
}

/// Overrides lettre's reading of `smtp://`, which is clear text unless the URL asks for TLS.
fn build_tls_mode(config: &SmtpConfig) -> anyhow::Result<Tls> {
    let url = Url::parse(config.smtp_url.expose_secret())?;
    let mut parameters = TlsParameters::builder(url.host_str().unwrap_or_default().to_owned());
    if let Some(path) = &config.smtp_ca_file {
        let pem = std::fs::read(path).context("cannot read SMTP_CA_FILE")?;
        let certificate = Certificate::from_pem(&pem).context("SMTP_CA_FILE is invalid")?;
        parameters = parameters.add_root_certificate(certificate);
    }
    Ok(match url.scheme() {
        "smtps" => Tls::Wrapper(parameters.build()?),
        _ => Tls::Required(parameters.build()?),
    })
}

/// Converts a domain such as `пример.рф` to Punycode, which needs no SMTPUTF8 support.
fn encode_domain(address: &Address) -> anyhow::Result<Address> {
    let domain = idna::domain_to_ascii(address.domain())?;
    Ok(Address::new(address.user(), domain)?)
}

/// The text of an SMTP reply often quotes the recipient, whose address must not be logged.
fn redact_smtp_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("the SMTP server replied with status {status}"),
        None => error.into(),
    }
}

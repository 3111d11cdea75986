use std::sync::{Arc, Mutex};

use rakurs_server::mail::SmtpConfig;
use tempfile::NamedTempFile;
use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncWrite, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::ServerConfig;
use tokio_rustls::rustls::crypto::aws_lc_rs;
use tokio_rustls::rustls::pki_types::PrivatePkcs8KeyDer;

pub const UNKNOWN_RECIPIENT: &str = "unknown@example.com";

#[derive(Clone, Copy, PartialEq)]
pub enum Encryption {
    None,
    StartTls,
    Implicit,
}

type Transcript = Arc<Mutex<String>>;

/// A loopback SMTP server without SMTPUTF8, which records everything that clients send.
pub struct SmtpServer {
    url: String,
    certificate_file: NamedTempFile,
    transcript: Transcript,
}

impl SmtpServer {
    pub async fn start(encryption: Encryption) -> Self {
        let (acceptor, certificate_file) = create_tls_acceptor();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let scheme = if encryption == Encryption::Implicit {
            "smtps"
        } else {
            "smtp"
        };
        let server = Self {
            url: format!("{scheme}://{}", listener.local_addr().unwrap()),
            certificate_file,
            transcript: Transcript::default(),
        };
        let transcript = server.transcript.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(
                    stream,
                    encryption,
                    acceptor.clone(),
                    transcript.clone(),
                ));
            }
        });
        server
    }

    pub fn build_config(&self) -> SmtpConfig {
        SmtpConfig {
            smtp_url: self.url.clone().into(),
            smtp_ca_file: Some(self.certificate_file.path().into()),
            mail_from: "Rakurs <no-reply@example.com>".parse().unwrap(),
        }
    }

    pub fn get_transcript(&self) -> String {
        self.transcript.lock().unwrap().clone()
    }
}

fn create_tls_acceptor() -> (TlsAcceptor, NamedTempFile) {
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let certificate_file = NamedTempFile::new().unwrap();
    std::fs::write(&certificate_file, identity.cert.pem()).unwrap();
    let key = PrivatePkcs8KeyDer::from(identity.signing_key.serialize_der());
    let config = ServerConfig::builder_with_provider(aws_lc_rs::default_provider().into())
        .with_safe_default_protocol_versions()
        .unwrap()
        .with_no_client_auth()
        .with_single_cert(vec![identity.cert.der().clone()], key.into())
        .unwrap();
    (TlsAcceptor::from(Arc::new(config)), certificate_file)
}

async fn serve_connection(
    mut stream: TcpStream,
    encryption: Encryption,
    acceptor: TlsAcceptor,
    transcript: Transcript,
) -> std::io::Result<()> {
    const GREETING: &[u8] = b"220 localhost\r\n";
    if encryption == Encryption::Implicit {
        let mut stream = acceptor.accept(stream).await?;
        stream.write_all(GREETING).await?;
        return answer_commands(stream, encryption, &transcript).await;
    }
    stream.write_all(GREETING).await?;
    answer_commands(&mut stream, encryption, &transcript).await?;
    answer_commands(acceptor.accept(stream).await?, encryption, &transcript).await
}

/// Returns after `STARTTLS`, or when the client disconnects.
async fn answer_commands(
    stream: impl AsyncRead + AsyncWrite + Unpin,
    encryption: Encryption,
    transcript: &Transcript,
) -> std::io::Result<()> {
    let mut lines = BufReader::new(stream).lines();
    let mut is_reading_data = false;
    while let Some(line) = lines.next_line().await? {
        transcript.lock().unwrap().push_str(&format!("{line}\n"));
        let reply = match line.as_str() {
            "." => "250 accepted".to_owned(),
            _ if is_reading_data => continue,
            "DATA" => "354 continue".to_owned(),
            "STARTTLS" => "220 ready".to_owned(),
            _ if line.starts_with("EHLO") && encryption == Encryption::StartTls => {
                "250-localhost\r\n250 STARTTLS".to_owned()
            }
            _ if line.contains(UNKNOWN_RECIPIENT) => format!("550 no mailbox {UNKNOWN_RECIPIENT}"),
            _ => "250 localhost".to_owned(),
        };
        is_reading_data = line == "DATA";
        lines
            .get_mut()
            .write_all(format!("{reply}\r\n").as_bytes())
            .await?;
        if line == "STARTTLS" {
            break;
        }
    }
    Ok(())
}

use rakurs_server::mail::{Mail, Mailer, SmtpConfig, SmtpMailer};

use crate::support::smtp_server::{Encryption, SmtpServer, UNKNOWN_RECIPIENT};

const RECIPIENT: &str = "admin@example.com";

async fn send_mail(config: SmtpConfig, recipient: &str) -> anyhow::Result<()> {
    let mail = Mail {
        recipient: recipient.to_owned(),
        subject: "123456".to_owned(),
        body: "Ваш код".to_owned(),
    };
    SmtpMailer::new(config)?.send_mail(mail).await
}

#[track_caller]
fn assert_received(server: &SmtpServer, expected_line: &str) {
    let transcript = server.get_transcript();
    assert!(
        transcript.lines().any(|line| line == expected_line),
        "{transcript}"
    );
}

#[tokio::test]
async fn sends_mail_over_implicit_tls() {
    let server = SmtpServer::start(Encryption::Implicit).await;

    send_mail(server.build_config(), RECIPIENT).await.unwrap();

    assert_received(&server, "RCPT TO:<admin@example.com>");
    assert_received(&server, "Subject: 123456");
    assert_received(&server, "Content-Type: text/plain; charset=utf-8");
}

#[tokio::test]
async fn upgrades_an_smtp_url_with_starttls() {
    let server = SmtpServer::start(Encryption::StartTls).await;

    send_mail(server.build_config(), RECIPIENT).await.unwrap();

    assert_received(&server, "STARTTLS");
    assert_received(&server, "Subject: 123456");
}

#[tokio::test]
async fn sends_nothing_to_a_server_without_tls() {
    let server = SmtpServer::start(Encryption::None).await;

    let error = send_mail(server.build_config(), RECIPIENT)
        .await
        .unwrap_err();

    assert!(error.to_string().contains("STARTTLS"), "{error}");
    assert!(!server.get_transcript().contains(RECIPIENT));
}

#[tokio::test]
async fn sends_nothing_to_a_server_with_an_untrusted_certificate() {
    let server = SmtpServer::start(Encryption::Implicit).await;
    let config = SmtpConfig {
        smtp_ca_file: None,
        ..server.build_config()
    };

    let error = send_mail(config, RECIPIENT).await.unwrap_err();

    assert!(error.to_string().contains("certificate"), "{error}");
    assert_eq!(server.get_transcript(), "");
}

#[tokio::test]
async fn encodes_a_cyrillic_domain_as_punycode() {
    let server = SmtpServer::start(Encryption::Implicit).await;

    send_mail(server.build_config(), "admin@пример.рф")
        .await
        .unwrap();

    assert_received(&server, "RCPT TO:<admin@xn--e1afmkfd.xn--p1ai>");
}

#[tokio::test]
async fn omits_the_recipient_from_a_rejection_error() {
    let server = SmtpServer::start(Encryption::Implicit).await;

    let error = send_mail(server.build_config(), UNKNOWN_RECIPIENT)
        .await
        .unwrap_err();

    assert_eq!(
        format!("{error:#}"),
        "the SMTP server replied with status 550"
    );
}

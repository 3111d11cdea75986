use std::time::Duration;

use tokio::process::Command;

use super::server_process::Environment;

const EXIT_TIMEOUT: Duration = Duration::from_secs(60);

async fn read_startup_error(command: &mut Command) -> String {
    let result = tokio::time::timeout(EXIT_TIMEOUT, command.output()).await;
    let output = result.expect("the server exits").unwrap();
    assert!(!output.status.success());
    String::from_utf8([output.stdout, output.stderr].concat()).unwrap()
}

#[tokio::test]
async fn missing_variable_is_named() {
    let environment = Environment::create().await;
    for name in [
        "DATABASE_URL",
        "MAIL_FROM",
        "PAYMENT_GATEWAY_TOKEN",
        "PAYMENT_GATEWAY_URL",
        "PHOTO_DIRECTORY",
        "PUBLIC_URL",
        "SECRET_KEY",
        "SMTP_URL",
    ] {
        let output = read_startup_error(environment.build_command().env_remove(name)).await;

        let (error, _usage) = output.split_once("Usage:").unwrap();
        assert!(error.contains(name), "{name}: {error}");
    }
}

#[tokio::test]
async fn invalid_variable_is_named() {
    let environment = Environment::create().await;
    for (name, value) in [
        ("ALLOWED_ORIGINS", "*"),
        ("DATABASE_POOL_SIZE", "1"),
        ("DATABASE_URL", "not a URL"),
        ("DRIVE_TIMEOUT_SECONDS", "0"),
        ("LISTEN_ADDRESS", "8080"),
        ("MAIL_FROM", "no-reply"),
        ("MONTH_PRICE_KOPECKS", "0"),
        ("PAYMENT_GATEWAY_TOKEN", ""),
        ("PAYMENT_GATEWAY_URL", "http://gateway.example.com"),
        ("PHOTO_DIRECTORY", "Cargo.toml/photos"),
        ("PUBLIC_URL", "http://api.example.com"),
        ("PUBLIC_URL", "https://example.com/api"),
        ("SECRET_KEY", &"k".repeat(31)),
        ("SMTP_URL", "not a URL"),
        ("UPLOAD_IDLE_TIMEOUT_SECONDS", "0"),
    ] {
        let error = read_startup_error(environment.build_command().env(name, value)).await;

        assert!(
            error.lines().next().unwrap().contains(name),
            "{name}: {error}"
        );
    }
}

#[tokio::test]
async fn error_never_prints_a_secret() {
    let environment = Environment::create().await;
    let address = &environment.failing_address;
    for (name, value) in [
        (
            "DATABASE_URL",
            format!("postgres://user:s3cr3t@{address}/rakurs"),
        ),
        ("PAYMENT_GATEWAY_TOKEN", "s3cr3t with spaces".to_owned()),
        ("SECRET_KEY", "s3cr3t".to_owned()),
        ("SMTP_URL", format!("imap://user:s3cr3t@{address}")),
    ] {
        let error = read_startup_error(environment.build_command().env(name, value)).await;

        assert!(error.contains(name) && !error.contains("s3cr3t"), "{error}");
    }
}

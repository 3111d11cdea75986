use std::time::Duration;

use secrecy::SecretString;
use url::Url;

#[derive(Clone, clap::Args)]
pub struct CloudConfig {
    /// Where the browser is sent after a provider's consent page.
    #[arg(
        long,
        env = "APP_REDIRECT_URL",
        default_value = "rakurs://cloud-callback"
    )]
    pub app_redirect_url: Url,
    /// The timeout of one request to a drive.
    #[arg(long, env = "DRIVE_TIMEOUT_SECONDS", default_value_t = 60)]
    #[arg(value_parser = clap::value_parser!(u64).range(1..))]
    pub drive_timeout_seconds: u64,
    /// How long a lock, a rate limit or an uncommitted upload is awaited before it costs an attempt.
    #[arg(long, env = "DRIVE_RETRY_PERIOD_SECONDS", default_value_t = 20)]
    pub drive_retry_period_seconds: u64,
    /// How long after its timeout an unanswered write may still take effect. Newer content for that
    /// file waits this long, unless the drive shows the outcome sooner.
    #[arg(long, env = "DRIVE_LATE_WRITE_PERIOD_SECONDS", default_value_t = 600)]
    pub drive_late_write_period_seconds: u64,

    /// Yandex Disk is offered only if this is set.
    #[arg(long, env = "YANDEX_CLIENT_ID", requires = "yandex_client_secret")]
    pub yandex_client_id: Option<String>,
    #[arg(
        long,
        env = "YANDEX_CLIENT_SECRET",
        hide_env_values = true,
        requires = "yandex_client_id"
    )]
    pub yandex_client_secret: Option<SecretString>,
    #[arg(
        long,
        env = "YANDEX_OAUTH_URL",
        default_value = "https://oauth.yandex.ru"
    )]
    pub yandex_oauth_url: Url,
    #[arg(
        long,
        env = "YANDEX_API_URL",
        default_value = "https://cloud-api.yandex.net/v1/disk"
    )]
    pub yandex_api_url: Url,
    #[arg(
        long,
        env = "YANDEX_WEB_URL",
        default_value = "https://disk.yandex.ru/client/disk"
    )]
    pub yandex_web_url: Url,

    /// Google Drive is offered only if this is set.
    #[arg(long, env = "GOOGLE_CLIENT_ID", requires = "google_client_secret")]
    pub google_client_id: Option<String>,
    #[arg(
        long,
        env = "GOOGLE_CLIENT_SECRET",
        hide_env_values = true,
        requires = "google_client_id"
    )]
    pub google_client_secret: Option<SecretString>,
    #[arg(
        long,
        env = "GOOGLE_AUTHORIZE_URL",
        default_value = "https://accounts.google.com/o/oauth2/v2/auth"
    )]
    pub google_authorize_url: Url,
    #[arg(
        long,
        env = "GOOGLE_OAUTH_URL",
        default_value = "https://oauth2.googleapis.com"
    )]
    pub google_oauth_url: Url,
    #[arg(
        long,
        env = "GOOGLE_API_URL",
        default_value = "https://www.googleapis.com"
    )]
    pub google_api_url: Url,
}

impl CloudConfig {
    pub(super) fn get_request_timeout(&self) -> Duration {
        Duration::from_secs(self.drive_timeout_seconds)
    }

    pub(super) fn get_retry_period(&self) -> Duration {
        Duration::from_secs(self.drive_retry_period_seconds)
    }
}

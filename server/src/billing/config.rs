use clap::value_parser;
use secrecy::SecretString;
use url::Url;

#[derive(Clone, clap::Args)]
pub struct BillingConfig {
    /// The base address of the service that implements docs/payment-gateway.md.
    #[arg(long, env = "PAYMENT_GATEWAY_URL")]
    pub payment_gateway_url: Url,
    /// The bearer token that the payment gateway expects.
    #[arg(long, env = "PAYMENT_GATEWAY_TOKEN", hide_env_values = true)]
    pub payment_gateway_token: SecretString,
    /// The price of the monthly plan.
    #[arg(long, env = "MONTH_PRICE_KOPECKS", default_value_t = 99_000)]
    #[arg(value_parser = value_parser!(i32).range(1..))]
    pub month_price_kopecks: i32,
    /// The price of the yearly plan.
    #[arg(long, env = "YEAR_PRICE_KOPECKS", default_value_t = 990_000)]
    #[arg(value_parser = value_parser!(i32).range(1..))]
    pub year_price_kopecks: i32,
}

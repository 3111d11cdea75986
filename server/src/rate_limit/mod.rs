//! Rate limits. The counters are rows in PostgreSQL, so all instances share them.

mod client_network;
mod counter;

use std::net::IpAddr;

pub use client_network::ClientNetwork;
pub use counter::{RateCounter, RateLimit, purge_expired_counters};
use ipnet::IpNet;

#[derive(Clone, clap::Args)]
pub struct RateLimitConfig {
    /// The most sign-in codes sent to one e-mail address in an hour.
    #[arg(long, env = "SIGN_IN_CODE_LIMIT_PER_EMAIL", default_value_t = 5)]
    pub sign_in_code_limit_per_email: u32,
    /// The most sign-in codes requested from one IP address in an hour.
    #[arg(long, env = "SIGN_IN_CODE_LIMIT_PER_IP", default_value_t = 100)]
    pub sign_in_code_limit_per_ip: u32,
    /// The most wrong sign-in codes entered for one e-mail address in a day.
    #[arg(long, env = "SIGN_IN_FAILURE_LIMIT_PER_EMAIL", default_value_t = 20)]
    pub sign_in_failure_limit_per_email: u32,
    /// The most wrong invite codes entered by one user in an hour.
    #[arg(long, env = "INVITE_FAILURE_LIMIT_PER_USER", default_value_t = 10)]
    pub invite_failure_limit_per_user: u32,
    /// The most wrong invite codes entered from one IP address in an hour.
    #[arg(long, env = "INVITE_FAILURE_LIMIT_PER_IP", default_value_t = 100)]
    pub invite_failure_limit_per_ip: u32,
    /// Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` counts.
    #[arg(long, env = "TRUSTED_PROXIES", default_value = "", value_parser = parse_networks)]
    pub trusted_proxies: Box<[IpNet]>,
}

fn parse_networks(list: &str) -> Result<Box<[IpNet]>, String> {
    list.split([',', ' '])
        .filter(|entry| !entry.is_empty())
        .map(|entry| {
            entry
                .parse()
                .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from))
                .map_err(|_| format!("{entry:?} is neither an IP address nor a CIDR range"))
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::parse_networks;

    #[test]
    fn parses_addresses_and_ranges() {
        let expected = ["10.0.0.1/32".parse().unwrap(), "fd00::/8".parse().unwrap()];

        assert_eq!(*parse_networks("10.0.0.1, fd00::/8").unwrap(), expected);
    }

    #[test]
    fn parses_an_empty_list() {
        assert!(parse_networks("").unwrap().is_empty());
    }

    #[test]
    fn names_an_invalid_entry() {
        let error = parse_networks("10.0.0.1,nginx").unwrap_err();

        assert!(error.contains("nginx"), "{error}");
    }
}

use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::http::{ApiResult, Problem};
use crate::state::AppState;

/// One IPv6 subscriber controls every address with this prefix.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// The subject of a per-IP limit: the client's IPv4 address or IPv6 prefix.
pub struct ClientNetwork(pub IpNet);

impl FromRequestParts<AppState> for ClientNetwork {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo::<SocketAddr>(peer) = parts
            .extensions
            .get()
            .context("the request has no ConnectInfo")?;
        let trusted_proxies = &state.config.rate_limits.trusted_proxies;
        let address = find_client_address(peer.ip(), &parts.headers, trusted_proxies);
        Ok(Self(match address {
            IpAddr::V4(_) => address.into(),
            IpAddr::V6(_) => IpNet::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH).trunc(),
        }))
    }
}

/// Reads `X-Forwarded-For` from the right, because the client controls the entries on the left.
fn find_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev()
        .map_while(parse_forwarded_address);
    let mut address = peer.to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(forwarded_address) = forwarded_addresses.next()
    {
        address = forwarded_address.to_canonical();
    }
    address
}

/// Some proxies append the client's port.
fn parse_forwarded_address(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

use crate::http::{ApiResult, ErrorCode, Problem};

/// An e-mail address in canonical form: lower case, no white space, and a Unicode domain.
pub(super) struct EmailAddress(String);

impl EmailAddress {
    pub fn parse(input: &str) -> ApiResult<Self> {
        normalize_address(input).map(Self).ok_or_else(|| {
            Problem::new(
                ErrorCode::InvalidEmail,
                "email is not a valid e-mail address",
            )
        })
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

fn normalize_address(input: &str) -> Option<String> {
    // Phone keyboards insert a space after a full stop, so inner white space is dropped as well.
    let address = input.replace(char::is_whitespace, "").to_lowercase();
    let (local_part, domain) = address.split_once('@')?;
    let ascii_domain = idna::domain_to_ascii_strict(domain).ok()?;
    let (_, top_level_domain) = ascii_domain.rsplit_once('.')?;
    // A non-ASCII local part needs SMTPUTF8 on every hop, and usually means a wrong keyboard layout.
    let is_valid = local_part.is_ascii()
        && !local_part.contains('"')
        && top_level_domain.starts_with(char::is_alphabetic)
        && lettre::Address::new(local_part, &ascii_domain).is_ok();
    let (unicode_domain, _) = idna::domain_to_unicode(&ascii_domain);
    is_valid.then(|| format!("{local_part}@{unicode_domain}"))
}

#[cfg(test)]
mod tests {
    use super::normalize_address;

    #[test]
    fn normalizes_typed_addresses() {
        for (input, expected) in [
            (" Admin@Example.COM\n", "admin@example.com"),
            ("pto. admin @example. com", "pto.admin@example.com"),
            ("admin+pto@example.com", "admin+pto@example.com"),
            ("admin@Пример.РФ", "admin@пример.рф"),
            ("admin@xn--e1afmkfd.xn--p1ai", "admin@пример.рф"),
        ] {
            assert_eq!(normalize_address(input).as_deref(), Some(expected));
        }
    }

    #[test]
    fn rejects_invalid_addresses() {
        for input in [
            "",
            "admin",
            "admin@",
            "@example.com",
            "admin@example",
            "admin@example,com",
            "admin@example..com",
            "admin@@example.com",
            "admin@192.0.2.1",
            "админ@example.com",
            "\"admin\"@example.com",
            "ad\0min@example.com",
            "admin@example.com,expert@example.com",
            &format!("{}@example.com", "a".repeat(65)),
        ] {
            assert_eq!(normalize_address(input), None, "{input:?}");
        }
    }
}

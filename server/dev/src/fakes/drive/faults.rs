use serde::{Deserialize, Serialize};

/// What a request does, in terms common to both providers.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Operation {
    /// A code exchange or a token refresh.
    IssueToken,
    /// The account, an item, a listing, a search or generated IDs.
    ReadMetadata,
    CreateDirectory,
    /// Yandex only.
    CreateUploadLink,
    Upload,
    /// Yandex only.
    PollUpload,
    Download,
}

impl Operation {
    pub(super) fn is_write(self) -> bool {
        matches!(self, Self::CreateDirectory | Self::Upload)
    }
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase", rename_all_fields = "camelCase")]
pub enum FaultKind {
    /// 401, even for a refreshed token.
    Unauthorized,
    ScopeMissing,
    AccountUnsupported,
    /// Yandex: 507. Google: 403 `storageQuotaExceeded`.
    Full,
    /// Yandex: 423 for the 30-day upload cap. Google: 403 `dailyLimitExceeded`, which is transient.
    UploadLimit,
    /// Yandex: 429. Google: 403 `userRateLimitExceeded`.
    RateLimit,
    /// Yandex: 423. Google has no locks, and answers 429.
    Locked,
    /// 503.
    ServerError,
    NotFound,
    /// 400, which is permanent.
    BadRequest,
    /// Any status and error name, in the provider's error format.
    Custom {
        status: u16,
        error_name: String,
    },
    /// No response. With `delay_ms` the request is applied that late, even if the client has left.
    Stall,
    /// The write is applied, and the connection closes without a response.
    DropResponse,
    /// Yandex answers 202 and Google 504; the upload is applied after `delay_ms` (default 1000).
    DelayedCommit,
    /// The upload is stored without its last byte, and reported as successful.
    Truncate,
}

/// A request takes the first fault that matches it.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Fault {
    pub kind: FaultKind,
    /// The number of requests still to affect; `None` lasts until the faults are cleared.
    pub count: Option<u32>,
    pub path_contains: Option<String>,
    /// `None` matches each operation in which `kind` can occur, except `IssueToken`.
    pub operation: Option<Operation>,
    pub delay_ms: Option<u64>,
}

impl From<FaultKind> for Fault {
    fn from(kind: FaultKind) -> Self {
        Self {
            kind,
            count: None,
            path_contains: None,
            operation: None,
            delay_ms: None,
        }
    }
}

impl Fault {
    pub fn with_count(mut self, count: u32) -> Self {
        self.count = Some(count);
        self
    }

    pub fn with_path_containing(mut self, substring: &str) -> Self {
        self.path_contains = Some(substring.to_owned());
        self
    }

    pub fn with_operation(mut self, operation: Operation) -> Self {
        self.operation = Some(operation);
        self
    }

    pub fn with_delay_ms(mut self, delay_ms: u64) -> Self {
        self.delay_ms = Some(delay_ms);
        self
    }

    /// `has_token` is false on Yandex's upload host, which returns none of the API's own errors.
    pub(super) fn matches_request(
        &self,
        operation: Operation,
        path: &str,
        has_token: bool,
    ) -> bool {
        use FaultKind::*;
        let is_upload = matches!(operation, Operation::CreateUploadLink | Operation::Upload);
        let matches_operation = match (self.operation, &self.kind) {
            (Some(expected_operation), _) => operation == expected_operation,
            (None, Full) => is_upload,
            (None, UploadLimit) => is_upload && has_token,
            (None, DropResponse) => operation.is_write(),
            (None, DelayedCommit | Truncate) => operation == Operation::Upload,
            (None, ServerError | Stall) => operation != Operation::IssueToken,
            (None, _) => has_token,
        };
        let substring = self.path_contains.as_deref().unwrap_or_default();
        matches_operation && path.contains(substring) && self.count != Some(0)
    }
}

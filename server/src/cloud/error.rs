use reqwest::StatusCode;

/// Why a drive call failed, in the terms that decide what the caller does next.
#[derive(Clone, Debug, thiserror::Error)]
pub enum DriveError {
    #[error("the station has no cloud link")]
    NotLinked,
    #[error("the drive rejects the link's authorization")]
    RelinkRequired,
    #[error("the drive's storage quota is exhausted")]
    Full,
    #[error("the drive's 30-day upload limit is reached")]
    UploadLimitReached,
    #[error("the file is not on the drive")]
    NotFound,
    #[error("transient drive failure: {0}")]
    Transient(String),
    #[error("permanent drive failure: {0}")]
    Permanent(String),
    #[error("failure of this server's disk or database: {0}")]
    Internal(String),
}

pub type CloudResult<T> = Result<T, CloudError>;

/// A failure inside this module, which recovers from several kinds itself.
#[derive(Clone, Debug, thiserror::Error)]
#[error("{detail}")]
pub struct CloudError {
    pub kind: ErrorKind,
    /// Holds no token, code or URL, so it can be logged.
    pub detail: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ErrorKind {
    Unauthorized,
    InvalidGrant,
    ScopeMissing,
    AccountUnsupported,
    Full,
    UploadLimitReached,
    /// The item or one of its ancestors does not exist.
    NotFound,
    /// The item is in the trash or no longer writable.
    Unusable,
    AlreadyExists,
    /// A lock or a rate limit: the request had no effect, and may succeed within seconds.
    Throttled,
    /// The request may have been applied, or may yet be.
    OutcomeUnknown,
    Transient,
    Permanent,
}

impl ErrorKind {
    /// Classifies the statuses that mean the same on every host of both providers.
    pub fn from_status(status: StatusCode) -> Self {
        match status.as_u16() {
            429 => Self::Throttled,
            502 | 504 => Self::OutcomeUnknown,
            408 | 500.. => Self::Transient,
            _ => Self::Permanent,
        }
    }
}

impl CloudError {
    pub fn new(kind: ErrorKind, detail: impl Into<String>) -> Self {
        Self {
            kind,
            detail: detail.into(),
        }
    }

    pub fn transient(detail: impl Into<String>) -> Self {
        Self::new(ErrorKind::Transient, detail)
    }

    pub fn checksum_mismatch() -> Self {
        Self::transient("the drive does not report the uploaded file's checksum")
    }

    pub fn is_capacity_exhausted(&self) -> bool {
        matches!(self.kind, ErrorKind::Full | ErrorKind::UploadLimitReached)
    }

    pub fn requires_relink(&self) -> bool {
        use ErrorKind::*;
        matches!(
            self.kind,
            Unauthorized | InvalidGrant | ScopeMissing | AccountUnsupported
        )
    }

    pub fn requires_recreation(&self) -> bool {
        matches!(self.kind, ErrorKind::NotFound | ErrorKind::Unusable)
    }
}

impl From<CloudError> for DriveError {
    fn from(error: CloudError) -> Self {
        match error.kind {
            _ if error.requires_relink() => Self::RelinkRequired,
            _ if error.requires_recreation() => Self::NotFound,
            ErrorKind::Full => Self::Full,
            ErrorKind::UploadLimitReached => Self::UploadLimitReached,
            ErrorKind::AlreadyExists | ErrorKind::Permanent => Self::Permanent(error.detail),
            _ => Self::Transient(error.detail),
        }
    }
}

impl From<sqlx::Error> for CloudError {
    fn from(error: sqlx::Error) -> Self {
        Self::transient(format!("database query failed: {error}"))
    }
}

impl From<sqlx::Error> for DriveError {
    fn from(error: sqlx::Error) -> Self {
        CloudError::from(error).into()
    }
}

impl From<reqwest::Error> for CloudError {
    fn from(error: reqwest::Error) -> Self {
        let kind = if error.is_connect() {
            ErrorKind::Transient
        } else {
            ErrorKind::OutcomeUnknown
        };
        // The URL of an upload or download link is a credential.
        Self::new(
            kind,
            format!("{:#}", anyhow::Error::from(error.without_url())),
        )
    }
}

use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The stable cause of a failed request. The app translates it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    WrongSignInCode,
    ExpiredSignInCode,
    UnknownInviteCode,
    StationNameMismatch,
    InvalidRootDirectory,
    CloudProviderNotConfigured,
    CloudAuthorizationExpired,
    CloudScopeMissing,
    CloudAccountUnsupported,
    Unauthenticated,
    RemovedFromStation,
    SubscriptionExpired,
    NotStationMember,
    AdministratorRequired,
    DraftAuthorRequired,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    AlreadyStationMember,
    InspectionAlreadyAccepted,
    OffsetBeyondReceivedBytes,
    PhotoSuperseded,
    ReceiptNotReady,
    PayloadTooLarge,
    StorageLimitReached,
    UnsupportedMediaType,
    ChecksumMismatch,
    TooManyRequests,
    TooManyCodeAttempts,
    Internal,
    CloudUnavailable,
    MailUnavailable,
    PaymentGatewayUnavailable,
    DatabaseUnavailable,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest
            | InvalidEmail
            | WrongSignInCode
            | ExpiredSignInCode
            | UnknownInviteCode
            | StationNameMismatch
            | InvalidRootDirectory
            | CloudProviderNotConfigured
            | CloudAuthorizationExpired
            | CloudScopeMissing
            | CloudAccountUnsupported => StatusCode::BAD_REQUEST,
            Unauthenticated | RemovedFromStation => StatusCode::UNAUTHORIZED,
            SubscriptionExpired => StatusCode::PAYMENT_REQUIRED,
            NotStationMember | AdministratorRequired | DraftAuthorRequired => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            AlreadyStationMember
            | InspectionAlreadyAccepted
            | OffsetBeyondReceivedBytes
            | PhotoSuperseded
            | ReceiptNotReady => StatusCode::CONFLICT,
            PayloadTooLarge | StorageLimitReached => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            ChecksumMismatch => StatusCode::UNPROCESSABLE_ENTITY,
            TooManyRequests | TooManyCodeAttempts => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            CloudUnavailable | MailUnavailable | PaymentGatewayUnavailable => {
                StatusCode::BAD_GATEWAY
            }
            DatabaseUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

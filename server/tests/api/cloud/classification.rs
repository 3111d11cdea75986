//! The outcome of a write when the provider keeps answering with one error.

use rakurs_dev::fakes::drive::Operation;
use rakurs_server::cloud::CloudProvider::{self, Google, Yandex};

use super::fixture::*;

test_each_provider!(classifies_token_endpoint_errors);

/// Each case is a status, an error name and the expected outcome.
async fn assert_outcomes(
    provider: CloudProvider,
    operation: Operation,
    cases: &[(u16, &str, &str)],
) {
    let station = LinkedStation::start_without_retries(provider).await;
    for &(status, error_name, expected_outcome) in cases {
        station.account.clear_faults();
        station.link_account("station").await;
        if operation == Operation::IssueToken {
            station.account.expire_tokens();
        }
        station
            .account
            .inject_fault(build_custom_fault(status, error_name).with_operation(operation));

        let result = station.write_content("photo").await;

        assert_eq!(
            get_outcome_name(&result),
            expected_outcome,
            "{status} {error_name}"
        );
    }
}

#[tokio::test]
async fn classifies_yandex_api_errors() {
    let cases = [
        (400, "FieldValidationError", "Permanent"),
        (400, "DiskPathFormatError", "Permanent"),
        (401, "UnauthorizedError", "RelinkRequired"),
        (403, "ForbiddenError", "RelinkRequired"),
        (403, "DiskAPIDisabledForOverdraftUserError", "Full"),
        (403, "DiskUnsupportedUserAccountTypeError", "RelinkRequired"),
        (404, "DiskNotFoundError", "Transient"),
        (406, "", "Permanent"),
        (409, "DiskPathDoesntExistsError", "Transient"),
        (409, "DiskPathPointsToExistentDirectoryError", "Permanent"),
        (409, "DiskResourceAlreadyExistsError", "Permanent"),
        (413, "", "Permanent"),
        (415, "", "Permanent"),
        (423, "DiskResourceLockedError", "Transient"),
        (423, "", "Transient"),
        (423, "DiskUploadTrafficLimitExceeded", "UploadLimitReached"),
        (423, "UPLOAD_TRAFFIC_LIMIT_EXCEEDED", "UploadLimitReached"),
        (429, "TooManyRequestsError", "Transient"),
        (500, "", "Transient"),
        (502, "", "Transient"),
        (503, "", "Transient"),
        (504, "", "Transient"),
        (507, "", "Full"),
        (509, "", "Transient"),
    ];

    assert_outcomes(Yandex, Operation::CreateUploadLink, &cases).await;
}

#[tokio::test]
async fn classifies_yandex_upload_host_errors() {
    let cases = [
        (404, "", "Transient"),
        (409, "", "Transient"),
        (412, "", "Transient"),
        (413, "", "Permanent"),
        (423, "", "Transient"),
        (500, "", "Transient"),
        (503, "", "Transient"),
        (507, "", "Full"),
    ];

    assert_outcomes(Yandex, Operation::Upload, &cases).await;
}

#[tokio::test]
async fn classifies_google_api_errors() {
    let cases = [
        (400, "badRequest", "Permanent"),
        (400, "invalid", "Permanent"),
        (401, "authError", "RelinkRequired"),
        (403, "storageQuotaExceeded", "Full"),
        (403, "userRateLimitExceeded", "Transient"),
        (403, "rateLimitExceeded", "Transient"),
        (403, "dailyLimitExceeded", "Transient"),
        (403, "insufficientPermissions", "RelinkRequired"),
        (403, "domainPolicy", "RelinkRequired"),
        (403, "fieldNotWritable", "Permanent"),
        (403, "accessNotConfigured", "Permanent"),
        (403, "numChildrenInNonRootLimitExceeded", "Permanent"),
        (404, "notFound", "Transient"),
        (429, "rateLimitExceeded", "Transient"),
        (500, "backendError", "Transient"),
        (502, "", "Transient"),
        (503, "", "Transient"),
        (504, "", "Transient"),
    ];

    assert_outcomes(Google, Operation::Upload, &cases).await;
}

async fn classifies_token_endpoint_errors(provider: CloudProvider) {
    let cases = [
        (400, "", "Permanent"),
        (401, "", "Permanent"),
        (429, "", "Transient"),
        (503, "", "Transient"),
    ];

    assert_outcomes(provider, Operation::IssueToken, &cases).await;
}

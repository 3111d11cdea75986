use rakurs_dev::fakes::drive::{Fault, FaultKind, Operation};
use rakurs_server::cloud::CloudProvider::Yandex;
use rakurs_server::cloud::refresh_yandex_links;

use super::fixture::*;
use crate::support::wait_until;

#[tokio::test]
async fn writes_an_inspection_in_a_new_date_directory_with_19_requests() {
    let station = LinkedStation::start(Yandex).await;

    station.write_inspection(DIRECTORY_PATH).await;

    assert_eq!(station.account.get_counts().request_count, 19);
}

#[tokio::test]
async fn waits_for_upload_commit() {
    let station = LinkedStation::start(Yandex).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::DelayedCommit).with_delay_ms(300));
    for (status, error_name) in [(404, "DiskNotFoundError"), (500, "InternalServerError")] {
        let fault = build_custom_fault(status, error_name).with_operation(Operation::ReadMetadata);
        station.account.inject_fault(fault.with_count(1));
    }

    station.write_content("photo").await.unwrap();

    assert_eq!(station.list_contents(), ["photo"]);
    assert_eq!(station.account.get_counts().upload_count, 1);
}

#[tokio::test]
async fn fails_permanently_when_a_file_occupies_a_directory_path() {
    let station = LinkedStation::start(Yandex).await;
    assert_all_written(
        station
            .write_files("Inspections", &[build_file("2027-01-09", "file")])
            .await,
    );

    let result = station.write_content("photo").await;

    assert_eq!(get_outcome_name(&result), "Permanent");
}

#[tokio::test]
async fn keeps_the_upload_link_out_of_an_error() {
    let station = LinkedStation::start(Yandex).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::DropResponse));

    let error = station.write_content("photo").await.unwrap_err();

    assert!(!error.to_string().contains("upload-target"), "{error}");
}

#[tokio::test]
async fn stores_a_rotated_token_when_the_caller_is_cancelled() {
    let station = LinkedStation::start(Yandex).await;
    station.account.expire_tokens();
    let fault = Fault::from(FaultKind::Stall).with_operation(Operation::IssueToken);
    station.account.inject_fault(fault.with_delay_ms(500));

    tokio::select! {
        _ = station.write_content("photo") => {}
        () = wait_until("the refresh arrives", async || station.account.get_counts().refresh_count > 0) => {}
    }

    station.write_content("photo").await.unwrap();
    assert_eq!(station.account.get_counts().refresh_count, 1);
}

#[tokio::test]
async fn scheduled_refresh_renews_an_old_token_once() {
    let station = LinkedStation::start(Yandex).await;
    station
        .app
        .execute_sql("UPDATE cloud_links SET issued_at = now() - interval '130 days'")
        .await;

    for _ in 0..2 {
        refresh_yandex_links(station.app.state.clone())
            .await
            .unwrap();
    }

    assert_eq!(station.account.get_counts().refresh_count, 1);
}

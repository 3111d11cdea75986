//! What `Drive` guarantees on both providers.

use futures_util::future::join_all;
use rakurs_dev::fakes::drive::{FakeAccount, Fault, FaultKind};
use rakurs_server::cloud::{CloudProvider, open_drive};

use super::fixture::*;
use crate::support::TestApp;

test_each_provider!(
    writes_eight_files_under_their_names,
    overwrites_a_file_of_the_same_name,
    downloads_a_written_file,
    reports_a_deleted_file_as_not_found,
    web_url_opens_the_directory,
    creates_one_directory_for_concurrent_uploads,
    shares_directories_between_stations_on_one_account,
    recreates_trashed_directory,
    recreates_each_trashed_or_deleted_level_for_a_retake,
    encodes_reserved_path_characters,
    retries_locked_resource,
    writes_all_files_under_a_rate_limit,
    one_failing_file_does_not_block_the_others,
    rejects_a_truncated_file,
    repairs_a_truncated_file,
    stops_writing_after_a_change_of_account,
);

#[tokio::test]
async fn open_drive_fails_without_a_link() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;

    let result = open_drive(&app.state, administrator.station_id).await;

    assert_eq!(get_outcome_name(&result), "NotLinked");
}

async fn writes_eight_files_under_their_names(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;

    station.write_inspection(DIRECTORY_PATH).await;

    assert_eq!(station.list_file_paths().len(), 8);
    for file in build_eight_files() {
        let path = format!("{DIRECTORY_PATH}/{}", file.name);
        assert_eq!(station.account.read_file(&path), Some(file.bytes));
    }
}

async fn overwrites_a_file_of_the_same_name(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_content("version 1").await.unwrap();

    station.write_content("version 2").await.unwrap();

    assert_eq!(station.list_contents(), ["version 2"]);
}

async fn downloads_a_written_file(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let remote_id = station.write_content("photo").await.unwrap();

    let response = station.open_drive().await.download_file(&remote_id).await;

    assert_eq!(response.unwrap().text().await.unwrap(), "photo");
}

async fn reports_a_deleted_file_as_not_found(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let remote_id = station.write_content("photo").await.unwrap();
    station.account.delete_path(DIRECTORY_PATH);

    let result = station.open_drive().await.download_file(&remote_id).await;

    assert_eq!(get_outcome_name(&result), "NotFound");
}

async fn web_url_opens_the_directory(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .write_inspection("Inspections/2027-01-09/OTHER_1200")
        .await;

    let report = station
        .write_files(DIRECTORY_PATH, &build_eight_files())
        .await;

    let response = station.app.anonymous.get(&report.unwrap().web_url).await;
    let page = String::from_utf8_lossy(&response.bytes);
    assert!(
        page.contains(FILE_NAME) && !page.contains("OTHER_1200"),
        "{page}"
    );
}

async fn creates_one_directory_for_concurrent_uploads(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .change_settings(|settings| settings.latency_ms = 50);
    let inspection_paths = (1..=8).map(|number| format!("New/2027-01-09/{number}"));
    let inspection_paths: Vec<String> = inspection_paths.collect();

    join_all(
        inspection_paths
            .iter()
            .map(|path| station.write_inspection(path)),
    )
    .await;

    let directory_paths = station.account.list_directory_paths();
    assert_eq!(
        directory_paths[..3],
        ["Inspections", "New", "New/2027-01-09"]
    );
    assert_eq!(directory_paths[3..], inspection_paths);
}

async fn shares_directories_between_stations_on_one_account(provider: CloudProvider) {
    let mut station = LinkedStation::start(provider).await;
    station.write_inspection("Inspections/2027-01-09/A").await;
    station.administrator = station.app.create_administrator().await;
    station.link_account("station").await;

    station.write_inspection("Inspections/2027-01-09/B").await;

    assert_eq!(station.account.list_directory_paths().len(), 4);
}

async fn recreates_trashed_directory(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .write_inspection("Inspections/2027-01-09/OTHER_1200")
        .await;
    station.account.trash_path("Inspections");

    station.write_content("photo").await.unwrap();

    assert_eq!(
        station.list_file_paths(),
        [format!("{DIRECTORY_PATH}/{FILE_NAME}")]
    );
}

async fn recreates_each_trashed_or_deleted_level_for_a_retake(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_content("version 1").await.unwrap();
    let file_path = format!("{DIRECTORY_PATH}/{FILE_NAME}");

    for path in [
        "Inspections",
        "Inspections/2027-01-09",
        DIRECTORY_PATH,
        &file_path,
    ] {
        for remove_path in [FakeAccount::trash_path, FakeAccount::delete_path] {
            assert!(remove_path(&station.account, path));

            station.write_content("version 2").await.unwrap();

            assert_eq!(station.list_file_paths(), [file_path.as_str()], "{path}");
        }
    }
}

async fn encodes_reserved_path_characters(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let name = "ТО №1: a+b & 5%";

    let report = station
        .write_files(name, &[build_file("#1?.jpg", "photo")])
        .await;

    assert!(report.unwrap().display_path.ends_with(name));
    assert_eq!(station.list_file_paths(), [format!("{name}/#1?.jpg")]);
}

async fn retries_locked_resource(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let fault = Fault::from(FaultKind::Locked).with_path_containing(FILE_NAME);
    station.account.inject_fault(fault.with_count(2));

    station.write_content("photo").await.unwrap();

    assert_eq!(station.list_contents(), ["photo"]);
}

async fn writes_all_files_under_a_rate_limit(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .change_settings(|settings| settings.writes_per_second = Some(3));

    station.write_inspection(DIRECTORY_PATH).await;

    assert_eq!(station.list_file_paths().len(), 8);
}

async fn one_failing_file_does_not_block_the_others(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let fault = Fault::from(FaultKind::ServerError).with_path_containing("03.jpg");
    station.account.inject_fault(fault);

    let report = station
        .write_files(DIRECTORY_PATH, &build_eight_files())
        .await;

    let outcomes: Vec<_> = report
        .unwrap()
        .results
        .iter()
        .map(get_outcome_name)
        .collect();
    assert_eq!(
        outcomes,
        ["Ok", "Ok", "Transient", "Ok", "Ok", "Ok", "Ok", "Ok"]
    );
}

async fn rejects_a_truncated_file(provider: CloudProvider) {
    let station = LinkedStation::start_without_retries(provider).await;
    station.account.inject_fault(FaultKind::Truncate);

    let result = station.write_content("photo").await;

    assert_eq!(get_outcome_name(&result), "Transient");
}

async fn repairs_a_truncated_file(provider: CloudProvider) {
    let station = LinkedStation::start_without_retries(provider).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::Truncate));
    station.write_content("photo").await.unwrap_err();

    station.write_content("photo").await.unwrap();

    assert_eq!(station.list_contents(), ["photo"]);
}

async fn stops_writing_after_a_change_of_account(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let drive = station.open_drive().await;
    let new_account = station.link_account("office").await;

    let result = drive
        .write_files(&["Inspections".to_owned()], &build_eight_files())
        .await;

    assert_eq!(get_outcome_name(&result), "Transient");
    assert!(new_account.list_files().is_empty());
}

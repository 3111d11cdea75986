use rakurs_dev::fakes::drive::{Fault, FaultKind, Operation};
use rakurs_server::accounts::purge_deleted_accounts;
use rakurs_server::cloud::CloudProvider::Google;
use rakurs_server::cloud::expire_cloud_records;

use super::fixture::*;

const DELETE_STORED_IDS: &str = "DELETE FROM drive_items";

#[tokio::test]
async fn writes_an_inspection_in_a_new_date_directory_with_12_requests() {
    let station = LinkedStation::start(Google).await;

    station.write_inspection(DIRECTORY_PATH).await;

    assert_eq!(station.account.get_counts().request_count, 12);
}

#[tokio::test]
async fn writes_an_inspection_in_a_new_root_directory_with_13_requests() {
    let station = LinkedStation::start(Google).await;

    station.write_inspection("New/2027-01-09/A").await;

    assert_eq!(station.account.get_counts().request_count, 13);
}

#[tokio::test]
async fn reuses_directory_id_during_index_lag() {
    let station = LinkedStation::start(Google).await;
    station
        .account
        .change_settings(|settings| settings.search_lag_ms = 300_000);
    station.write_inspection("New/2027-01-09/A").await;
    let (instance, _) = station.app.start_second_instance().await;

    let outcome = station
        .write_from_instance(&instance.state, "New/2027-01-09/B", &build_eight_files())
        .await;

    assert_all_written(outcome);
    assert_eq!(
        station.account.list_directory_paths(),
        [
            "Inspections",
            "New",
            "New/2027-01-09",
            "New/2027-01-09/A",
            "New/2027-01-09/B"
        ]
    );
}

#[tokio::test]
async fn escapes_query_literal() {
    let station = LinkedStation::start(Google).await;
    station.write_inspection("Ivan's").await;
    station.app.execute_sql(DELETE_STORED_IDS).await;

    station.write_inspection("Ivan's").await;

    assert_eq!(
        station.account.list_directory_paths(),
        ["Inspections", "Ivan's"]
    );
}

#[tokio::test]
async fn follows_page_token_after_empty_page() {
    let station = LinkedStation::start(Google).await;
    station.write_content("version 1").await.unwrap();
    station.app.execute_sql(DELETE_STORED_IDS).await;
    station
        .account
        .change_settings(|settings| settings.has_empty_first_page = true);

    station.write_content("version 2").await.unwrap();

    assert_eq!(station.list_contents(), ["version 2"]);
}

#[tokio::test]
async fn does_not_adopt_a_name_that_differs_in_case() {
    let station = LinkedStation::start(Google).await;

    station.write_inspection("INSPECTIONS").await;

    assert_eq!(
        station.account.list_directory_paths(),
        ["INSPECTIONS", "Inspections"]
    );
}

#[tokio::test]
async fn overwrites_file_by_id() {
    let station = LinkedStation::start(Google).await;
    let report = station
        .write_files(DIRECTORY_PATH, &build_eight_files())
        .await;
    let original_id = report.unwrap().results.remove(0).unwrap();

    let retake_id = station.write_content("retake").await.unwrap();

    assert_eq!(retake_id, original_id);
    assert_eq!(station.list_contents().len(), 8);
    assert_eq!(station.list_contents()[0], "retake");
}

#[tokio::test]
async fn spurious_404_causes_no_duplicate() {
    let station = LinkedStation::start(Google).await;
    station.write_content("version 1").await.unwrap();
    let fault = Fault::from(FaultKind::NotFound).with_path_containing(DIRECTORY_PATH);
    station.account.inject_fault(fault.with_count(1));

    station.write_content("version 2").await.unwrap();

    assert_eq!(station.list_contents(), ["version 2"]);
}

#[tokio::test]
async fn replaces_a_file_that_is_no_longer_writable() {
    let station = LinkedStation::start(Google).await;

    for reason in ["appNotAuthorizedToFile", "insufficientFilePermissions"] {
        let original_id = station.write_content("original").await.unwrap();
        let fault = build_custom_fault(403, reason).with_operation(Operation::Upload);
        station.account.inject_fault(fault.with_count(1));

        let retake_id = station.write_content("retake").await.unwrap();

        assert_ne!(retake_id, original_id, "{reason}");
    }
}

#[tokio::test]
async fn finds_a_file_whose_reservation_has_expired() {
    let station = LinkedStation::start(Google).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::DropResponse));
    station.write_content("photo").await.unwrap_err();
    station
        .app
        .execute_sql("UPDATE drive_items SET saved_at = now() - interval '2 days'")
        .await;
    expire_cloud_records(station.app.state.clone())
        .await
        .unwrap();

    station.write_content("photo").await.unwrap();

    assert_eq!(station.account.get_counts().upload_count, 1);
}

#[tokio::test]
async fn reuses_a_directory_that_a_purged_station_created() {
    let mut station = LinkedStation::start(Google).await;
    let remaining_administrator = station.administrator.clone();
    station.administrator = station.app.create_administrator().await;
    station.link_account("station").await;
    station.write_inspection("Inspections/2027-01-09/A").await;
    station.administrator.delete_station().await;
    purge_deleted_accounts(station.app.state.clone())
        .await
        .unwrap();
    station.administrator = remaining_administrator;

    station.write_inspection("Inspections/2027-01-09/B").await;

    assert_eq!(
        station.account.list_directory_paths(),
        [
            "Inspections",
            "Inspections/2027-01-09",
            "Inspections/2027-01-09/A",
            "Inspections/2027-01-09/B"
        ]
    );
}

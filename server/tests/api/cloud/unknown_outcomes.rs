//! Writes whose response never arrives.

use std::time::Duration;

use rakurs_dev::fakes::drive::{Fault, FaultKind, Operation};
use rakurs_server::cloud::CloudProvider;

use super::fixture::*;
use crate::support::{start_instance, wait_until};

const EXPIRE_PENDING_WRITES: &str = "UPDATE pending_drive_writes SET expires_at = now()";

test_each_provider!(
    does_not_duplicate_a_directory_after_a_lost_response,
    does_not_rewrite_a_file_after_a_lost_response,
    writes_a_retake_after_a_lost_response,
    late_first_write_does_not_replace_a_retake,
    late_overwrite_does_not_replace_a_retake,
    repeats_the_same_content_without_waiting,
    holds_a_retake_while_an_unanswered_write_can_take_effect,
    holds_a_retake_even_after_the_unanswered_write_was_repeated,
    writes_a_retake_once_the_unanswered_write_has_expired,
    ends_with_the_newest_content_after_cancellations,
    times_out_a_stalled_request,
);

/// Starts writing `content`, and cancels the call once its upload has stalled at the drive.
async fn cancel_stalled_write(
    station: &LinkedStation,
    content: &str,
    applied_after_ms: Option<u64>,
) {
    let mut fault = build_single_upload_fault(FaultKind::Stall);
    fault.delay_ms = applied_after_ms;
    station.account.inject_fault(fault);
    station.account.reset_counts();
    tokio::select! {
        _ = station.write_content(content) => {}
        () = wait_until("the upload arrives", async || station.account.get_counts().upload_count > 0) => {}
    }
}

async fn start_with_unanswered_overwrite(provider: CloudProvider) -> LinkedStation {
    let station = LinkedStation::start_without_retries(provider).await;
    station.write_content("version 1").await.unwrap();
    cancel_stalled_write(&station, "version 2", None).await;
    station
}

async fn does_not_duplicate_a_directory_after_a_lost_response(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let fault = Fault::from(FaultKind::DropResponse).with_operation(Operation::CreateDirectory);
    station.account.inject_fault(fault.with_count(1));
    station.write_content("photo").await.unwrap_err();

    station.write_content("photo").await.unwrap();

    assert_eq!(station.account.list_directory_paths().len(), 3);
}

async fn does_not_rewrite_a_file_after_a_lost_response(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::DropResponse));
    station.write_content("photo").await.unwrap_err();

    station.write_content("photo").await.unwrap();

    assert_eq!(station.list_contents(), ["photo"]);
    assert_eq!(station.account.list_files()[0].write_count, 1);
}

async fn writes_a_retake_after_a_lost_response(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::DropResponse));
    station.write_content("version 1").await.unwrap_err();

    station.write_content("version 2").await.unwrap();

    assert_eq!(station.list_contents(), ["version 2"]);
}

async fn late_first_write_does_not_replace_a_retake(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    cancel_stalled_write(&station, "version 1", Some(1000)).await;

    station.write_content("version 2").await.unwrap();

    station.account.wait_until_idle().await;
    assert_eq!(station.list_contents(), ["version 2"]);
}

async fn late_overwrite_does_not_replace_a_retake(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_content("version 1").await.unwrap();
    cancel_stalled_write(&station, "version 2", Some(1000)).await;

    station.write_content("version 3").await.unwrap();

    station.account.wait_until_idle().await;
    assert_eq!(station.list_contents(), ["version 3"]);
}

async fn repeats_the_same_content_without_waiting(provider: CloudProvider) {
    let station = start_with_unanswered_overwrite(provider).await;

    station.write_content("version 2").await.unwrap();

    assert_eq!(station.list_contents(), ["version 2"]);
}

async fn holds_a_retake_while_an_unanswered_write_can_take_effect(provider: CloudProvider) {
    let station = start_with_unanswered_overwrite(provider).await;

    let result = station.write_content("version 3").await;

    assert_eq!(get_outcome_name(&result), "Transient");
    assert_eq!(station.list_contents(), ["version 1"]);
}

async fn holds_a_retake_even_after_the_unanswered_write_was_repeated(provider: CloudProvider) {
    let station = start_with_unanswered_overwrite(provider).await;
    station.write_content("version 2").await.unwrap();

    let result = station.write_content("version 3").await;

    assert_eq!(get_outcome_name(&result), "Transient");
}

async fn writes_a_retake_once_the_unanswered_write_has_expired(provider: CloudProvider) {
    let station = start_with_unanswered_overwrite(provider).await;
    station.app.execute_sql(EXPIRE_PENDING_WRITES).await;

    station.write_content("version 3").await.unwrap();

    assert_eq!(station.list_contents(), ["version 3"]);
}

async fn ends_with_the_newest_content_after_cancellations(provider: CloudProvider) {
    let station = LinkedStation::start_without_retries(provider).await;
    station
        .account
        .change_settings(|settings| settings.latency_ms = 10);

    for timeout_ms in (0..120).step_by(4) {
        let content = format!("cancelled after {timeout_ms} ms");
        let write = station.write_content(&content);
        let _ = tokio::time::timeout(Duration::from_millis(timeout_ms), write).await;
    }
    wait_until("the newest content is written", async || {
        station.account.wait_until_idle().await;
        station.app.execute_sql(EXPIRE_PENDING_WRITES).await;
        station.write_content("newest").await.is_ok()
    })
    .await;

    assert_eq!(station.list_contents(), ["newest"]);
    assert_eq!(station.account.list_directory_paths().len(), 3);
}

async fn times_out_a_stalled_request(provider: CloudProvider) {
    let mut station = LinkedStation::start(provider).await;
    // Only this instance has the short timeout, which linking could exceed on a busy machine.
    let mut config = station.app.state.config.clone();
    config.cloud.drive_timeout_seconds = 1;
    let (instance, _) = start_instance(config, station.app.mailer.clone()).await;
    station.app.state = instance.state;
    station.account.inject_fault(FaultKind::Stall);

    let error = station.write_content("photo").await.unwrap_err();

    assert_eq!(
        error.to_string(),
        "transient drive failure: error sending request: operation timed out"
    );
}

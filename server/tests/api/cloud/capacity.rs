use rakurs_dev::fakes::drive::FaultKind;
use rakurs_server::cloud::CloudProvider;
use rakurs_server::events::Event;

use super::fixture::*;
use crate::support::wait_until;

test_each_provider!(
    marks_the_link_full_when_the_quota_is_exceeded,
    clears_the_full_state_after_a_success,
    publishes_an_event_when_the_drive_becomes_full,
);

async fn marks_the_link_full_when_the_quota_is_exceeded(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .change_settings(|settings| settings.quota_bytes = 4);

    let result = station.write_content("photo").await;

    assert_eq!(get_outcome_name(&result), "Full");
    assert_eq!(station.fetch_link_state().await, "full");
}

async fn clears_the_full_state_after_a_success(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .account
        .inject_fault(build_single_upload_fault(FaultKind::Full));
    station.write_content("photo").await.unwrap_err();

    station.write_content("photo").await.unwrap();

    assert_eq!(station.fetch_link_state().await, "linked");
}

async fn publishes_an_event_when_the_drive_becomes_full(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    // This instance starts listening after the event that linking published.
    let (instance, _) = station.app.start_second_instance().await;
    let mut events = instance
        .state
        .events
        .subscribe(station.administrator.station_id);
    station.account.inject_fault(FaultKind::Full);

    station.write_content("photo").await.unwrap_err();

    wait_until("AccountChanged arrives", async || {
        events.try_recv() == Ok(Event::AccountChanged)
    })
    .await;
}

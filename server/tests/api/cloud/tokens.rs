//! Refresh, storage and revocation of a link's tokens.

use futures_util::future::join_all;
use rakurs_dev::fakes::drive::{Fault, FaultKind, Operation};
use rakurs_server::cloud::{CloudProvider, revoke_link};

use super::fixture::*;
use crate::support::wait_until;

test_each_provider!(
    preserves_refresh_token_when_omitted,
    parallel_401s_on_two_instances_cause_one_refresh,
    revoked_token_requires_relinking_after_one_refresh,
    status_401_after_the_refresh_requires_relinking,
    sends_no_request_while_relinking_is_required,
    recovers_after_a_failed_refresh,
    takes_over_an_expired_refresh_lease,
    late_rejection_does_not_affect_a_new_link,
    stores_tokens_encrypted,
    revokes_the_tokens_of_a_removed_link,
    revocation_keeps_the_link_of_another_station_on_the_account,
    removes_a_link_whose_revocation_fails,
);

/// Google omits the refresh token from a refresh, whereas Yandex rotates it.
async fn preserves_refresh_token_when_omitted(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;

    for content in ["version 1", "version 2"] {
        station.account.expire_tokens();
        station.write_content(content).await.unwrap();
    }

    assert_eq!(station.account.get_counts().refresh_count, 2);
}

async fn parallel_401s_on_two_instances_cause_one_refresh(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let (second_instance, _) = station.app.start_second_instance().await;
    station
        .account
        .change_settings(|settings| settings.latency_ms = 100);
    station.account.expire_tokens();
    let files = build_eight_files();

    let outcomes = join_all([
        station.write_from_instance(&station.app.state, "Inspections/2027-01-09/A", &files),
        station.write_from_instance(&station.app.state, "Inspections/2027-01-09/B", &files),
        station.write_from_instance(&second_instance.state, "Inspections/2027-01-09/C", &files),
        station.write_from_instance(&second_instance.state, "Inspections/2027-01-09/D", &files),
    ]);

    outcomes.await.into_iter().for_each(assert_all_written);
    assert_eq!(station.account.get_counts().refresh_count, 1);
}

async fn revoked_token_requires_relinking_after_one_refresh(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_inspection(DIRECTORY_PATH).await;
    station.account.revoke_tokens();

    let outcome = station
        .write_files(DIRECTORY_PATH, &build_eight_files())
        .await;

    assert_eq!(get_outcome_name(&outcome), "RelinkRequired");
    assert_eq!(station.account.get_counts().refresh_count, 1);
    assert_eq!(station.fetch_link_state().await, "relinkRequired");
}

async fn status_401_after_the_refresh_requires_relinking(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.inject_fault(FaultKind::Unauthorized);

    station.write_content("photo").await.unwrap_err();

    assert_eq!(station.account.get_counts().refresh_count, 1);
    assert_eq!(station.fetch_link_state().await, "relinkRequired");
}

async fn sends_no_request_while_relinking_is_required(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station
        .app
        .execute_sql("UPDATE cloud_links SET state = 'relink_required'")
        .await;

    let result = station.write_content("photo").await;

    assert_eq!(get_outcome_name(&result), "RelinkRequired");
    assert_eq!(station.account.get_counts().request_count, 0);
}

async fn recovers_after_a_failed_refresh(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.expire_tokens();
    let fault = Fault::from(FaultKind::ServerError).with_operation(Operation::IssueToken);
    station.account.inject_fault(fault.with_count(1));
    station.write_content("photo").await.unwrap_err();

    station.write_content("photo").await.unwrap();

    assert_eq!(station.list_contents(), ["photo"]);
}

async fn takes_over_an_expired_refresh_lease(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.expire_tokens();
    station
        .app
        .execute_sql("UPDATE cloud_links SET refresh_lease_expires_at = now() + interval '0.3 s'")
        .await;

    station.write_content("photo").await.unwrap();

    assert_eq!(station.account.get_counts().refresh_count, 1);
}

async fn late_rejection_does_not_affect_a_new_link(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.revoke_tokens();
    let fault = Fault::from(FaultKind::Stall).with_operation(Operation::IssueToken);
    station
        .account
        .inject_fault(fault.with_count(1).with_delay_ms(1000));

    let _ = tokio::join!(station.write_content("photo"), async {
        wait_until("the refresh arrives", async || {
            station.account.get_counts().refresh_count > 0
        })
        .await;
        station.link_account("station").await;
    });

    assert_eq!(station.fetch_link_state().await, "linked");
}

async fn stores_tokens_encrypted(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;

    let stored_bytes: Vec<u8> = sqlx::query_scalar(
        "SELECT encrypted_access_token || encrypted_refresh_token FROM cloud_links",
    )
    .fetch_one(&station.app.state.pool)
    .await
    .unwrap();

    let fake_token_prefix = hex::encode(&station.account.name);
    assert!(!String::from_utf8_lossy(&stored_bytes).contains(&fake_token_prefix));
}

async fn revokes_the_tokens_of_a_removed_link(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;

    revoke_link(&station.app.state, station.administrator.station_id)
        .await
        .unwrap();

    assert_eq!(station.account.count_grants(), 0);
}

async fn revocation_keeps_the_link_of_another_station_on_the_account(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let other_administrator = station.app.create_administrator().await;
    station
        .app
        .link_drive(&other_administrator, provider, "station")
        .await;

    revoke_link(&station.app.state, other_administrator.station_id)
        .await
        .unwrap();

    assert_eq!(
        get_outcome_name(&station.write_content("photo").await),
        "Ok"
    );
}

async fn removes_a_link_whose_revocation_fails(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.account.revoke_tokens();

    revoke_link(&station.app.state, station.administrator.station_id)
        .await
        .unwrap();

    assert!(station.fetch_link_state().await.is_null());
}

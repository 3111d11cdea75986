//! The control API and the state directory of the fake drives, on which other suites rely.

use rakurs_dev::config::build_dev_config;
use rakurs_dev::fakes::Fakes;
use rakurs_server::cloud::CloudProvider;
use serde_json::json;
use tempfile::TempDir;

use super::fixture::*;
use crate::support::{TestApp, bind_listener};

test_each_provider!(
    control_api_lists_files,
    control_api_injects_a_fault,
    state_directory_restores_files_and_tokens,
);

fn build_control_url(station: &LinkedStation, action: &str) -> String {
    let drive = station.app.fakes.get_drive(station.account.provider);
    format!("{}/control/accounts/station/{action}", drive.url)
}

async fn control_api_lists_files(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    station.write_content("photo").await.unwrap();

    let files = station
        .app
        .anonymous
        .get(&build_control_url(&station, "files"))
        .await
        .expect_success();

    assert_eq!(files[0]["path"], format!("{DIRECTORY_PATH}/{FILE_NAME}"));
    assert_eq!(files[0]["sha256"], build_file(FILE_NAME, "photo").sha256);
}

async fn control_api_injects_a_fault(provider: CloudProvider) {
    let station = LinkedStation::start(provider).await;
    let fault = json!({ "kind": "full", "count": 1, "pathContains": "entry_01" });

    station
        .app
        .anonymous
        .post(&build_control_url(&station, "faults"), &fault)
        .await
        .expect_success();

    assert_eq!(
        get_outcome_name(&station.write_content("photo").await),
        "Full"
    );
    assert_eq!(
        get_outcome_name(&station.write_content("photo").await),
        "Ok"
    );
}

async fn state_directory_restores_files_and_tokens(provider: CloudProvider) {
    let state_directory = TempDir::new().unwrap();
    let start_fakes = async || {
        let (listener, url) = bind_listener().await;
        Fakes::start(listener, url, Some(state_directory.path()))
            .await
            .unwrap()
    };
    let fakes = start_fakes().await;
    let mut app = TestApp::start_with_config(|config| {
        config.cloud = build_dev_config(
            "postgres:///",
            &config.public_url,
            &fakes.url,
            state_directory.path(),
        )
        .cloud;
    })
    .await;
    app.fakes = fakes;
    let administrator = app.create_administrator().await;
    let account = app.link_drive(&administrator, provider, "station").await;
    let station = LinkedStation {
        app,
        administrator,
        account,
    };
    station.write_content("photo").await.unwrap();

    let restored_account = start_fakes()
        .await
        .get_drive(provider)
        .get_account("station");

    assert_eq!(restored_account.list_files()[0].bytes, "photo");
    assert_eq!(restored_account.count_grants(), 1);
}

mod attempts;
mod relink;
mod writes;

use std::sync::Arc;

use rakurs_dev::fakes::drive::FakeAccount;
use rakurs_server::cloud::CloudProvider;

use crate::support::{TestApp, TestClient};

async fn start_with_drive(provider: CloudProvider) -> (TestApp, TestClient, Arc<FakeAccount>) {
    let app =
        TestApp::start_with_config(|config| config.cloud.drive_retry_period_seconds = 0).await;
    let administrator = app.create_administrator().await;
    let account = app.link_drive(&administrator, provider, "station").await;
    (app, administrator, account)
}

use std::sync::Arc;

use rakurs_dev::fakes::drive::{FakeAccount, Fault, FaultKind, Operation};
use rakurs_server::cloud::{CloudProvider, Drive, DriveError, FileUpload, WriteReport, open_drive};
use rakurs_server::state::AppState;
use serde_json::Value;
use sha2::{Digest, Sha256};

use crate::support::{TestApp, TestClient};

pub const DIRECTORY_PATH: &str = "Inspections/2027-01-09/А123ВС77_1405";
pub const FILE_NAME: &str = "20270109-1405_А123ВС77_entry_01.jpg";

/// A station that is linked to the fake drive account `station`.
pub struct LinkedStation {
    pub app: TestApp,
    pub administrator: TestClient,
    pub account: Arc<FakeAccount>,
}

impl LinkedStation {
    pub async fn start(provider: CloudProvider) -> Self {
        // Long enough that the retries do not end early on a busy machine.
        Self::start_with_retry_period(provider, 60).await
    }

    pub async fn start_without_retries(provider: CloudProvider) -> Self {
        Self::start_with_retry_period(provider, 0).await
    }

    async fn start_with_retry_period(provider: CloudProvider, retry_period_seconds: u64) -> Self {
        let app = TestApp::start_with_config(|config| {
            config.cloud.drive_late_write_period_seconds = 600;
            config.cloud.drive_retry_period_seconds = retry_period_seconds;
        })
        .await;
        let administrator = app.create_administrator().await;
        let account = app.link_drive(&administrator, provider, "station").await;
        Self {
            app,
            administrator,
            account,
        }
    }

    /// Links the station to `account_name` at the same provider.
    pub async fn link_account(&self, account_name: &str) -> Arc<FakeAccount> {
        self.app
            .link_drive(&self.administrator, self.account.provider, account_name)
            .await
    }

    pub async fn open_drive(&self) -> Drive {
        let result = open_drive(&self.app.state, self.administrator.station_id).await;
        result.unwrap()
    }

    pub async fn write_files(
        &self,
        directory_path: &str,
        files: &[FileUpload],
    ) -> Result<WriteReport, DriveError> {
        self.write_from_instance(&self.app.state, directory_path, files)
            .await
    }

    pub async fn write_from_instance(
        &self,
        state: &AppState,
        directory_path: &str,
        files: &[FileUpload],
    ) -> Result<WriteReport, DriveError> {
        let segments: Vec<String> = directory_path.split('/').map(String::from).collect();
        let drive = open_drive(state, self.administrator.station_id).await?;
        drive.write_files(&segments, files).await
    }

    /// Writes eight files, and asserts that all succeed.
    pub async fn write_inspection(&self, directory_path: &str) {
        assert_all_written(self.write_files(directory_path, &build_eight_files()).await);
    }

    /// Writes `FILE_NAME` in `DIRECTORY_PATH`, and returns its remote ID.
    pub async fn write_content(&self, content: &str) -> Result<String, DriveError> {
        let files = [build_file(FILE_NAME, content)];
        self.write_files(DIRECTORY_PATH, &files)
            .await?
            .results
            .remove(0)
    }

    pub fn list_contents(&self) -> Vec<String> {
        let files = self.account.list_files().into_iter();
        files
            .map(|file| String::from_utf8(file.bytes.into()).unwrap())
            .collect()
    }

    pub fn list_file_paths(&self) -> Vec<String> {
        let files = self.account.list_files().into_iter();
        files.map(|file| file.path).collect()
    }

    pub async fn fetch_link_state(&self) -> Value {
        self.administrator.fetch_station().await["cloudState"].take()
    }
}

pub fn build_file(name: &str, content: &str) -> FileUpload {
    FileUpload {
        name: name.to_owned(),
        bytes: content.to_owned().into(),
        sha256: hex::encode(Sha256::digest(content)),
    }
}

/// The first file is called `FILE_NAME`.
pub fn build_eight_files() -> Vec<FileUpload> {
    (1..=8)
        .map(|number| {
            let name = FILE_NAME.replace("01.jpg", &format!("0{number}.jpg"));
            build_file(&name, &format!("photo {number}"))
        })
        .collect()
}

pub fn build_single_upload_fault(kind: FaultKind) -> Fault {
    Fault::from(kind)
        .with_operation(Operation::Upload)
        .with_count(1)
}

pub fn build_custom_fault(status: u16, error_name: &str) -> Fault {
    let error_name = error_name.to_owned();
    FaultKind::Custom { status, error_name }.into()
}

#[track_caller]
pub fn assert_all_written(outcome: Result<WriteReport, DriveError>) {
    let results = outcome.unwrap().results;
    assert!(results.iter().all(Result::is_ok), "{results:?}");
}

/// Returns the name of the error's variant, or `Ok`.
pub fn get_outcome_name<T>(result: &Result<T, DriveError>) -> String {
    match result {
        Ok(_) => "Ok".to_owned(),
        Err(error) => format!("{error:?}").split('(').next().unwrap().to_owned(),
    }
}

use std::path::PathBuf;

use bytes::Bytes;
use rakurs_dev::fakes::drive::FakeAccount;
use rakurs_server::photos::PhotoFiles;
use reqwest::Method;
use serde_json::{Value, json};

use super::{TestApp, TestClient, TestPhoto, TestResponse, generate_id, wait_until};

/// An inspection as a phone holds it. The server knows only what the test sends.
#[derive(Clone)]
pub struct TestInspection {
    pub client: TestClient,
    pub id: String,
    /// The body of `PUT /inspections/{id}`, without `photos`.
    pub fields: Value,
    pub photos: Vec<TestPhoto>,
}

impl TestInspection {
    pub fn build_draft(client: &TestClient) -> Self {
        let fields = json!({
            "stationId": client.station_id,
            "expertId": client.user_id,
            "plate": "А123ВС 77",
            "plateSearchKey": "А123ВС77",
            "entryStartedAt": "2025-01-09T11:05:00Z",
            "utcOffsetMinutes": 180,
            "lat": 55.879412,
            "lon": 37.545108,
            "dateDirectoryName": "2025-01-09",
            "directoryName": "А123ВС77_1405",
            "fileNames": (0..8).map(|index| format!("{index}.jpg")).collect::<Vec<_>>(),
        });
        let photos = (0..8).map(|index| TestPhoto::new(index, 1)).collect();
        Self {
            client: client.clone(),
            id: generate_id(),
            fields,
            photos,
        }
    }

    pub async fn create_draft(client: &TestClient) -> Self {
        let draft = Self::build_draft(client);
        draft.put_record().await.expect_success();
        draft
    }

    /// Sends a draft and its eight photos, and then its acceptance.
    pub async fn create_accepted(client: &TestClient) -> Self {
        let mut inspection = Self::create_draft(client).await;
        inspection.upload_photos(0..8).await;
        inspection.send_acceptance().await;
        inspection
    }

    pub fn get_path(&self) -> String {
        format!("/inspections/{}", self.id)
    }

    pub fn get_photo_path(&self, index: usize) -> String {
        format!("{}/photos/{}", self.get_path(), self.photos[index].slot)
    }

    pub fn get_upload_path(&self, index: usize, offset: usize) -> String {
        format!(
            "{}?photoId={}&offset={offset}",
            self.get_photo_path(index),
            self.photos[index].id
        )
    }

    pub fn get_original_path(&self, app: &TestApp, index: usize) -> PathBuf {
        PhotoFiles::new(
            &app.state,
            self.client.station_id,
            &self.id,
            &self.photos[index].id,
        )
        .original_path
    }

    pub fn build_body(&self) -> Value {
        let mut body = self.fields.clone();
        body["photos"] = self
            .photos
            .iter()
            .map(|photo| photo.build_record(self.client.user_id))
            .collect();
        body
    }

    pub async fn put_record(&self) -> TestResponse {
        self.client.put(&self.get_path(), &self.build_body()).await
    }

    pub async fn fetch_record(&self) -> Value {
        self.client.get(&self.get_path()).await.expect_success()
    }

    pub async fn send_acceptance(&mut self) -> Value {
        self.fields["acceptedAt"] = json!("2025-01-09T11:40:00Z");
        self.put_record().await.expect_success()
    }

    pub async fn send_retry(&self) -> Value {
        self.client
            .post(&format!("{}/retry", self.get_path()), &Value::Null)
            .await
            .expect_success()
    }

    pub async fn upload_bytes(&self, index: usize, offset: usize, bytes: Bytes) -> TestResponse {
        TestResponse::fetch(
            self.client
                .build_request(Method::POST, &self.get_upload_path(index, offset))
                .body(bytes),
        )
        .await
    }

    pub async fn upload_photo(&self, index: usize) -> TestResponse {
        self.upload_bytes(index, 0, self.photos[index].bytes.clone())
            .await
    }

    pub async fn upload_photos(&self, indexes: impl IntoIterator<Item = usize>) {
        for index in indexes {
            assert_eq!(self.upload_photo(index).await.status, 204);
        }
    }

    pub async fn retake_photo(&mut self, index: usize) {
        self.photos[index] = TestPhoto::new(index, self.photos[index].version + 1);
        self.put_record().await.expect_success();
        self.upload_photos([index]).await;
    }

    pub async fn count_photos(&self, state: &str) -> usize {
        let record = self.fetch_record().await;
        record["photos"]
            .as_array()
            .unwrap()
            .iter()
            .filter(|photo| photo["state"] == state)
            .count()
    }

    pub async fn wait_for_photo_count(&self, state: &str, expected_count: usize) {
        let description = format!("{expected_count} photos are {state}");
        wait_until(&description, async || {
            self.count_photos(state).await == expected_count
        })
        .await;
    }

    pub async fn wait_until_archived(&self) {
        self.wait_for_photo_count("archived", 8).await;
    }

    /// Returns the `deliveryDelay`.
    pub async fn wait_for_delay(&self, reason: &str, attempt_count: u32) -> Value {
        wait_until(
            &format!("the delay is {reason} after {attempt_count} attempts"),
            async || {
                let delay = &self.fetch_record().await["deliveryDelay"];
                delay["reason"] == reason && delay["attempts"] == attempt_count
            },
        )
        .await;
        self.fetch_record().await["deliveryDelay"].take()
    }

    /// Asserts that `account` holds the eight current photos under `root_directory`, and nothing else.
    #[track_caller]
    pub fn assert_on_drive(&self, account: &FakeAccount, root_directory: &str) {
        assert_eq!(account.list_files().len(), 8);
        for (index, photo) in self.photos.iter().enumerate() {
            let path = format!("{root_directory}/2025-01-09/А123ВС77_1405/{index}.jpg");
            assert!(
                account.read_file(&path).as_ref() == Some(&photo.bytes),
                "{path} differs"
            );
        }
    }
}

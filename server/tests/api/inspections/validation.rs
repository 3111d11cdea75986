use serde_json::json;

use crate::support::{TestApp, TestInspection};

#[tokio::test]
async fn invalid_field_is_refused() {
    let app = TestApp::start().await;
    let inspection = TestInspection::build_draft(&app.create_administrator().await);
    let invalid_values = [
        ("/plate", json!("А12\0ВС77")),
        ("/plate", json!("А".repeat(13))),
        ("/lat", json!(91)),
        ("/utcOffsetMinutes", json!(900)),
        ("/entryStartedAt", json!("0001-01-01T00:00:00Z")),
        ("/directoryName", json!("../other")),
        ("/dateDirectoryName", json!("..")),
        ("/fileNames/0", json!("a/b.jpg")),
        ("/fileNames/0", json!("1.jpg")),
        ("/fileNames", json!(["0.jpg"])),
        ("/photos/0/id", json!("../../../../../../abc")),
        ("/photos/0/id", json!(inspection.photos[1].id)),
        ("/photos/0/slot", json!("entry-2")),
        ("/photos/0/sha256", json!("abc")),
        ("/photos/0/version", json!(0)),
        ("/photos/0/byteCount", json!(0)),
    ];

    for (pointer, value) in invalid_values {
        let mut body = inspection.build_body();
        *body.pointer_mut(pointer).unwrap() = value.clone();

        let response = inspection.client.put(&inspection.get_path(), &body).await;

        assert_eq!(
            response.body["code"], "invalidRequest",
            "{pointer} = {value}"
        );
    }
}

#[tokio::test]
async fn acceptance_with_seven_photos_is_refused() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);
    inspection.fields["acceptedAt"] = json!("2025-01-09T11:40:00Z");
    inspection.photos.pop();

    inspection
        .put_record()
        .await
        .assert_problem(400, "invalidRequest");
}

#[tokio::test]
async fn photo_above_five_megabytes_is_refused_before_its_bytes() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);
    inspection.photos[0].bytes = vec![0; 5 * 1024 * 1024 + 1].into();

    inspection
        .put_record()
        .await
        .assert_problem(413, "payloadTooLarge");
}

#[tokio::test]
async fn page_size_above_200_is_refused() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;

    administrator
        .get("/inspections?limit=201")
        .await
        .assert_problem(400, "invalidRequest");
}

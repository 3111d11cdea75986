use bytes::Bytes;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::support::{TestApp, TestInspection, encode_jpeg, wait_until};

async fn start_with_draft() -> (TestApp, TestInspection, Bytes) {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;
    let bytes = draft.photos[0].bytes.clone();
    (app, draft, bytes)
}

async fn start_with_first_photo(bytes: Bytes) -> (TestApp, TestInspection) {
    let app = TestApp::start().await;
    let mut draft = TestInspection::build_draft(&app.create_administrator().await);
    draft.photos[0].bytes = bytes;
    draft.put_record().await.expect_success();
    (app, draft)
}

/// Announces the whole first photo in `Content-Length`, and sends only `byte_count` bytes of it.
async fn send_partial_request(draft: &TestInspection, byte_count: usize) -> TcpStream {
    let bytes = &draft.photos[0].bytes;
    let head = format!(
        "POST {} HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {}\r\nContent-Length: {}\r\n\r\n",
        draft.get_upload_path(0, 0),
        draft.client.token.as_ref().unwrap(),
        bytes.len(),
    );
    let mut stream = TcpStream::connect(draft.client.base_url.authority())
        .await
        .unwrap();
    stream
        .write_all(&[head.as_bytes(), &bytes[..byte_count]].concat())
        .await
        .unwrap();
    wait_until("the bytes are received", async || {
        draft.fetch_record().await["photos"][0]["receivedBytes"] == byte_count
    })
    .await;
    stream
}

#[tokio::test]
async fn complete_upload_is_stored() {
    let (app, draft, bytes) = start_with_draft().await;

    draft.upload_photos([0]).await;

    assert_eq!(draft.count_photos("stored").await, 1);
    assert_eq!(
        std::fs::read(draft.get_original_path(&app, 0)).unwrap(),
        bytes
    );
}

#[tokio::test]
async fn empty_or_truncated_body_is_not_acknowledged_as_complete() {
    let (_app, draft, bytes) = start_with_draft().await;

    for byte_count in [0, 100] {
        let response = draft.upload_bytes(0, 0, bytes.slice(..byte_count)).await;

        assert_eq!(response.expect_success()["receivedBytes"], byte_count);
        assert_eq!(draft.count_photos("stored").await, 0);
    }
}

#[tokio::test]
async fn upload_resumes_after_a_broken_connection() {
    let (_app, draft, bytes) = start_with_draft().await;
    drop(send_partial_request(&draft, 500).await);

    let response = draft.upload_bytes(0, 500, bytes.slice(500..)).await;

    assert_eq!(response.status, 204);
}

#[tokio::test]
async fn stalled_request_that_continues_late_does_not_corrupt_the_photo() {
    let (app, draft, bytes) = start_with_draft().await;
    let mut stalled_stream = send_partial_request(&draft, 500).await;
    draft
        .upload_bytes(0, 300, bytes.slice(300..))
        .await
        .expect_success();

    stalled_stream.write_all(&bytes[500..]).await.unwrap();
    stalled_stream.read_u8().await.unwrap();

    assert_eq!(
        std::fs::read(draft.get_original_path(&app, 0)).unwrap(),
        bytes
    );
}

#[tokio::test]
async fn idle_upload_times_out() {
    let app =
        TestApp::start_with_config(|config| config.photos.upload_idle_timeout_seconds = 1).await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;
    let mut response = String::new();

    send_partial_request(&draft, 500)
        .await
        .read_to_string(&mut response)
        .await
        .unwrap();

    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
}

#[tokio::test]
async fn offset_beyond_the_received_bytes_reports_their_count() {
    let (_app, draft, bytes) = start_with_draft().await;
    draft
        .upload_bytes(0, 0, bytes.slice(..100))
        .await
        .expect_success();

    let response = draft.upload_bytes(0, bytes.len(), Bytes::new()).await;

    response.assert_problem(409, "offsetBeyondReceivedBytes");
    assert_eq!(response.body["receivedBytes"], 100);
}

#[tokio::test]
async fn empty_request_at_the_end_completes_a_fully_received_photo() {
    let (app, draft, bytes) = start_with_draft().await;
    draft.upload_photos([0]).await;
    app.execute_sql("UPDATE photos SET state = 'receiving'")
        .await;

    draft
        .upload_bytes(0, bytes.len(), Bytes::new())
        .await
        .expect_success();

    assert_eq!(draft.count_photos("stored").await, 1);
}

#[tokio::test]
async fn repeated_upload_leaves_a_stored_photo_unchanged() {
    let (app, draft, bytes) = start_with_draft().await;
    draft.upload_photos([0]).await;

    draft
        .upload_bytes(0, 0, "other bytes".into())
        .await
        .expect_success();

    assert_eq!(
        std::fs::read(draft.get_original_path(&app, 0)).unwrap(),
        bytes
    );
}

#[tokio::test]
async fn checksum_mismatch_discards_the_file() {
    let (_app, draft, bytes) = start_with_draft().await;

    let response = draft.upload_bytes(0, 0, vec![0; bytes.len()].into()).await;

    response.assert_problem(422, "checksumMismatch");
    assert_eq!(draft.fetch_record().await["photos"][0]["receivedBytes"], 0);
}

#[tokio::test]
async fn body_beyond_the_declared_size_is_refused() {
    let (_app, draft, bytes) = start_with_draft().await;

    draft
        .upload_bytes(0, 0, vec![0; bytes.len() + 1].into())
        .await
        .assert_problem(413, "payloadTooLarge");
}

#[tokio::test]
async fn superseded_photo_is_refused() {
    let (_app, draft, _) = start_with_draft().await;
    draft.clone().retake_photo(0).await;

    draft
        .upload_photo(0)
        .await
        .assert_problem(409, "photoSuperseded");
}

#[tokio::test]
async fn file_that_is_not_a_jpeg_is_refused() {
    let (_app, draft) = start_with_first_photo("<html></html>".into()).await;

    draft
        .upload_photo(0)
        .await
        .assert_problem(415, "unsupportedMediaType");
}

#[tokio::test]
async fn jpeg_above_4096_pixels_is_refused() {
    let (_app, draft) = start_with_first_photo(encode_jpeg(4097, 1)).await;

    draft
        .upload_photo(0)
        .await
        .assert_problem(413, "payloadTooLarge");
}

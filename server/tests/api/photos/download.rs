use image::codecs::jpeg::JpegEncoder;
use image::{Rgb, RgbImage};
use rakurs_server::cloud::CloudProvider;

use crate::support::{TestApp, TestInspection, encode_jpeg, generate_id, wait_until};

#[tokio::test]
async fn colleague_downloads_an_undelivered_photo() {
    let app = TestApp::start().await;
    let inspection = TestInspection::create_accepted(&app.create_administrator().await).await;
    let expert = app.create_expert(&inspection.client).await;

    assert_eq!(
        expert.get(&inspection.get_photo_path(3)).await.bytes,
        inspection.photos[3].bytes
    );
}

#[tokio::test]
async fn archived_photo_is_streamed_from_the_drive() {
    let app = TestApp::start().await;
    for provider in CloudProvider::ALL {
        let client = app.create_administrator().await;
        app.link_drive(&client, provider, "station").await;
        let inspection = TestInspection::create_accepted(&client).await;
        wait_until("the original is deleted", async || {
            !inspection.get_original_path(&app, 3).exists()
        })
        .await;

        assert_eq!(
            client.get(&inspection.get_photo_path(3)).await.bytes,
            inspection.photos[3].bytes
        );
    }
}

#[tokio::test]
async fn thumbnail_of_a_portrait_color_photo_is_480_pixels_high() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);
    let mut bytes = Vec::new();
    RgbImage::from_pixel(100, 1200, Rgb([200, 40, 40]))
        .write_with_encoder(JpegEncoder::new(&mut bytes))
        .unwrap();
    inspection.photos[0].bytes = bytes.into();
    inspection.send_acceptance().await;
    inspection.upload_photos([0]).await;

    let path = format!("{}/thumbnail", inspection.get_photo_path(0));
    let response = inspection.client.get(&path).await;

    let thumbnail = image::load_from_memory(&response.bytes).unwrap();
    assert_eq!(thumbnail.as_rgb8().unwrap().dimensions(), (40, 480));
}

#[tokio::test]
async fn thumbnail_is_480_pixels_wide() {
    let app = TestApp::start().await;
    let mut inspection = TestInspection::build_draft(&app.create_administrator().await);
    inspection.photos[0].bytes = encode_jpeg(960, 40);
    inspection.send_acceptance().await;
    inspection.upload_photos([0]).await;

    let response = inspection
        .client
        .get(&format!("{}/thumbnail", inspection.get_photo_path(0)))
        .await;

    let thumbnail = image::load_from_memory(&response.bytes).unwrap();
    assert_eq!((thumbnail.width(), thumbnail.height()), (480, 20));
}

#[tokio::test]
async fn partly_received_photo_is_not_served() {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;
    draft
        .upload_bytes(0, 0, draft.photos[0].bytes.slice(..500))
        .await
        .expect_success();

    draft
        .client
        .get(&format!("{}/thumbnail", draft.get_photo_path(0)))
        .await
        .assert_problem(404, "notFound");
}

#[tokio::test]
async fn cacheable_url_never_serves_another_version() {
    let app = TestApp::start().await;
    let inspection = TestInspection::create_accepted(&app.create_administrator().await).await;

    let path = format!("{}?photoId={}", inspection.get_photo_path(0), generate_id());

    inspection
        .client
        .get(&path)
        .await
        .assert_problem(404, "notFound");
}

#[tokio::test]
async fn photo_requested_by_its_id_is_cacheable() {
    let app = TestApp::start().await;
    let inspection = TestInspection::create_accepted(&app.create_administrator().await).await;
    let path = format!(
        "{}?photoId={}",
        inspection.get_photo_path(0),
        inspection.photos[0].id
    );

    let response = inspection.client.get(&path).await;

    assert_eq!(
        response.headers["cache-control"],
        "private, max-age=31536000, immutable"
    );
}

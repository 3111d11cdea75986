use std::fs::File;
use std::time::SystemTime;

use rakurs_server::cloud::CloudProvider;
use rakurs_server::photos::delete_orphaned_files;

use crate::support::{TestApp, TestInspection, wait_until};

#[tokio::test]
async fn archived_original_is_replaced_by_its_thumbnail() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    app.link_drive(&client, CloudProvider::Yandex, "station")
        .await;
    let inspection = TestInspection::create_accepted(&client).await;

    wait_until("the original is deleted", async || {
        !inspection.get_original_path(&app, 0).exists()
    })
    .await;

    assert_eq!(
        client
            .get(&format!("{}/thumbnail", inspection.get_photo_path(0)))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn deleted_draft_leaves_no_thumbnail() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    let draft = TestInspection::create_draft(&client).await;
    draft.upload_photos([0]).await;
    let thumbnail_path = format!("{}/thumbnail", draft.get_photo_path(0));
    assert_eq!(client.get(&thumbnail_path).await.status, 200);

    client.delete(&draft.get_path()).await.expect_success();

    let photo_directory = &app.state.config.photos.photo_directory;
    assert!(!photo_directory.join("thumbnails").exists());
}

#[tokio::test]
async fn orphan_job_deletes_only_files_without_a_row() {
    let app = TestApp::start().await;
    let client = app.create_administrator().await;
    let drafts = [
        TestInspection::create_draft(&client).await,
        TestInspection::create_draft(&client).await,
    ];
    for draft in &drafts {
        draft.upload_photos([0]).await;
        File::open(draft.get_original_path(&app, 0))
            .unwrap()
            .set_modified(SystemTime::UNIX_EPOCH)
            .unwrap();
    }
    client.delete(&drafts[0].get_path()).await.expect_success();

    delete_orphaned_files(app.state.clone()).await.unwrap();

    assert_eq!(
        drafts.map(|draft| draft.get_original_path(&app, 0).exists()),
        [false, true]
    );
}

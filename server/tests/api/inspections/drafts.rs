use rakurs_server::inspections::purge_stale_drafts;

use crate::support::{TestApp, TestInspection};

#[tokio::test]
async fn expert_deletes_their_own_draft() {
    let app = TestApp::start().await;
    let expert = app.create_expert(&app.create_administrator().await).await;
    let draft = TestInspection::create_draft(&expert).await;

    expert.delete(&draft.get_path()).await.expect_success();

    expert
        .get(&draft.get_path())
        .await
        .assert_problem(404, "notFound");
}

#[tokio::test]
async fn expert_cannot_delete_the_draft_of_a_colleague() {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;
    let expert = app.create_expert(&draft.client).await;

    expert
        .delete(&draft.get_path())
        .await
        .assert_problem(403, "draftAuthorRequired");
}

#[tokio::test]
async fn accepted_inspection_cannot_be_deleted() {
    let app = TestApp::start().await;
    let inspection = TestInspection::create_accepted(&app.create_administrator().await).await;

    inspection
        .client
        .delete(&inspection.get_path())
        .await
        .assert_problem(409, "inspectionAlreadyAccepted");
}

#[tokio::test]
async fn purge_deletes_only_drafts_untouched_for_30_days() {
    let app = TestApp::start().await;
    let administrator = app.create_administrator().await;
    let old_draft = TestInspection::create_draft(&administrator).await;
    let old_accepted = TestInspection::create_accepted(&administrator).await;
    app.execute_sql("UPDATE inspections SET updated_at = now() - interval '31 days'")
        .await;
    let new_draft = TestInspection::create_draft(&administrator).await;

    purge_stale_drafts(app.state.clone()).await.unwrap();

    assert_eq!(administrator.get(&old_draft.get_path()).await.status, 404);
    assert_eq!(
        administrator.get(&old_accepted.get_path()).await.status,
        200
    );
    assert_eq!(administrator.get(&new_draft.get_path()).await.status, 200);
}

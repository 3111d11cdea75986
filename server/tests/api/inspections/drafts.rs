use rakurs_server::inspections::{lock_station, purge_stale_drafts};

use crate::support::{TestApp, TestInspection, wait_until};

const BACKDATE_INSPECTIONS: &str = "UPDATE inspections SET updated_at = now() - interval '31 days'";

/// The count is a minimum, because the server's own hourly purge may wait for the same lock.
async fn wait_for_blocked_queries(app: &TestApp, min_count: i64) {
    wait_until("the queries wait for a lock", async || {
        let query = sqlx::query_scalar::<_, i64>(
            "SELECT count(*) FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        query.fetch_one(&app.state.pool).await.unwrap() >= min_count
    })
    .await;
}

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
    app.execute_sql(BACKDATE_INSPECTIONS).await;
    let new_draft = TestInspection::create_draft(&administrator).await;

    purge_stale_drafts(app.state.clone()).await.unwrap();

    assert_eq!(administrator.get(&old_draft.get_path()).await.status, 404);
    assert_eq!(
        administrator.get(&old_accepted.get_path()).await.status,
        200
    );
    assert_eq!(administrator.get(&new_draft.get_path()).await.status, 200);
}

#[tokio::test]
async fn acceptance_during_the_deletion_of_its_draft_keeps_eight_photos() {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;
    let path = draft.get_path();
    // This lock holds both requests until each has started.
    let mut transaction = app.state.pool.begin().await.unwrap();
    let lock_query = sqlx::query("SELECT FROM inspections FOR UPDATE");
    lock_query.execute(&mut *transaction).await.unwrap();

    tokio::join!(
        draft.client.delete(&path),
        async {
            wait_for_blocked_queries(&app, 1).await;
            draft.clone().send_acceptance().await;
        },
        async {
            wait_for_blocked_queries(&app, 2).await;
            transaction.commit().await.unwrap();
        },
    );

    assert_eq!(draft.count_photos("receiving").await, 8);
}

/// Runs the purge while a transaction holds the station's lock, runs `sql` and commits.
async fn purge_during_transaction(app: &TestApp, draft: &TestInspection, sql: &'static str) {
    let mut transaction = app.state.pool.begin().await.unwrap();
    lock_station(&mut transaction, draft.client.station_id)
        .await
        .unwrap();
    app.execute_sql(BACKDATE_INSPECTIONS).await;
    let (result, ()) = tokio::join!(purge_stale_drafts(app.state.clone()), async {
        wait_for_blocked_queries(app, 1).await;
        sqlx::query(sql).execute(&mut *transaction).await.unwrap();
        transaction.commit().await.unwrap();
    });
    result.unwrap();
}

#[tokio::test]
async fn purge_deletes_a_stale_draft_of_a_station_with_a_change_in_progress() {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;

    purge_during_transaction(&app, &draft, "UPDATE stations SET change_counter = 1").await;

    assert_eq!(draft.client.get(&draft.get_path()).await.status, 404);
}

#[tokio::test]
async fn purge_keeps_a_draft_that_a_change_in_progress_updates() {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;

    purge_during_transaction(&app, &draft, "UPDATE inspections SET updated_at = now()").await;

    assert_eq!(draft.client.get(&draft.get_path()).await.status, 200);
}

#[tokio::test]
async fn photo_completed_during_the_acceptance_of_its_draft_is_scheduled() {
    let app = TestApp::start().await;
    let draft = TestInspection::create_draft(&app.create_administrator().await).await;
    // This acceptance creates no job, so only the upload can.
    let mut transaction = app.state.pool.begin().await.unwrap();
    let acceptance = sqlx::query("UPDATE inspections SET accepted_at = now()");
    acceptance.execute(&mut *transaction).await.unwrap();

    tokio::join!(draft.upload_photos([0]), async {
        wait_for_blocked_queries(&app, 1).await;
        transaction.commit().await.unwrap();
    });

    assert_eq!(draft.count_photos("stored").await, 1);
    draft.wait_for_delay("noCloud", 0).await;
}

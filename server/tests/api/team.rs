use serde_json::json;

use crate::support::start_with_team;

#[tokio::test]
async fn invite_code_makes_the_user_an_expert() {
    let (app, administrator, _) = start_with_team().await;
    let invite_code = administrator.fetch_invite_code().await;

    let account = app
        .create_user()
        .await
        .join_station(&invite_code)
        .await
        .expect_success();

    assert_eq!(account["user"]["role"], "expert");
    assert_eq!(account["station"]["id"], json!(administrator.station_id));
}

#[tokio::test]
async fn invite_code_is_accepted_in_any_case_spacing_and_keyboard_layout() {
    let (app, ..) = start_with_team().await;
    app.execute_sql("UPDATE stations SET invite_code = 'KM7A2PXY'")
        .await;

    for input in [" km7a 2pxy\n", "KM7A-2PXY", "км7а2рху"] {
        let response = app.create_user().await.join_station(input).await;

        assert_eq!(response.status, 200, "{input:?}");
    }
}

#[tokio::test]
async fn member_cannot_join_another_station() {
    let (app, _, expert) = start_with_team().await;
    let invite_code = app.create_administrator().await.fetch_invite_code().await;

    expert
        .join_station(&invite_code)
        .await
        .assert_problem(409, "alreadyStationMember");
}

#[tokio::test]
async fn expert_does_not_receive_the_invite_code() {
    let (_app, _, expert) = start_with_team().await;

    assert_eq!(
        expert.fetch_station().await.get("inviteCode"),
        Some(&json!(null))
    );
}

#[tokio::test]
async fn regeneration_invalidates_the_previous_code() {
    let (app, administrator, _) = start_with_team().await;
    let previous_code = administrator.fetch_invite_code().await;
    let user = app.create_user().await;

    administrator
        .post("/station/invite-code", &json!({}))
        .await
        .expect_success();

    user.join_station(&previous_code)
        .await
        .assert_problem(400, "unknownInviteCode");
    let new_code = administrator.fetch_invite_code().await;
    assert_eq!(user.join_station(&new_code).await.status, 200);
}

#[tokio::test]
async fn generated_codes_have_eight_unambiguous_characters() {
    let (_app, administrator, _) = start_with_team().await;

    for _ in 0..20 {
        let account = administrator
            .post("/station/invite-code", &json!({}))
            .await
            .expect_success();

        let code = account["station"]["inviteCode"].as_str().unwrap();
        assert!(
            code.len() == 8 && !code.contains(['0', 'O', '1', 'I', 'L']),
            "{code}"
        );
    }
}

#[tokio::test]
async fn list_has_only_the_experts_of_the_station() {
    let (app, administrator, expert) = start_with_team().await;
    app.create_expert(&app.create_administrator().await).await;

    let experts = administrator.get("/station/experts").await.expect_success();

    assert_eq!(
        experts,
        json!([{ "id": expert.user_id, "email": expert.get_email() }])
    );
}

#[tokio::test]
async fn removal_revokes_the_token_of_the_expert() {
    let (_app, administrator, expert) = start_with_team().await;

    administrator.remove_expert(&expert).await.expect_success();

    expert
        .get("/account")
        .await
        .assert_problem(401, "removedFromStation");
}

#[tokio::test]
async fn removal_regenerates_the_invite_code() {
    let (_app, administrator, expert) = start_with_team().await;
    let previous_code = administrator.fetch_invite_code().await;

    administrator.remove_expert(&expert).await.expect_success();

    assert_ne!(administrator.fetch_invite_code().await, previous_code);
}

#[tokio::test]
async fn removed_expert_signs_in_without_a_station() {
    let (app, administrator, expert) = start_with_team().await;
    administrator.remove_expert(&expert).await.expect_success();

    let account = app.sign_in(&expert.get_email()).await;

    assert_eq!(account["user"]["id"], json!(expert.user_id));
    assert_eq!(account["station"], json!(null));
}

#[tokio::test]
async fn administrator_cannot_be_removed() {
    let (_app, administrator, _) = start_with_team().await;
    let previous_station = administrator.fetch_station().await;

    administrator
        .remove_expert(&administrator)
        .await
        .assert_problem(404, "notFound");

    assert_eq!(administrator.fetch_station().await, previous_station);
}

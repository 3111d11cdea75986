use super::request::list_operation_requests;
use crate::support::{PopulatedStation, TestClient};

/// The status that each caller gets for a request that names one station's resources.
///
/// Columns: anonymous, removed expert, user without a station, another station's administrator,
/// expert. A 400 is the reply to an unknown one-time code, or to `GET /events` without an upgrade.
#[rustfmt::skip]
const EXPECTED_STATUSES: &[(&str, [u16; 5])] = &[
    ("GET /account",                                  [401, 401, 200, 200, 200]),
    ("GET /account/deletion",                         [401, 401, 403, 200, 403]),
    ("POST /account/deletion",                        [401, 401, 204, 204, 204]),
    ("POST /auth/code",                               [204, 204, 204, 204, 204]),
    ("DELETE /auth/session",                          [401, 401, 204, 204, 204]),
    ("POST /auth/verify",                             [400, 400, 400, 400, 400]),
    ("GET /cloud",                                    [401, 401, 403, 200, 403]),
    ("POST /cloud/authorizations",                    [401, 401, 403, 200, 403]),
    ("GET /cloud/callback",                           [303, 303, 303, 303, 303]),
    ("POST /cloud/link",                              [401, 401, 403, 400, 403]),
    ("PUT /cloud/root-directory",                     [401, 401, 403, 200, 403]),
    ("GET /events",                                   [400, 400, 400, 400, 400]),
    ("GET /health",                                   [204, 204, 204, 204, 204]),
    ("GET /inspections",                              [401, 401, 403, 200, 200]),
    ("DELETE /inspections/{id}",                      [401, 401, 403, 404, 403]),
    ("GET /inspections/{id}",                         [401, 401, 403, 404, 200]),
    ("PUT /inspections/{id}",                         [401, 401, 403, 403, 200]),
    ("GET /inspections/{id}/photos/{slot}",           [401, 401, 403, 404, 200]),
    ("POST /inspections/{id}/photos/{slot}",          [401, 401, 403, 404, 204]),
    ("GET /inspections/{id}/photos/{slot}/thumbnail", [401, 401, 403, 404, 200]),
    ("POST /inspections/{id}/retry",                  [401, 401, 403, 404, 200]),
    ("GET /payments",                                 [401, 401, 403, 200, 403]),
    ("POST /payments",                                [401, 401, 403, 200, 403]),
    ("GET /payments/{id}",                            [401, 401, 403, 404, 403]),
    ("GET /payments/{id}/receipt",                    [401, 401, 403, 404, 403]),
    ("GET /plans",                                    [401, 401, 403, 200, 403]),
    ("GET /ready",                                    [204, 204, 204, 204, 204]),
    ("GET /receipts/{id}",                            [200, 200, 200, 200, 200]),
    ("PUT /station",                                  [401, 401, 403, 200, 403]),
    ("GET /station/experts",                          [401, 401, 403, 200, 403]),
    ("DELETE /station/experts/{id}",                  [401, 401, 403, 404, 403]),
    ("POST /station/invite-code",                     [401, 401, 403, 200, 403]),
    ("POST /stations",                                [401, 401, 200, 409, 409]),
    ("POST /stations/join",                           [401, 401, 400, 400, 400]),
];

/// Returns the callers of the first four columns. They are new, because a request can end a session.
async fn create_non_members(
    station: &PopulatedStation,
    removed_expert: &TestClient,
) -> [TestClient; 4] {
    let app = &station.app;
    [
        app.anonymous.clone(),
        removed_expert.clone(),
        app.create_user().await,
        app.create_administrator().await,
    ]
}

async fn create_removed_expert(station: &PopulatedStation) -> TestClient {
    let expert = station.app.create_expert(&station.administrator).await;
    station
        .administrator
        .remove_expert(&expert)
        .await
        .expect_success();
    expert
}

async fn dump_station_rows(station: &PopulatedStation) -> Vec<String> {
    let mut rows = station.app.dump_database().await;
    rows.retain(|row| row.contains(&station.administrator.station_id.to_string()));
    rows
}

#[tokio::test]
async fn every_operation_returns_the_expected_status_to_each_caller() {
    let station = PopulatedStation::start().await;
    let removed_expert = create_removed_expert(&station).await;

    for request in list_operation_requests(&station) {
        let operation = &request.operation;
        let (_, expected_statuses) = EXPECTED_STATUSES
            .iter()
            .find(|(name, _)| name == operation)
            .unwrap_or_else(|| panic!("{operation} is missing from EXPECTED_STATUSES"));
        let non_members = create_non_members(&station, &removed_expert).await;
        let expert = station.app.create_expert(&station.administrator).await;

        let mut statuses = Vec::new();
        for caller in non_members.iter().chain([&expert]) {
            statuses.push(request.send_as(caller).await.status);
        }

        assert_eq!(statuses, expected_statuses, "{operation}");
    }
}

#[tokio::test]
async fn no_operation_lets_a_non_member_change_the_station() {
    let station = PopulatedStation::start().await;
    let removed_expert = create_removed_expert(&station).await;
    let previous_rows = dump_station_rows(&station).await;

    for request in list_operation_requests(&station) {
        for caller in create_non_members(&station, &removed_expert).await {
            request.send_as(&caller).await;
        }

        assert_eq!(
            dump_station_rows(&station).await,
            previous_rows,
            "{}",
            request.operation
        );
    }
}

#[tokio::test]
async fn no_list_shows_another_administrator_the_data_of_the_station() {
    let station = PopulatedStation::start().await;
    let other_administrator = station.app.create_administrator().await;

    for (path, private_id) in [
        ("/inspections", &station.delivered_inspection.id),
        ("/inspections?search=123", &station.delivered_inspection.id),
        (
            "/inspections?changedSince=0",
            &station.delivered_inspection.id,
        ),
        ("/payments", &station.payment_id),
        ("/station/experts", &station.expert.user_id.to_string()),
    ] {
        let is_listed_for = async |client: &TestClient| {
            client
                .get(path)
                .await
                .expect_success()
                .to_string()
                .contains(private_id)
        };

        assert!(is_listed_for(&station.administrator).await, "{path}");
        assert!(!is_listed_for(&other_administrator).await, "{path}");
    }
}

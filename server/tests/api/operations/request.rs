use std::collections::BTreeMap;

use reqwest::RequestBuilder;
use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use crate::support::{
    BROWSER, PopulatedStation, TestClient, TestResponse, WRONG_CODE, build_station_details,
};

/// A well-formed request for one operation, which names the resources of a `PopulatedStation`.
#[derive(Clone)]
pub struct OperationRequest {
    /// The method and the path template, such as `GET /payments/{id}`.
    pub operation: String,
    /// Every path and query parameter; an optional one has no value.
    pub parameters: BTreeMap<String, Option<String>>,
    pub json_body: Option<Value>,
}

impl OperationRequest {
    pub fn build_request(&self, client: &TestClient) -> RequestBuilder {
        let (method, template) = self.operation.split_once(' ').unwrap();
        let mut path = template.to_owned();
        let mut query = Vec::new();
        for (name, value) in &self.parameters {
            let Some(value) = value else { continue };
            let placeholder = format!("{{{name}}}");
            if template.contains(&placeholder) {
                path = path.replace(
                    &placeholder,
                    &String::from_iter(byte_serialize(value.as_bytes())),
                );
            } else {
                query.push((name, value));
            }
        }
        let request = client
            .build_request(method.parse().unwrap(), &path)
            .query(&query);
        match &self.json_body {
            Some(body) => request.json(body),
            None => request,
        }
    }

    pub async fn send_as(&self, client: &TestClient) -> TestResponse {
        // `BROWSER` follows no redirect.
        let client = TestClient {
            http_client: BROWSER.clone(),
            ..client.clone()
        };
        TestResponse::fetch(self.build_request(&client)).await
    }
}

/// Panics for a parameter or a JSON body that has no example below.
pub fn list_operation_requests(station: &PopulatedStation) -> Vec<OperationRequest> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut requests = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            let operation = format!("{} {path}", method.to_uppercase());
            let parameters = definition["parameters"]
                .as_array()
                .into_iter()
                .flatten()
                .map(|parameter| {
                    let name = parameter["name"].as_str().unwrap();
                    let is_required = parameter["required"] == true;
                    (
                        name.to_owned(),
                        is_required.then(|| build_parameter(station, path, name)),
                    )
                })
                .collect();
            let has_json_body =
                definition["requestBody"]["content"]["application/json"].is_object();
            let json_body = has_json_body.then(|| build_body(station, &operation));
            requests.push(OperationRequest {
                operation,
                parameters,
                json_body,
            });
        }
    }
    requests
}

fn build_parameter(station: &PopulatedStation, path: &str, name: &str) -> String {
    let first_segment = path.split('/').nth(1).unwrap();
    match (first_segment, name) {
        ("inspections", "id") => station.draft.id.clone(),
        ("inspections", "slot") => station.draft.photos[0].slot.clone(),
        ("inspections", "photoId") => station.draft.photos[0].id.clone(),
        ("inspections", "offset") => station.draft.photos[0].bytes.len().to_string(),
        ("payments" | "receipts", "id") => station.payment_id.clone(),
        ("receipts", "signature") => station.receipt_url.query_pairs().next().unwrap().1.into(),
        ("station", "id") => station.expert.user_id.to_string(),
        _ => panic!("no example for the parameter {name} of {path}"),
    }
}

fn build_body(station: &PopulatedStation, operation: &str) -> Value {
    match operation {
        "POST /account/deletion" => json!({ "stationName": "ПТО «Северный»" }),
        "POST /auth/code" => json!({ "email": "admin@example.com", "language": "ru" }),
        "POST /auth/verify" => json!({ "email": "expert@example.com", "code": WRONG_CODE }),
        "POST /cloud/authorizations" => json!({ "provider": "yandex" }),
        "POST /cloud/link" => json!({ "completionCode": Uuid::nil() }),
        "PUT /cloud/root-directory" => json!({ "rootDirectory": "Осмотры" }),
        "PUT /inspections/{id}" => {
            let mut body = station.draft.build_body();
            body["note"] = json!("Повторный осмотр");
            body["distanceMeters"] = json!(20);
            body["exitFinishedAt"] = json!("2025-01-09T11:35:00Z");
            body["acceptedAt"] = json!("2025-01-09T11:40:00Z");
            body
        }
        "POST /payments" => json!({ "plan": "year" }),
        "POST /stations" | "PUT /station" => build_station_details(),
        "POST /stations/join" => json!({ "inviteCode": WRONG_CODE }),
        _ => panic!("no example for the body of {operation}"),
    }
}

use chrono::DateTime;
use serde_json::{Value, json};

use super::request::{OperationRequest, list_operation_requests};
use crate::support::{PopulatedStation, TestResponse};

const PATH_TRAVERSAL: &str = "../../photo";
/// Fields that are never part of a path, and so may contain `PATH_TRAVERSAL`.
const FREE_TEXT_FIELDS: &[&str] = &["/name", "/registryNo", "/note", "/plate", "/plateSearchKey"];
/// A browser sends this request, so its errors are redirects to the app.
const OAUTH_CALLBACK: &str = "GET /cloud/callback";

#[track_caller]
fn assert_client_error(response: &TestResponse, description: &str) {
    let TestResponse { status, body, .. } = response;
    assert!(
        (400..500).contains(status) && body["code"].is_string(),
        "{description:.200}: {status} {body}"
    );
}

/// Returns the JSON pointer of every scalar in `value`, visiting the first item of each array.
fn list_field_pointers(value: &Value, prefix: &str) -> Vec<String> {
    match value {
        Value::Object(fields) => fields
            .iter()
            .flat_map(|(name, field)| list_field_pointers(field, &format!("{prefix}/{name}")))
            .collect(),
        Value::Array(items) => list_field_pointers(&items[0], &format!("{prefix}/0")),
        _ => vec![prefix.to_owned()],
    }
}

/// Puts each of `values` into each JSON field, of every operation, that `is_selected` accepts.
async fn assert_fields_refuse(is_selected: fn(&str, &Value) -> bool, values: &[Value]) {
    let station = PopulatedStation::start().await;
    let mut field_count = 0;
    for mut request in list_operation_requests(&station) {
        let Some(valid_body) = request.json_body.clone() else {
            continue;
        };
        let mut pointers = list_field_pointers(&valid_body, "");
        pointers.retain(|pointer| is_selected(pointer, valid_body.pointer(pointer).unwrap()));
        field_count += pointers.len();
        for pointer in pointers {
            for value in values {
                let body = request.json_body.insert(valid_body.clone());
                *body.pointer_mut(&pointer).unwrap() = value.clone();

                let response = request.send_as(&station.administrator).await;

                assert_client_error(
                    &response,
                    &format!("{} {pointer}={value}", request.operation),
                );
            }
        }
    }
    assert_ne!(field_count, 0, "is_selected accepts no field");
}

/// Sends each of `bodies` to every operation that takes JSON.
async fn assert_bodies_refused(content_type: &str, bodies: &[&[u8]], status: u16, code: &str) {
    let station = PopulatedStation::start().await;
    let requests = list_operation_requests(&station).into_iter();
    for request in requests.filter(|request| request.json_body.is_some()) {
        let request = OperationRequest {
            json_body: None,
            ..request
        };
        for body in bodies {
            let builder = request
                .build_request(&station.administrator)
                .header("content-type", content_type)
                .body(body.to_vec());

            TestResponse::fetch(builder)
                .await
                .assert_problem(status, code);
        }
    }
}

#[tokio::test]
async fn invalid_json_is_refused() {
    let bodies: [&[u8]; 5] = [b"", b"{", b"null", b"{\"\xff\": 1}", &[b'['; 1000]];

    assert_bodies_refused("application/json", &bodies, 400, "invalidRequest").await;
}

#[tokio::test]
async fn json_over_64_kilobytes_is_refused() {
    let body = format!("{}{{}}", " ".repeat(64 * 1024));

    assert_bodies_refused(
        "application/json",
        &[body.as_bytes()],
        413,
        "payloadTooLarge",
    )
    .await;
}

#[tokio::test]
async fn another_content_type_is_refused() {
    assert_bodies_refused("text/plain", &[b"{}"], 415, "unsupportedMediaType").await;
}

#[tokio::test]
async fn every_field_refuses_a_wrong_type() {
    assert_fields_refuse(|_, _| true, &[json!(true), json!([]), json!({})]).await;
}

#[tokio::test]
async fn every_string_field_refuses_nul() {
    assert_fields_refuse(|_, field| field.is_string(), &[json!("text\0text")]).await;
}

#[tokio::test]
async fn every_string_field_refuses_an_excessive_length() {
    assert_fields_refuse(|_, field| field.is_string(), &[json!("Я".repeat(10_000))]).await;
}

#[tokio::test]
async fn every_field_but_free_text_refuses_path_traversal() {
    assert_fields_refuse(
        |pointer, _| !FREE_TEXT_FIELDS.contains(&pointer),
        &[json!(PATH_TRAVERSAL)],
    )
    .await;
}

#[tokio::test]
async fn every_number_field_refuses_values_out_of_range() {
    let values = [json!(i32::MIN), json!(i64::MAX), json!(1e300)];

    assert_fields_refuse(|_, field| field.is_number(), &values).await;
}

#[tokio::test]
async fn every_date_field_refuses_values_out_of_range() {
    let is_date = |_: &str, field: &Value| {
        field
            .as_str()
            .is_some_and(|text| DateTime::parse_from_rfc3339(text).is_ok())
    };
    let values = [
        "2025-02-30T00:00:00Z",
        "-200000-01-01T00:00:00Z",
        "+200000-01-01T00:00:00Z",
    ];

    assert_fields_refuse(is_date, &values.map(Value::from)).await;
}

#[tokio::test]
async fn every_parameter_refuses_malformed_values() {
    let station = PopulatedStation::start().await;
    let long_number = "9".repeat(1000);

    for valid_request in list_operation_requests(&station) {
        for name in valid_request.parameters.keys() {
            let values: &[&str] = match name.as_str() {
                "search" => &["\0", &long_number],
                _ => &["\0", &long_number, "-1", PATH_TRAVERSAL],
            };
            for &value in values {
                let mut request = valid_request.clone();
                request
                    .parameters
                    .insert(name.clone(), Some(value.to_owned()));

                let response = request.send_as(&station.administrator).await;

                if request.operation == OAUTH_CALLBACK {
                    assert_eq!(response.status, 303, "{name}={value:?}");
                } else {
                    assert_client_error(
                        &response,
                        &format!("{} {name}={value:?}", request.operation),
                    );
                }
            }
        }
    }
}

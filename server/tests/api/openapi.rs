use rakurs_server::http::build_openapi_document;

#[test]
fn openapi_file_matches_the_handlers() {
    let committed: serde_json::Value =
        serde_json::from_str(&std::fs::read_to_string("openapi.json").unwrap()).unwrap();

    let generated = serde_json::to_value(build_openapi_document()).unwrap();

    assert!(
        committed == generated,
        "openapi.json is out of date: run `npm run generate:api`"
    );
}

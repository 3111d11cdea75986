//! Prints the content of `openapi.json`.

fn main() -> serde_json::Result<()> {
    println!(
        "{}",
        rakurs_server::http::build_openapi_document().to_pretty_json()?
    );
    Ok(())
}

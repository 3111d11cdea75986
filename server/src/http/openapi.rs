use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{Content, OpenApi as Document, Ref, ResponseBuilder};

use super::Problem;
use super::error::PROBLEM_CONTENT_TYPE;
use super::router::{build_authenticated_routes, build_public_routes};

const SECURITY_SCHEME_NAME: &str = "sessionToken";

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Rakurs API",
        description = "Accounts, stations, inspections, photos and payments."
    ),
    components(schemas(Problem))
)]
struct BaseDocument;

/// Builds the content of `openapi.json` from the handlers.
pub fn build_openapi_document() -> Document {
    let mut authenticated = build_authenticated_routes().into_openapi();
    for operation in list_operations(&mut authenticated) {
        operation.security = Some(vec![SecurityRequirement::new(
            SECURITY_SCHEME_NAME,
            [""; 0],
        )]);
    }
    let mut document = BaseDocument::openapi()
        .merge_from(authenticated)
        .merge_from(build_public_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            SECURITY_SCHEME_NAME,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let problem_response = ResponseBuilder::new()
        .description("The request failed.")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for operation in list_operations(&mut document) {
        operation
            .responses
            .responses
            .insert("default".into(), problem_response.clone().into());
    }
    document
}

fn list_operations(document: &mut Document) -> impl Iterator<Item = &mut Operation> {
    let path_items = document.paths.paths.values_mut();
    path_items
        .flat_map(|item| {
            [
                &mut item.get,
                &mut item.put,
                &mut item.post,
                &mut item.delete,
            ]
        })
        .flatten()
}

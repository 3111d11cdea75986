//! What every route shares: errors, extractors, the router and the OpenAPI document.

mod error;
mod error_code;
mod extract;
mod layers;
mod openapi;
mod router;

pub use error::{ApiResult, Problem};
pub use error_code::ErrorCode;
pub use extract::{Json, Path, Query};
pub use openapi::build_openapi_document;
pub use router::{ApiRouter, build_router};

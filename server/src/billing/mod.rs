//! Subscription plans, SBP payments and their receipts.

mod checkout;
mod config;
mod gateway;
mod payment;
mod plans;
mod receipts;
mod reconciliation;

pub use config::BillingConfig;
pub use gateway::{GatewayOrder, GatewayPayment};
pub use payment::PaymentStatus;
pub use receipts::sign_receipt_url;
pub use reconciliation::reconcile_due_payments;
use utoipa_axum::routes;

use crate::http::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(plans::list_plans))
        .routes(routes!(checkout::create_payment, checkout::list_payments))
        .routes(routes!(checkout::get_payment))
        .routes(routes!(receipts::get_receipt_url))
}

pub fn build_public_routes() -> ApiRouter {
    ApiRouter::new().routes(routes!(receipts::download_receipt))
}

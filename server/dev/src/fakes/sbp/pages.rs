use std::sync::Arc;

use askama::Template;
use axum::Form;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use axum::response::{Html, Redirect};
use chrono::{DateTime, Utc};
use chrono_tz::Europe::Moscow;
use rakurs_server::billing::PaymentStatus;
use serde::Deserialize;

use super::{FakeGateway, FakePayment};

#[derive(Template)]
#[template(path = "sbp/payment.html")]
struct PaymentPage {
    payment: FakePayment,
}

#[derive(Template)]
#[template(path = "sbp/receipt.html")]
struct ReceiptPage {
    id: String,
    payment: FakePayment,
}

#[derive(Deserialize)]
pub(super) struct PaymentForm {
    status: PaymentStatus,
}

pub(super) async fn show_payment(
    State(gateway): State<Arc<FakeGateway>>,
    Path(id): Path<String>,
) -> Result<Html<String>, StatusCode> {
    let payment = gateway.get_payment(&id)?;
    Ok(Html(PaymentPage { payment }.render().unwrap()))
}

pub(super) async fn submit_payment(
    State(gateway): State<Arc<FakeGateway>>,
    Path(id): Path<String>,
    Form(form): Form<PaymentForm>,
) -> Result<Redirect, StatusCode> {
    let mut payment = gateway.get_payment(&id)?;
    if payment.get_status() == PaymentStatus::Pending {
        payment.set_status(form.status);
        gateway.save_payment(&id, payment);
    }
    Ok(Redirect::to(&id))
}

pub(super) async fn show_receipt(
    State(gateway): State<Arc<FakeGateway>>,
    Path(id): Path<String>,
) -> Result<Html<String>, StatusCode> {
    let payment = gateway.get_payment(&id)?;
    if !payment.is_receipt_ready() {
        return Err(StatusCode::NOT_FOUND);
    }
    Ok(Html(ReceiptPage { id, payment }.render().unwrap()))
}

fn format_amount(payment: &FakePayment) -> String {
    let amount = payment.order.amount_kopecks;
    let (roubles, kopecks) = (amount / 100, amount % 100);
    match roubles / 1000 {
        0 => format!("{roubles},{kopecks:02}\u{a0}₽"),
        thousands => format!("{thousands}\u{a0}{:03},{kopecks:02}\u{a0}₽", roubles % 1000),
    }
}

fn format_time(time: &DateTime<Utc>) -> String {
    time.with_timezone(&Moscow)
        .format("%d.%m.%Y %H:%M МСК")
        .to_string()
}

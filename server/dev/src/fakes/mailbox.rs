//! Collects the mail of every API process, prints it, and shows it to browsers and tests.

use std::sync::Arc;

use askama::Template;
use async_trait::async_trait;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;
use axum::{Json, Router};
use rakurs_server::http::{ApiResult, Problem, Query};
use rakurs_server::mail::{Mail, Mailer};
use serde::{Deserialize, Serialize};
use url::Url;

use crate::mailer::ConsoleMailer;

#[derive(Serialize, Deserialize)]
#[serde(remote = "Mail")]
struct MailFields {
    recipient: String,
    subject: String,
    body: String,
}

#[derive(Serialize, Deserialize)]
struct SerializedMail(#[serde(with = "MailFields")] Mail);

#[derive(Deserialize)]
struct RecipientQuery {
    recipient: String,
}

#[derive(Template)]
#[template(path = "mailbox.html")]
struct MailboxPage {
    product_name: &'static str,
    sent_mail: Vec<Mail>,
}

type Mailbox = State<Arc<ConsoleMailer>>;

pub fn build_router() -> Router {
    Router::new()
        .route("/mail", get(show_mailbox).post(receive_mail))
        .route("/mail/latest", get(get_latest_mail))
        .with_state(Arc::default())
}

async fn receive_mail(mailbox: Mailbox, Json(mail): Json<SerializedMail>) -> ApiResult<()> {
    Ok(mailbox.send_mail(mail.0).await?)
}

async fn show_mailbox(mailbox: Mailbox) -> ApiResult<Html<String>> {
    let sent_mail = mailbox.list_sent_mail();
    let page = MailboxPage {
        product_name: "mailbox",
        sent_mail,
    }
    .render();
    Ok(Html(page.map_err(anyhow::Error::from)?))
}

async fn get_latest_mail(
    mailbox: Mailbox,
    Query(query): Query<RecipientQuery>,
) -> ApiResult<Json<SerializedMail>> {
    let mut sent_mail = mailbox.list_sent_mail().into_iter();
    let mail = sent_mail
        .rfind(|mail| mail.recipient == query.recipient)
        .ok_or_else(|| Problem::not_found("mail"))?;
    Ok(Json(SerializedMail(mail)))
}

/// Sends mail to the mailbox, which may run in another process.
pub struct MailboxClient {
    http_client: reqwest::Client,
    mailbox_url: Url,
}

impl MailboxClient {
    pub fn new(fakes_url: &Url) -> anyhow::Result<Self> {
        Ok(Self {
            http_client: reqwest::Client::builder().build()?,
            mailbox_url: fakes_url.join("mail")?,
        })
    }
}

#[async_trait]
impl Mailer for MailboxClient {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let request = self.http_client.post(self.mailbox_url.clone());
        let response = request.json(&SerializedMail(mail)).send().await?;
        response.error_for_status()?;
        Ok(())
    }
}

use std::sync::Mutex;

use async_trait::async_trait;
use rakurs_server::mail::{Mail, Mailer};

/// Prints each mail to the console and keeps it in memory.
#[derive(Default)]
pub struct ConsoleMailer {
    sent_mail: Mutex<Vec<Mail>>,
}

impl ConsoleMailer {
    pub fn list_sent_mail(&self) -> Vec<Mail> {
        self.sent_mail.lock().unwrap().clone()
    }
}

#[async_trait]
impl Mailer for ConsoleMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        println!("Mail to {}: {}", mail.recipient, mail.subject);
        self.sent_mail.lock().unwrap().push(mail);
        Ok(())
    }
}

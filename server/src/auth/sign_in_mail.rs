use serde::Deserialize;
use utoipa::ToSchema;

use super::email_address::EmailAddress;
use super::sign_in_code::CODE_LIFETIME;
use crate::mail::Mail;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) enum Language {
    #[default]
    Ru,
    En,
}

/// The subject starts with `code`, so that it can be read from the phone's notification.
pub(super) fn build_sign_in_mail(email: &EmailAddress, code: &str, language: Language) -> Mail {
    let minutes = CODE_LIFETIME.num_minutes();
    let (subject, body) = match language {
        Language::Ru => (
            format!("{code} — код для входа в Ракурс"),
            format!(
                "Ваш код для входа в Ракурс: {code}\n\n\
                 Он действует {minutes} минут. Никому его не сообщайте.\n\n\
                 Если вы не запрашивали код, просто удалите это письмо.\n"
            ),
        ),
        Language::En => (
            format!("{code} is your Rakurs sign-in code"),
            format!(
                "Your Rakurs sign-in code: {code}\n\n\
                 It works for {minutes} minutes. Do not share it with anyone.\n\n\
                 If you did not ask for a code, just delete this e-mail.\n"
            ),
        ),
    };
    Mail {
        recipient: email.as_str().to_owned(),
        subject,
        body,
    }
}

/// Declares a test per provider for each of the listed functions.
macro_rules! test_each_provider {
    ($($function:ident),+ $(,)?) => {$(
        mod $function {
            use rakurs_server::cloud::CloudProvider;

            #[tokio::test]
            async fn yandex() {
                super::$function(CloudProvider::Yandex).await;
            }

            #[tokio::test]
            async fn google() {
                super::$function(CloudProvider::Google).await;
            }
        }
    )+};
}

mod capacity;
mod classification;
mod contract;
mod fakes;
mod fixture;
mod google;
mod linking;
mod settings;
mod tokens;
mod unknown_outcomes;
mod yandex;

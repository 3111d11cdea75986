use url::Url;

/// Appends `segments` and `parameters` to `base_url`, each percent-encoded.
pub fn build_url(base_url: &Url, segments: &[&str], parameters: &[(&str, &str)]) -> Url {
    let mut url = base_url.clone();
    url.path_segments_mut()
        .expect("base_url is an HTTP URL")
        .pop_if_empty()
        .extend(segments);
    let query = url::form_urlencoded::Serializer::new(String::new())
        .extend_pairs(parameters)
        .finish();
    // Form encoding writes a space as `+`, which Yandex is not documented to decode.
    url.set_query(Some(query.replace('+', "%20").as_str()).filter(|query| !query.is_empty()));
    url
}

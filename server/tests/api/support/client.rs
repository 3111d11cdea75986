use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use url::Url;
use uuid::Uuid;

/// Calls the API as one user. `user_id` and `station_id` are nil where the caller has none.
#[derive(Clone)]
pub struct TestClient {
    pub http_client: reqwest::Client,
    pub base_url: Url,
    pub token: Option<String>,
    pub user_id: Uuid,
    pub station_id: Uuid,
}

impl TestClient {
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, self.base_url.join(path).unwrap());
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::DELETE, path)).await
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// Null when `bytes` is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await.unwrap();
        Self {
            status,
            headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        }
    }

    /// Asserts a 2xx status and returns the JSON body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "status {}: {}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn assert_problem(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
        assert_eq!(self.headers["content-type"], "application/problem+json");
    }
}

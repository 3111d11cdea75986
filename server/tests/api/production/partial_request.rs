use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::TcpStream;
use url::Url;

const BODY: &str = r#"{"email":"not an address"}"#;

/// A JSON request that the server has begun to handle, and whose body is still unsent.
pub struct PartialRequest(Lines<BufReader<TcpStream>>);

impl PartialRequest {
    pub async fn send_headers(base_url: &Url) -> Self {
        let mut stream = TcpStream::connect(base_url.authority()).await.unwrap();
        let headers = format!(
            "POST /auth/code HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n\
             Content-Type: application/json\r\nContent-Length: {}\r\n\r\n",
            BODY.len()
        );
        stream.write_all(headers.as_bytes()).await.unwrap();
        let mut request = Self(BufReader::new(stream).lines());
        assert_eq!(request.read_line().await, "HTTP/1.1 100 Continue");
        request.read_line().await;
        request
    }

    pub async fn send_body(&mut self) {
        self.0.get_mut().write_all(BODY.as_bytes()).await.unwrap();
    }

    pub async fn read_line(&mut self) -> String {
        self.0.next_line().await.unwrap().unwrap()
    }
}

use reqwest::Method;

use crate::cloud::error::{CloudResult, ErrorKind};
use crate::cloud::items::{Item, ItemState, find_item, save_item, set_item_state};
use crate::cloud::session::Session;

const APP_DIRECTORY: &str = "app:";

/// Creates the levels of `directory_path` that no earlier call has, and returns its remote path.
pub async fn create_directories(
    session: &Session<'_>,
    directory_path: &[String],
) -> CloudResult<String> {
    let mut path = APP_DIRECTORY.to_owned();
    for name in directory_path {
        let directory = match find_item(session, &path, name).await?.filter(Item::exists) {
            Some(directory) => directory,
            None => create_directory(session, path, name).await?,
        };
        path = directory.remote_id;
    }
    Ok(path)
}

async fn create_directory(
    session: &Session<'_>,
    parent_path: String,
    name: &str,
) -> CloudResult<Item> {
    let path = format!("{parent_path}/{name}");
    let request = session.build_request(Method::PUT, &["resources"], &[("path", &path)]);
    if let Err(error) = session.send_request(request).await
        && error.kind != ErrorKind::AlreadyExists
    {
        return Err(error);
    }
    let directory = Item {
        parent_id: parent_path,
        name: name.to_owned(),
        remote_id: path,
        state: ItemState::Created,
    };
    Ok(save_item(session, directory).await?)
}

/// Marks every level, because Yandex does not say which ancestor is missing.
pub async fn mark_directories_missing(
    session: &Session<'_>,
    directory_path: &[String],
) -> CloudResult<()> {
    let mut path = APP_DIRECTORY.to_owned();
    for name in directory_path {
        let Some(directory) = find_item(session, &path, name).await? else {
            break;
        };
        set_item_state(session, &directory, ItemState::Missing).await?;
        path = directory.remote_id;
    }
    Ok(())
}

//! The `fields` query parameter: `a,b.c` on Yandex, `a,b(c,d)` on Google.

use serde_json::Value;

/// Removes from `value` whatever `fields` does not name.
pub fn select_fields(mut value: Value, fields: &str) -> Value {
    let mut paths = Vec::new();
    let mut prefix = String::new();
    for mut field in fields.split(',') {
        if let Some((parent, first_child)) = field.split_once('(') {
            prefix = format!("{parent}.");
            field = first_child;
        }
        paths.push(format!("{prefix}{}.", field.trim_end_matches(')')));
        if field.ends_with(')') {
            prefix.clear();
        }
    }
    retain_paths(&mut value, "", &paths);
    value
}

fn retain_paths(value: &mut Value, value_path: &str, selected_paths: &[String]) {
    match value {
        Value::Array(elements) => {
            for element in elements {
                retain_paths(element, value_path, selected_paths);
            }
        }
        Value::Object(members) => members.retain(|key, member| {
            let member_path = format!("{value_path}{key}.");
            retain_paths(member, &member_path, selected_paths);
            let mut paths = selected_paths.iter();
            paths.any(|path| path.starts_with(&member_path) || member_path.starts_with(path))
        }),
        _ => {}
    }
}

mod drafts;
mod log;
mod upsert;
mod validation;

//! The physical limit of photo ingest: writes and syncs files, and prints the files per second.

use std::fs::File;
use std::io::{self, Write};
use std::path::{Path, PathBuf};
use std::time::Instant;

use clap::Parser;

#[derive(Parser)]
struct Arguments {
    /// Each thread writes into its own subdirectory of this one.
    directory: PathBuf,
    thread_count: u32,
    file_count_per_thread: u32,
    file_byte_count: usize,
}

fn main() -> io::Result<()> {
    let arguments = Arguments::parse();
    let content: Vec<u8> = rand::random_iter()
        .take(arguments.file_byte_count)
        .collect();
    let directories: Vec<PathBuf> = (0..arguments.thread_count)
        .map(|index| arguments.directory.join(index.to_string()))
        .collect();
    directories.iter().try_for_each(std::fs::create_dir)?;

    let start_time = Instant::now();
    std::thread::scope(|scope| {
        for directory in &directories {
            scope.spawn(|| {
                write_files(directory, arguments.file_count_per_thread, &content)
                    .expect("the directory is writable")
            });
        }
    });
    let file_count = arguments.thread_count * arguments.file_count_per_thread;
    println!(
        "{}",
        f64::from(file_count) / start_time.elapsed().as_secs_f64()
    );
    Ok(())
}

fn write_files(directory: &Path, file_count: u32, content: &[u8]) -> io::Result<()> {
    for index in 0..file_count {
        let mut file = File::create(directory.join(index.to_string()))?;
        file.write_all(content)?;
        file.sync_all()?;
        File::open(directory)?.sync_all()?;
    }
    Ok(())
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfPresent, writeAllBytes } from './fileStore';

export async function shareFile(fileName: string, bytes: Uint8Array): Promise<void> {
  // The receiving app may read the file after `shareAsync` resolves, so the next share deletes it.
  const directory = new Directory(Paths.cache, 'shared');
  deleteIfPresent(directory);
  directory.create();
  const file = new File(directory, fileName);
  writeAllBytes(file, bytes);
  await shareAsync(file.uri);
}

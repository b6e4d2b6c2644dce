import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The picker's directory, and the files that compressing, capturing and exporting write.
const PERSONAL_ENTRY_PATTERN = /^ImagePicker$|\.(jpe?g|png|mp4|json)$/;

export async function clearCachedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (PERSONAL_ENTRY_PATTERN.test(entry.name)) entry.delete();
  }
  await Image.clearDiskCache();
}

import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  directory: string;
  write(relativePath: string, bytes: Uint8Array): Promise<void>;
  remove(relativePath: string): Promise<void>;
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  const directory = path.resolve(mediaDirectory);
  return {
    directory,
    async write(relativePath, bytes) {
      const filePath = path.join(directory, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes, { flush: true });
    },
    remove: (relativePath) => rm(path.join(directory, relativePath), { force: true }),
  };
}

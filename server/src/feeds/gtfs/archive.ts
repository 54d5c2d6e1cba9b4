import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { getErrorMessage, InputError } from '../../InputError.js';

export const MAX_UNZIPPED_BYTES = 2 * 1024 ** 3;

export interface ArchiveFile {
  /** Unzipped. */
  sizeBytes: number;
  openStream(): Promise<Readable>;
}

export interface GtfsArchive {
  /** By lower-case base name, such as "stops.txt". */
  files: Map<string, ArchiveFile>;
  close(): void;
}

interface ArchiveEntry extends ArchiveFile {
  path: string;
}

/** The feed's files are those beside the least deeply nested agency.txt. */
function selectFeedFiles(entries: ArchiveEntry[]): Map<string, ArchiveFile> {
  const getName = (entry: ArchiveEntry): string =>
    posix.basename(entry.path).toLowerCase();
  const [feedDirectory = '.'] = entries
    .filter(entry => getName(entry) === 'agency.txt')
    .map(entry => posix.dirname(entry.path))
    .sort((first, second) => first.length - second.length);

  return new Map(
    entries
      .filter(entry => posix.dirname(entry.path) === feedDirectory)
      .map(entry => [getName(entry), entry]),
  );
}

async function openDirectory(directory: string): Promise<GtfsArchive> {
  const entries: ArchiveEntry[] = [];

  for (const name of await readdir(directory)) {
    const filePath = join(directory, name);
    const { size } = await stat(filePath);
    entries.push({
      path: name,
      sizeBytes: size,
      openStream: async () => createReadStream(filePath),
    });
  }

  return { files: selectFeedFiles(entries), close: () => undefined };
}

async function openZip(zipPath: string): Promise<GtfsArchive> {
  // yauzl fails a stream that exceeds its entry's uncompressedSize, so sizeBytes is a true bound.
  const zipFile = await yauzl.openPromise(zipPath, { autoClose: false });
  const entries: ArchiveEntry[] = [];

  try {
    for await (const entry of zipFile.eachEntry()) {
      entries.push({
        path: entry.fileName,
        sizeBytes: entry.uncompressedSize,
        openStream: () => zipFile.openReadStreamPromise(entry),
      });
    }
  } catch (error) {
    zipFile.close();
    throw error;
  }

  return { files: selectFeedFiles(entries), close: () => zipFile.close() };
}

async function openZipOrDirectory(path: string): Promise<GtfsArchive> {
  try {
    const isDirectory = (await stat(path)).isDirectory();
    return await (isDirectory ? openDirectory(path) : openZip(path));
  } catch (error) {
    throw new InputError(
      `${path} is not a readable zip file or directory: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

/** Opens a GTFS zip file or directory. The caller must call `close`. */
export async function openGtfsArchive(path: string): Promise<GtfsArchive> {
  const archive = await openZipOrDirectory(path);

  const totalBytes = [...archive.files.values()].reduce(
    (sum, file) => sum + file.sizeBytes,
    0,
  );
  if (totalBytes > MAX_UNZIPPED_BYTES) {
    archive.close();
    throw new InputError(
      `${path}: unzipped size must be at most ${MAX_UNZIPPED_BYTES} bytes, got ${totalBytes}`,
    );
  }

  return archive;
}

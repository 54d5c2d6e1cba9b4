import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { sumBy } from '../../utils/aggregates.js';
import { getErrorMessage, InputError } from '../../InputError.js';

const MAX_UNZIPPED_BYTES = 2 * 1024 ** 3;

/** A zip's end-of-central-directory record, whose last field is the length of the comment. */
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTE_COUNT = 22;

export interface ArchiveFile {
  /** Unzipped. */
  sizeBytes: number;
  openStream(): Promise<Readable>;
}

export interface GtfsArchive {
  /** By lower-case base name, such as "stops.txt". */
  files: Map<string, ArchiveFile>;
  sizeBytes: number;
  close(): void;
}

interface ArchiveEntry extends ArchiveFile {
  path: string;
}

/** The feed's files are those beside the least deeply nested agency.txt. */
function createArchive(
  entries: ArchiveEntry[],
  close: () => void,
): GtfsArchive {
  const getName = (entry: ArchiveEntry): string =>
    posix.basename(entry.path).toLowerCase();
  const [feedDirectory = '.'] = entries
    .filter(entry => getName(entry) === 'agency.txt')
    .map(entry => posix.dirname(entry.path))
    .sort((first, second) => first.length - second.length);

  const feedEntries = entries.filter(
    entry => posix.dirname(entry.path) === feedDirectory,
  );

  return {
    files: new Map(feedEntries.map(entry => [getName(entry), entry])),
    sizeBytes: sumBy(feedEntries, entry => entry.sizeBytes),
    close,
  };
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

  return createArchive(entries, () => undefined);
}

/** Some publishers' web servers append a page of HTML to the zip, which yauzl would refuse. */
function trimTrailingBytes(bytes: Buffer): Buffer {
  const recordOffset = bytes.lastIndexOf(END_RECORD_SIGNATURE);
  const commentOffset = recordOffset + END_RECORD_BYTE_COUNT;
  if (recordOffset < 0 || commentOffset > bytes.length) {
    return bytes;
  }
  return bytes.subarray(
    0,
    commentOffset + bytes.readUInt16LE(commentOffset - 2),
  );
}

async function openZip(zipPath: string): Promise<GtfsArchive> {
  const zipFile = await yauzl.fromBufferPromise(
    trimTrailingBytes(await readFile(zipPath)),
  );
  const entries: ArchiveEntry[] = [];

  // yauzl fails a stream that exceeds its entry's uncompressedSize, so sizeBytes is a true bound.
  for await (const entry of zipFile.eachEntry()) {
    entries.push({
      path: entry.fileName,
      sizeBytes: entry.uncompressedSize,
      openStream: () => zipFile.openReadStreamPromise(entry),
    });
  }

  return createArchive(entries, () => zipFile.close());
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

  if (archive.sizeBytes > MAX_UNZIPPED_BYTES) {
    archive.close();
    throw new InputError(
      `${path}: unzipped size must be at most ${MAX_UNZIPPED_BYTES} bytes, got ${archive.sizeBytes}`,
    );
  }

  return archive;
}

import { readTestFeed } from '../../../../../test/gtfsFiles.js';
import { compileTimetable } from '../compileTimetable.js';

export async function compileFiles(files, options = {}) {
  return compileTimetable([{ id: 'bus', gtfs: await readTestFeed(files) }], {
    isInServiceArea: () => true,
    ...options,
  });
}

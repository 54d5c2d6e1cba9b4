import { getFeedDataPath } from '../dev/feedData.js';
import { compileDataset } from '../src/dataset/compileDataset.js';

let bydgoszczImport: ReturnType<typeof compileDataset> | undefined;

/** Compiles the region at the first call. Test files share the result, so they must not change it. */
export async function loadBydgoszczDataset() {
  bydgoszczImport ??= compileDataset(getFeedDataPath('bydgoszcz/region.json'));
  return (await bydgoszczImport).dataset;
}

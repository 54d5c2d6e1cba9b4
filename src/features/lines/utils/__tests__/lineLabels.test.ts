import { buildDirection } from '../../../../../dev/fixtures/lines';
import { lineFixtures } from '../../../../../dev/fixtures/stops';
import { formatService } from '../lineLabels';

it.each([
  [lineFixtures[1], 'About every 10 min · 05:30 – 23:40'],
  [lineFixtures.C1, 'Wait about 10 min · 05:30 – 23:40'],
])('words the headway by mode (%#)', (line, expected) => {
  expect(formatService(line, buildDirection().service)).toBe(expected);
});

import { buildStopLabel } from '../stopLabels';

it('speaks a tram stop as such', () => {
  expect(
    buildStopLabel({
      name: 'Thermes',
      kind: 'train',
      railCategory: 'tramStop',
    }),
  ).toBe('Thermes, tram stop');
});

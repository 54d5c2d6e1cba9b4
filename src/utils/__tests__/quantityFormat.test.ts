import { i18n } from '../../i18n';
import {
  formatDistance,
  formatDuration,
  formatPrice,
  formatSpokenDistance,
  formatSpokenDuration,
} from '../quantityFormat';

it.each([
  [1, '1 min', '1 minute'],
  [59, '59 min', '59 minutes'],
  [65, '1 h 05', '1 hour 5 minutes'],
  [120, '2 h', '2 hours'],
])(
  'formats %i minutes as "%s" and speaks "%s"',
  (durationMin, expectedText, expectedSpeech) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
    expect(formatSpokenDuration(durationMin)).toBe(expectedSpeech);
  },
);

it.each([
  [2, '10 m', '10 metres'],
  [284, '280 m', '280 metres'],
  [996, '1 km', '1 kilometre'],
  [1240, '1.2 km', '1.2 kilometres'],
])(
  'formats %i metres as "%s" and speaks "%s"',
  (distanceMeters, expectedText, expectedSpeech) => {
    expect(formatDistance(distanceMeters)).toBe(expectedText);
    expect(formatSpokenDistance(distanceMeters)).toBe(expectedSpeech);
  },
);

it('formats a price with its currency', () => {
  expect(formatPrice(150, 'EUR')).toBe('€1.50');
});

it('formats a price without a symbol when the currency is unknown', () => {
  expect(formatPrice(150, undefined)).toBe('1.50');
});

it('uses a decimal comma in French', async () => {
  await i18n.changeLanguage('fr');

  expect(formatPrice(150, 'EUR')).toBe('1,50\u00a0€');
  expect(formatDistance(1240)).toBe('1,2 km');
});

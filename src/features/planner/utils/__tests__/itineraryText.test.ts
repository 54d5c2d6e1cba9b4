import {
  buildBusItinerary,
  buildTransferItinerary,
  journeyFixture,
  staysAboardItineraryFixture,
} from '../../../../../dev/fixtures/itineraries';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { i18n } from '../../../../i18n';
import { buildItineraryLabel, buildShareText } from '../itineraryText';

it('labels a result with whole words', () => {
  expect(
    buildItineraryLabel(buildBusItinerary(), FIXTURE_NOW, 'EUR').split('. '),
  ).toEqual([
    'Best',
    'Leave at 08:16, arrive at 08:43, 27 minutes',
    'Bus 1',
    'Leave in 4 minutes',
    '08:20 from Thermes, delayed by 2 minutes',
    'Direct, 7 minutes walk',
    'Step-free',
    '€1.50',
  ]);
});

it('labels a time without realtime as scheduled', () => {
  expect(
    buildItineraryLabel(buildTransferItinerary(), FIXTURE_NOW, 'EUR'),
  ).toContain('08:26 from Casino, scheduled');
});

it('says that two lines are one vehicle', () => {
  expect(
    buildItineraryLabel(staysAboardItineraryFixture, FIXTURE_NOW, 'EUR'),
  ).toContain('Direct, stay on board');
});

it('says that live times are unavailable', () => {
  const itinerary = { ...buildBusItinerary(), isRealtimeUnavailable: true };

  expect(buildItineraryLabel(itinerary, FIXTURE_NOW, 'EUR')).toContain(
    'Live times are unavailable right now',
  );
});

it('labels a result in French', async () => {
  await i18n.changeLanguage('fr');

  expect(
    buildItineraryLabel(buildBusItinerary(), FIXTURE_NOW, 'EUR'),
  ).toContain('Partez dans 4 minutes. 08:20 à Thermes, en retard de 2 minutes');
});

it('shares one line per leg', () => {
  expect(
    buildShareText(buildBusItinerary(), journeyFixture).split('\n'),
  ).toEqual([
    'Current position to 12 avenue du Lac, Monday 11 January',
    '08:16 – 08:43 (27 min)',
    '',
    '08:16 Current position · Walk 4 min · 280 m',
    '08:20 Thermes · Bus 1 to Plage du Bourget · 4 stops · 20 min',
    '08:40 Technolac · Walk 3 min · 210 m',
    '08:43 Arrive at 12 avenue du Lac',
  ]);
});

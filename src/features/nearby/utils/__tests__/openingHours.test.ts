import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { i18n } from '../../../../i18n';
import { getOpeningStatus, listOpeningHoursRows } from '../openingHours';
import { parseOpeningHours } from '../parseOpeningHours';

const SHOP_HOURS = 'Mo-Fr 08:00-12:30,14:00-18:30; Sa 09:00-12:30';

/** 11 January 2027 is a Monday. */
function getStatusText(source: string, dayAndTime: string) {
  const hours = parseOpeningHours(source);

  return (
    hours &&
    getOpeningStatus(hours, new Date(`2027-01-${dayAndTime}:00+01:00`)).text
  );
}

function listRowTexts(source: string) {
  const hours = parseOpeningHours(source);

  return (
    hours &&
    listOpeningHoursRows(hours, FIXTURE_NOW).map(
      ({ days, times }) => `${days}: ${times.join(', ')}`,
    )
  );
}

describe('getOpeningStatus', () => {
  it.each([
    ['11T07:59', 'Closed, opens at 08:00'],
    ['11T08:00', 'Open until 12:30'],
    ['11T12:30', 'Closed, opens at 14:00'],
    ['11T18:30', 'Closed, opens tomorrow at 08:00'],
    ['16T13:00', 'Closed, opens Monday at 08:00'],
  ])('on January %s gives "%s"', (dayAndTime, expectedText) => {
    expect(getStatusText(SHOP_HOURS, dayAndTime)).toBe(expectedText);
  });

  it('stays open after midnight on the hours of the day before', () => {
    expect(getStatusText('Su 18:00-02:00', '11T01:00')).toBe(
      'Open until 02:00',
    );
  });

  it.each(['24/7', 'Mo-Su 00:00-24:00'])(
    'gives no closing time for "%s"',
    source => {
      expect(getStatusText(source, '11T23:30')).toBe('Open 24 hours');
    },
  );

  it('gives no opening time for an outlet that never opens', () => {
    expect(getStatusText('closed', '11T10:00')).toBe('Closed');
  });

  it('follows the language of the app', async () => {
    await i18n.changeLanguage('fr');

    expect(getStatusText(SHOP_HOURS, '16T13:00')).toBe(
      'Fermé, ouvre lundi à 08:00',
    );
  });
});

describe('listOpeningHoursRows', () => {
  it('groups consecutive days with the same hours', () => {
    expect(listRowTexts(SHOP_HOURS)).toEqual([
      'Monday to Friday: 08:00 – 12:30, 14:00 – 18:30',
      'Saturday: 09:00 – 12:30',
      'Sunday: Closed',
    ]);
  });

  it('follows the language of the app', async () => {
    await i18n.changeLanguage('fr');

    expect(listRowTexts('Mo-Sa 07:00-19:00')).toEqual([
      'Du lundi au samedi: 07:00 – 19:00',
      'Dimanche: Fermé',
    ]);
  });
});

describe('parseOpeningHours', () => {
  it('lets a later rule replace an earlier one', () => {
    expect(listRowTexts('08:00-20:00; Su off')).toEqual([
      'Monday to Saturday: 08:00 – 20:00',
      'Sunday: Closed',
    ]);
  });

  it('adds a rule that follows a comma', () => {
    expect(listRowTexts('Mo-Su 08:00-12:00, Su 15:00-18:00')).toEqual([
      'Monday to Saturday: 08:00 – 12:00',
      'Sunday: 08:00 – 12:00, 15:00 – 18:00',
    ]);
  });

  it('wraps a day range around the end of the week', () => {
    expect(listRowTexts('Su-Mo 09:00-12:00')).toEqual([
      'Monday: 09:00 – 12:00',
      'Tuesday to Saturday: Closed',
      'Sunday: 09:00 – 12:00',
    ]);
  });

  it('lists public holidays apart', () => {
    expect(listRowTexts('Mo-Su 06:00-21:00; PH off')).toEqual([
      'Every day: 06:00 – 21:00',
      'Public holidays: Closed',
    ]);
  });

  it('accepts other spacing and letter case', () => {
    expect(listRowTexts(' MO - su 6:00 - 21:00 ; ')).toEqual([
      'Every day: 06:00 – 21:00',
    ]);
  });

  it.each([
    '',
    'Market days only',
    'Apr 1-Nov 3 00:00-24:00',
    'Mo-Fr 08:00-18:00; Aug off',
    'Mo-Fr sunrise-sunset',
    'PH off',
  ])('does not guess at "%s"', source => {
    expect(parseOpeningHours(source)).toBeNull();
  });
});

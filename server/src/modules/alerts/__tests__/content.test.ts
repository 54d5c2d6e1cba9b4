import { expect, it } from 'vitest';
import { buildText, findAlert } from './alertFixtures.js';

const GERMAN = { text: 'Umleitung', language: 'de' };
const FRENCH = { text: 'Déviation', language: 'fr-FR' };

it('uses the requested language', () => {
  expect(
    findAlert({ headerText: { translation: [GERMAN, FRENCH] } }, 'fr').title,
  ).toBe('Déviation');
});

it('falls back to the untagged text', () => {
  expect(
    findAlert({ headerText: { translation: [GERMAN, { text: 'Detour' }] } })
      .title,
  ).toBe('Detour');
});

it('falls back to the first text', () => {
  expect(
    findAlert({ headerText: { translation: [GERMAN, FRENCH] } }).title,
  ).toBe('Umleitung');
});

it('converts HTML to plain text', () => {
  const descriptionText = buildText(
    '<p> </p><p>Cause&nbsp;: <b>travaux</b></p><p><a href="https://example.org">D&eacute;tails</a></p>',
  );

  expect(findAlert({ descriptionText }).body).toBe(
    'Cause\u00a0: travaux\n\nDétails',
  );
});

it('keeps the line breaks and angle brackets of plain text', () => {
  expect(
    findAlert({ descriptionText: buildText('Gare <> Port\nNot served') }).body,
  ).toBe('Gare <> Port\nNot served');
});

it.each([
  ['NO_SERVICE', 'severe'],
  ['DETOUR', 'warning'],
  ['ADDITIONAL_SERVICE', 'info'],
])('derives from effect %s the severity %s', (effect, expectedSeverity) => {
  expect(findAlert({ effect }).severity).toBe(expectedSeverity);
});

it('prefers severity_level to the effect', () => {
  expect(
    findAlert({ effect: 'NO_SERVICE', severityLevel: 'INFO' }).severity,
  ).toBe('info');
});

it('drops a URL that is not https', () => {
  expect(
    findAlert({ url: buildText('ftp://example.org/map.pdf') }).url,
  ).toBeNull();
});

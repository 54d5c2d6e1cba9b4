import { expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';

const CELL_METERS = 10;
const FOOTWAY = { highway: 'footway' };
const CROSSING = { highway: 'footway', footway: 'crossing' };

/** The steps of the walk from A to Z. */
function listSteps(drawing, tagsByLabels) {
  const { steps } = parseStreetMap(drawing, tagsByLabels, CELL_METERS).findPath(
    'A',
    'Z',
  );
  return steps.map(
    step =>
      `${step.direction} ${step.heading} ${step.wayKind} ${step.streetName} ${step.distanceMeters}`,
  );
}

it('gives the turn, heading, name and length of each street', () => {
  const drawing = `
    A----B
         |
         |
         C---Z`;

  expect(
    listSteps(drawing, {
      AB: { name: 'Lac' },
      BC: { name: 'Port' },
      CZ: { name: 'Gare' },
    }),
  ).toEqual([
    'depart east street Lac 50',
    'right south street Port 30',
    'left east street Gare 40',
  ]);
});

it('distinguishes slight and sharp turns', () => {
  const drawing = `
      Z-----C


    A----B`;

  expect(
    listSteps(drawing, {
      AB: { name: 'Lac' },
      BC: { name: 'Port' },
      CZ: { name: 'Gare' },
    }),
  ).toEqual([
    'depart east street Lac 50',
    'slightLeft northeast street Port 42',
    'sharpLeft west street Gare 60',
  ]);
});

it('merges the edges of one street', () => {
  expect(
    listSteps('A---B---Z', { AB: { name: 'Lac' }, BZ: { name: 'Lac' } }),
  ).toEqual(['depart east street Lac 80']);
});

it('announces a turn between unnamed paths', () => {
  const drawing = `
    A----B
         |
         |
         Z`;

  expect(listSteps(drawing, { AB: FOOTWAY, BZ: FOOTWAY })).toEqual([
    'depart east path null 50',
    'right south path null 30',
  ]);
});

it('folds a short offset at a junction into the previous step', () => {
  const drawing = `
    A----B
         C----Z`;

  expect(
    listSteps(drawing, {
      AB: { name: 'Lac' },
      BC: { name: 'Port' },
      CZ: { name: 'Gare' },
    }),
  ).toEqual(['depart east street Lac 60', 'continue east street Gare 50']);
});

it('announces steps however short they are', () => {
  expect(
    listSteps('A---BC---Z', {
      AB: { name: 'Lac' },
      BC: { highway: 'steps' },
      CZ: { name: 'Lac' },
    }),
  ).toEqual([
    'depart east street Lac 40',
    'continue east steps null 10',
    'continue east street Lac 40',
  ]);
});

it('names a sidewalk after the street beside it', () => {
  const drawing = `
    A-------Z
    P-------Q`;

  expect(
    listSteps(drawing, { AZ: FOOTWAY, AP: FOOTWAY, PQ: { name: 'Lac' } }),
  ).toEqual(['depart east path Lac 80']);
});

it('announces a crossing to the other side of the street', () => {
  const drawing = `
    A----B
    P----Q----R
         C----Z`;

  expect(
    listSteps(drawing, {
      AB: FOOTWAY,
      BQC: CROSSING,
      CZ: FOOTWAY,
      PQR: { name: 'Lac' },
    }),
  ).toEqual([
    'depart east path Lac 50',
    'right south crossing Lac 20',
    'left east path Lac 50',
  ]);
});

it('keeps one step along a sidewalk that crosses a side street', () => {
  const drawing = `
    A----BSC----Z
    P-----Q-----R`;

  expect(
    listSteps(drawing, {
      AB: FOOTWAY,
      BSC: CROSSING,
      CZ: FOOTWAY,
      PQR: { name: 'Lac' },
      QS: { name: 'Port' },
    }),
  ).toEqual(['depart east path Lac 120']);
});

it('gives one step for a walk shorter than a normal step', () => {
  expect(listSteps('PAZQ', { PQ: { name: 'Lac' } })).toEqual([
    'depart east street Lac 10',
  ]);
});

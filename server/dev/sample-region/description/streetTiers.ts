import type { StreetTier } from '../town/localStreets.js';

export const COLLECTOR_TIER: StreetTier = {
  highway: 'unclassified',
  namePrefixes: ['Avenue'],
  spacingMeters: 160,
  minLengthMeters: 180,
  maxLengthMeters: 1400,
  minUrbanDepthMeters: 0,
  maxTurnRadians: 0.12,
  branchProbability: 0.2,
  crossingProbability: 0.85,
  deadEndProbability: 0.25,
};

export const RESIDENTIAL_TIER: StreetTier = {
  highway: 'residential',
  namePrefixes: ['Rue', 'Chemin', 'Allée', 'Passage', 'Ruelle', 'Montée'],
  spacingMeters: 60,
  minLengthMeters: 70,
  maxLengthMeters: 800,
  minUrbanDepthMeters: 0,
  maxTurnRadians: 0.16,
  branchProbability: 0.6,
  crossingProbability: 0.7,
  deadEndProbability: 0.06,
};

export const COUNTRY_LANE_TIER: StreetTier = {
  highway: 'unclassified',
  namePrefixes: ['Route'],
  spacingMeters: 230,
  minLengthMeters: 400,
  maxLengthMeters: 3000,
  minUrbanDepthMeters: -1500,
  maxTurnRadians: 0.3,
  branchProbability: 0.08,
  crossingProbability: 0.3,
  deadEndProbability: 0.04,
};

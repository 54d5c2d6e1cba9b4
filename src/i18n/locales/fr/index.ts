import account from './account.json';
import alerts from './alerts.json';
import bikes from './bikes.json';
import common from './common.json';
import favourites from './favourites.json';
import guidance from './guidance.json';
import lines from './lines.json';
import nearby from './nearby.json';
import onboarding from './onboarding.json';
import places from './places.json';
import planner from './planner.json';
import stops from './stops.json';
import system from './system.json';
import tickets from './tickets.json';

export const fr = {
  account,
  alerts,
  bikes,
  common,
  favourites,
  guidance,
  lines,
  nearby,
  onboarding,
  places,
  planner,
  stops,
  system,
  tickets,
};

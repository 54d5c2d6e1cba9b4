import { InputError } from '../../InputError.js';
import type { OperatorAlert } from '../../model/alert.js';
import { removeFeedScope } from '../../model/ids.js';
import { resolveOperatorScope } from '../../routing/transit/alerts/resolveOperatorAlert.js';
import type { AlertNetwork } from '../../routing/transit/alerts/resolveSelector.js';

const MAX_SUGGESTION_COUNT = 20;

export type AlertTargets = Pick<OperatorAlert, 'lineIds' | 'stopIds'>;

/** A line or a stop that an operator can name. */
interface Candidate {
  id: string;
  name: string;
  description: string;
}

function listLines(network: AlertNetwork): Candidate[] {
  const { lines } = resolveOperatorScope(network, { lineIds: [], stopIds: [] });

  return lines.map(({ id, shortName, longName }) => ({
    id,
    name: shortName,
    description: `${shortName} ${longName}`.trim(),
  }));
}

function listStops({ timetable }: AlertNetwork): Candidate[] {
  return timetable.stopGroups.map(({ id, name, routeIndexes }) => ({
    id,
    name,
    description: `${name} (${routeIndexes.map(index => timetable.routes[index].line.shortName).join(', ')})`,
  }));
}

/** Without case or accents. */
function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function formatCandidates(candidates: Candidate[]): string {
  const rows = candidates
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, description }) => `  ${id}  ${description}`);
  if (candidates.length > rows.length) {
    rows.push(`  and ${candidates.length - rows.length} more`);
  }
  return rows.join('\n');
}

/** `text` is an id, a name or an id without its feed, in this order of precedence. */
function findId(
  kind: 'line' | 'stop',
  candidates: Candidate[],
  text: string,
): string {
  const name = normalizeName(text);
  const matches =
    [
      candidates.filter(({ id }) => id === text),
      candidates.filter(candidate => normalizeName(candidate.name) === name),
      candidates.filter(({ id }) => removeFeedScope(id) === text),
    ].find(list => list.length > 0) ?? [];
  if (matches.length === 1) {
    return matches[0].id;
  }
  if (matches.length > 1) {
    throw new InputError(
      `"${text}" names ${matches.length} ${kind}s. Pass their ids to --${kind}:\n${formatCandidates(matches)}`,
    );
  }

  const similar = candidates.filter(({ id, description }) =>
    normalizeName(`${id} ${description}`).includes(name),
  );
  const suggestions =
    similar.length > 0
      ? `Similar ${kind}s:\n${formatCandidates(similar)}`
      : `The ${kind}s are:\n${formatCandidates(candidates)}`;
  throw new InputError(
    `No ${kind} has the id or name "${text}". ${suggestions}`,
  );
}

/** Each line must call at one of the stops, and each stop be served by one of the lines. */
function assertLinesServeStops(
  network: AlertNetwork,
  { lineIds, stopIds }: AlertTargets,
): void {
  const isEmpty = (targets: AlertTargets): boolean =>
    resolveOperatorScope(network, targets).lines.length === 0;

  const unusedId =
    stopIds.find(id => isEmpty({ lineIds, stopIds: [id] })) ??
    lineIds.find(id => isEmpty({ lineIds: [id], stopIds }));
  if (unusedId !== undefined) {
    throw new InputError(
      `--line with --stop selects the calls of those lines at those stops, and ${unusedId} has no such call. Publish a separate alert for it.`,
    );
  }
}

/** Turns the values of --line and --stop into sorted ids. */
export function findAlertTargets(
  network: AlertNetwork,
  lineTexts: string[],
  stopTexts: string[],
): AlertTargets {
  const { stopGroups, stopGroupIndexById } = network.timetable;
  const lines = listLines(network);
  const stops = listStops(network);

  const lineIds = lineTexts.map(text => findId('line', lines, text));
  const stopIds = stopTexts.map(text => {
    // A platform's id stands for its stop.
    const groupIndex = stopGroupIndexById.get(text);
    return groupIndex === undefined
      ? findId('stop', stops, text)
      : stopGroups[groupIndex].id;
  });

  const targets = {
    lineIds: [...new Set(lineIds)].sort(),
    stopIds: [...new Set(stopIds)].sort(),
  };
  assertLinesServeStops(network, targets);
  return targets;
}

/** One row for each line and stop of `targets`. */
export function describeAlertTargets(
  network: AlertNetwork,
  { lineIds, stopIds }: AlertTargets,
): string[] {
  const { stopGroupIndexById } = network.timetable;
  const lines = listLines(network);
  const stops = listStops(network);
  const describeTarget = (id: string, candidate?: Candidate): string =>
    `${id}  ${candidate?.description ?? '(NOT IN THE ACTIVE DATASET)'}`;

  const rows = [
    ...lineIds.map(
      id =>
        `Line ${describeTarget(
          id,
          lines.find(line => line.id === id),
        )}`,
    ),
    ...stopIds.map(
      id =>
        `Stop ${describeTarget(id, stops[stopGroupIndexById.get(id) ?? -1])}`,
    ),
  ];
  return rows.length > 0 ? rows : ['Every line'];
}

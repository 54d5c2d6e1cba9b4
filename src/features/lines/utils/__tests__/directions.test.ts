import {
  buildDirection,
  buildTripDetail,
  buildVehicle,
  lineDetailFixture,
} from '../../../../../dev/fixtures/lines';
import { findTripDirectionIndex } from '../directions';
import { formatBranchName } from '../lineLabels';
import { findVehicleStopIndex } from '../vehicles';

const [outbound, inbound] = lineDetailFixture.directions;

it('finds the branch of a trip', () => {
  const branch = buildDirection(['Thermes', 'Casino', 'Marlioz']);

  expect(
    findTripDirectionIndex(
      [outbound, inbound, branch],
      buildTripDetail(0, branch),
    ),
  ).toBe(2);
});

it('shows a vehicle on its own direction only', () => {
  const vehicle = buildVehicle('Liberté');

  expect(
    [outbound, inbound].map(direction =>
      findVehicleStopIndex(direction, vehicle),
    ),
  ).toEqual([2, -1]);
});

it('shows a vehicle that ends a loop at the last stop', () => {
  const loop = buildDirection(['Thermes', 'Casino', 'Lycée', 'Thermes']);
  const vehicle = buildVehicle('Thermes', { previousStopId: 'bus:Lycée' });

  expect(findVehicleStopIndex(loop, vehicle)).toBe(3);
});

it('tells branches with one headsign apart by a stop of their own', () => {
  const branches = [
    buildDirection(['Thermes', 'Casino', 'Marlioz']),
    buildDirection(['Thermes', 'Lycée', 'Marlioz']),
  ];

  expect(branches.map(branch => formatBranchName(branch, branches))).toEqual([
    'To Marlioz via Casino',
    'To Marlioz via Lycée',
  ]);
});

import { describe, expect, it } from 'vitest';
import { decodePolyline } from '../../../../geometry/polyline.js';
import { createLegGeometries } from '../legGeometry.js';
import { compileFiles } from './compileFiles.js';

describe('getLegGeometry', () => {
  const shapeHeader = 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence';
  const shapedTrip = 'route_id,service_id,trip_id,shape_id\nL1,S,T1,path';

  function formatGeometry(timetable, boardPosition, alightPosition) {
    const { geometry } = createLegGeometries(timetable).getLegGeometry(
      timetable.patterns[0],
      boardPosition,
      alightPosition,
    );
    return decodePolyline(geometry)
      .map(({ lat, lon }) => `${lat} ${lon}`)
      .join(', ');
  }

  it('cuts the shape at the stops', async () => {
    const timetable = await compileFiles({
      'trips.txt': shapedTrip,
      'shapes.txt': `${shapeHeader}
        path,45.70,5.90,1
        path,45.72,5.90,2
        path,45.73,5.91,3
        path,45.74,5.90,4`,
    });

    expect(formatGeometry(timetable, 1, 2)).toBe(
      '45.71 5.9, 45.72 5.9, 45.73 5.91, 45.74 5.9',
    );
  });

  it('keeps the order of stops on a shape that passes them twice', async () => {
    const timetable = await compileFiles({
      'trips.txt': shapedTrip,
      'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence
        T1,08:00:00,08:00:00,A,1
        T1,08:10:00,08:10:00,C,2
        T1,08:20:00,08:20:00,B,3`,
      'shapes.txt': `${shapeHeader}
        path,45.70,5.90,1
        path,45.74,5.90,2
        path,45.74,5.9002,3
        path,45.70,5.9002,4`,
    });

    expect(formatGeometry(timetable, 1, 2)).toBe(
      '45.74 5.9, 45.74 5.9002, 45.71 5.9002',
    );
  });

  it('draws a hop without a shape with drawHop', async () => {
    const timetable = await compileFiles(
      {},
      { drawHop: (from, to) => [from, { lat: from.lat, lon: 5.95 }, to] },
    );

    expect(formatGeometry(timetable, 0, 1)).toBe(
      '45.7 5.9, 45.7 5.95, 45.71 5.9',
    );
  });

  it('measures the leg along its path', async () => {
    const timetable = await compileFiles({});

    const { distanceMeters } = createLegGeometries(timetable).getLegGeometry(
      timetable.patterns[0],
      0,
      2,
    );

    expect(distanceMeters).toBe(4448);
  });

  it('measures the distance to each stop of the leg', async () => {
    const timetable = await compileFiles({});

    const { stopOffsetsMeters } = createLegGeometries(timetable).getLegGeometry(
      timetable.patterns[0],
      0,
      2,
    );

    expect(stopOffsetsMeters).toEqual([1112, 4448]);
  });

  it('bridges the gap between a drawn hop and the next', async () => {
    const timetable = await compileFiles(
      {},
      { drawHop: (from, to) => [from, { lat: to.lat, lon: 5.901 }] },
    );

    expect(formatGeometry(timetable, 0, 2)).toBe(
      '45.7 5.9, 45.71 5.901, 45.71 5.9, 45.74 5.901',
    );
  });

  it('joins the stops when no path is known', async () => {
    expect(formatGeometry(await compileFiles({}), 0, 2)).toBe(
      '45.7 5.9, 45.71 5.9, 45.74 5.9',
    );
  });
});

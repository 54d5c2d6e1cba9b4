import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import {
  useGuidedTripStore,
  type GuidedTrip,
} from '../../../src/store/guidedTrip';
import { injectDelay } from './controlApi';
import { CheckboxField, Section, SelectField, TextField } from './fields';
import { getPreviewTimeMs, useTripPlayer } from './useTripPlayer';

const SPEEDS = ['1', '5', '20', '60'].map(value => ({
  value,
  label: `× ${value}`,
}));

/** The phone's frame and the panel share their storage. */
function useGuidedTrip(): GuidedTrip | null {
  useEffect(() => {
    function reloadTrip({ key }: StorageEvent): void {
      if (key === useGuidedTripStore.persist.getOptions().name) {
        useGuidedTripStore.persist.rehydrate();
      }
    }

    addEventListener('storage', reloadTrip);
    return () => removeEventListener('storage', reloadTrip);
  }, []);

  return useGuidedTripStore(state => state.trip);
}

async function delayVehicle(
  { itinerary }: GuidedTrip,
  addedMin: number,
): Promise<void> {
  const leg = itinerary.legs.find(
    ({ mode, endAt }) =>
      (mode === 'bus' || mode === 'train') &&
      Date.parse(endAt) > getPreviewTimeMs(),
  );

  if (!leg?.trip) {
    throw new Error('The trip has no bus or train left');
  }
  await injectDelay(leg.trip.id, (leg.delayMin ?? 0) + addedMin);
}

export function TripSection(): ReactElement {
  const trip = useGuidedTrip();
  const [isPlaying, setIsPlaying] = useState(false);
  const [speed, setSpeed] = useState(SPEEDS[1].value);
  const [isPositionLost, setIsPositionLost] = useState(false);
  const [delayMin, setDelayMin] = useState('5');
  const delay = useMutation({
    mutationFn: (delayedTrip: GuidedTrip) =>
      delayVehicle(delayedTrip, Number(delayMin)),
  });

  if (!trip && isPlaying) {
    setIsPlaying(false);
  }
  const { boardNextVehicle } = useTripPlayer({
    trip,
    isPlaying,
    speed: Number(speed),
    isPositionLost,
  });

  return (
    <Section title="Trip">
      {trip ? (
        <>
          <SelectField
            label="Speed"
            options={SPEEDS}
            value={speed}
            onChange={setSpeed}
          />
          <CheckboxField
            label="Lose the position"
            value={isPositionLost}
            onChange={setIsPositionLost}
          />
          <TextField
            label="Delay (min)"
            value={delayMin}
            onChange={setDelayMin}
          />
          <div className="buttons">
            <button onClick={() => setIsPlaying(!isPlaying)}>
              {isPlaying ? 'Pause' : 'Play'}
            </button>
            <button onClick={boardNextVehicle}>Board the next vehicle</button>
            <button onClick={() => delay.mutate(trip)}>
              Delay the vehicle
            </button>
          </div>
          {delay.error && <p role="alert">{delay.error.message}</p>}
        </>
      ) : (
        <p>Tap Go on an itinerary, then play it here.</p>
      )}
    </Section>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Coordinate } from '../../../src/types/geometry';
import {
  DEFAULT_POSITION,
  updateFakeDevice,
  useFakeDeviceStore,
} from '../../fakes/device';
import { fetchRegionCenter } from './controlApi';
import { CheckboxField, Section } from './fields';

function setPosition(position: Coordinate | null): void {
  updateFakeDevice({ position });
}

function submitPosition(form: FormData): void {
  setPosition({ lat: Number(form.get('lat')), lon: Number(form.get('lon')) });
}

export function PositionSection(): ReactElement {
  const position = useFakeDeviceStore(device => device.position);
  const centering = useMutation({
    mutationFn: fetchRegionCenter,
    onSuccess: setPosition,
  });

  return (
    <Section title="Position">
      <CheckboxField
        label="Location switched on"
        value={position !== null}
        onChange={isOn => setPosition(isOn ? DEFAULT_POSITION : null)}
      />
      {position && (
        <form key={`${position.lat},${position.lon}`} action={submitPosition}>
          <label>
            Latitude
            <input
              required
              name="lat"
              type="number"
              step="any"
              min={-90}
              max={90}
              defaultValue={position.lat}
            />
          </label>
          <label>
            Longitude
            <input
              required
              name="lon"
              type="number"
              step="any"
              min={-180}
              max={180}
              defaultValue={position.lon}
            />
          </label>
          <div className="buttons">
            <button>Move</button>
            <button type="button" onClick={() => centering.mutate()}>
              Region centre
            </button>
          </div>
        </form>
      )}
      {centering.error && <p role="alert">{centering.error.message}</p>}
    </Section>
  );
}

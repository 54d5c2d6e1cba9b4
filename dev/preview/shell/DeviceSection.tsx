import type { ReactElement } from 'react';
import { FAKE_PAYMENT_OUTCOMES } from '../../fakes/billing';
import {
  setFakePermission,
  updateFakeDevice,
  useFakeDeviceStore,
} from '../../fakes/device';
import { usePreviewStore } from '../sharedState';
import { CheckboxField, Section, SelectField } from './fields';

const PERMISSION_STATUSES = [
  { value: 'requestable', label: 'Not asked yet' },
  { value: 'granted', label: 'Allowed' },
  { value: 'blocked', label: 'Denied' },
] as const;

export function DeviceSection(): ReactElement {
  const device = useFakeDeviceStore();
  const settings = usePreviewStore();

  return (
    <Section title="Device">
      <CheckboxField
        label="Airplane mode"
        value={device.isAirplaneMode}
        onChange={isAirplaneMode => updateFakeDevice({ isAirplaneMode })}
      />
      <CheckboxField
        label="Screen reader layout"
        value={device.isScreenReaderEnabled}
        onChange={isScreenReaderEnabled =>
          updateFakeDevice({ isScreenReaderEnabled })
        }
      />
      <CheckboxField
        label="Base map"
        value={settings.hasBaseMap}
        onChange={hasBaseMap => usePreviewStore.setState({ hasBaseMap })}
      />
      <SelectField
        label="Location permission"
        options={PERMISSION_STATUSES}
        value={device.permissions.location}
        onChange={status => setFakePermission('location', status)}
      />
      <SelectField
        label="Notification permission"
        options={PERMISSION_STATUSES}
        value={device.permissions.notifications}
        onChange={status => setFakePermission('notifications', status)}
      />
      <SelectField
        label="Payment outcome"
        options={FAKE_PAYMENT_OUTCOMES}
        value={settings.paymentOutcome}
        onChange={paymentOutcome =>
          usePreviewStore.setState({ paymentOutcome })
        }
      />
      <label>
        Clock offset (minutes)
        <input
          type="number"
          defaultValue={settings.clockOffsetMin}
          onChange={event =>
            usePreviewStore.setState({
              clockOffsetMin: Number(event.target.value),
            })
          }
        />
      </label>
    </Section>
  );
}

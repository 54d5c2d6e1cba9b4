// The browser entry: the app on fake device services and the real development server.
import { focusManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '../../App';
import { startApp } from '../../src/bootstrap/startApp';
import { MINUTE_MS } from '../../src/constants/time';
import { areDeeplyEqual } from '../../src/utils/deepEquality';
import { setFakePaymentOutcome } from '../fakes/billing';
import { installAirplaneMode } from '../fakes/connectivity';
import { useFakeDeviceStore } from '../fakes/device';
import { FakePaymentSheet } from '../fakes/FakePaymentSheet';
import {
  FixedSafeAreaProvider,
  PHONE_INSETS,
} from '../fakes/FixedSafeAreaProvider';
import { countPositionWatchers } from '../fakes/location';
import { installClock } from './clock';
import { loadFonts } from './fonts';
import { NotificationBanner } from './NotificationBanner';
import { createPreviewServices } from './services';
import {
  connectSharedState,
  usePreviewStore,
  useServerClockStore,
} from './sharedState';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** On a phone a setting is changed outside the app, which then resumes. */
function applySettings(): void {
  setFakePaymentOutcome(usePreviewStore.getState().paymentOutcome);
  focusManager.onFocus();
}

connectSharedState();
installAirplaneMode();
installClock(
  realTimeMs =>
    realTimeMs +
    useServerClockStore.getState().offsetMs +
    usePreviewStore.getState().clockOffsetMin * MINUTE_MS,
);
usePreviewStore.subscribe(applySettings);
useFakeDeviceStore.subscribe((device, previousDevice) => {
  // Moving during guidance changes no setting.
  const isOnlyMoving =
    countPositionWatchers() > 0 &&
    areDeeplyEqual({ ...previousDevice, position: device.position }, device);

  if (!isOnlyMoving) {
    applySettings();
  }
});

const services = createPreviewServices();
const initialization = Promise.all([startApp(services), loadFonts()]).then(
  applySettings,
);

function Preview(): ReactElement {
  return (
    <FixedSafeAreaProvider
      insets={window.frameElement ? PHONE_INSETS : NO_INSETS}
    >
      <App services={services} initialization={initialization} />
      <FakePaymentSheet />
      <NotificationBanner />
    </FixedSafeAreaProvider>
  );
}

registerRootComponent(Preview);

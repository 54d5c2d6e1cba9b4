import { create, type StoreApi } from 'zustand';
import type { FakePaymentOutcome } from '../fakes/billing';
import { updateFakeDevice, useFakeDeviceStore } from '../fakes/device';
import { useDeviceLogStore } from '../fakes/deviceLog';
import { useFakeScheduleStore } from '../fakes/notifications';

interface PreviewSettings {
  /** The phone's time minus the server's. */
  clockOffsetMin: number;
  hasBaseMap: boolean;
  paymentOutcome: FakePaymentOutcome;
  /** Incremented to resume the app without changing another setting. */
  resumeCount: number;
}

export const usePreviewStore = create<PreviewSettings>(() => ({
  clockOffsetMin: 0,
  hasBaseMap: true,
  paymentOutcome: 'succeed',
  resumeCount: 0,
}));

/** `offsetMs` is the server's time minus the real time. */
export const useServerClockStore = create(() => ({ offsetMs: 0 }));

export function resumeApp(): void {
  usePreviewStore.setState(({ resumeCount }) => ({
    resumeCount: resumeCount + 1,
  }));
}

/** Shares the fake device between the control panel and the phone frame, across reloads. */
export function connectSharedState(): void {
  updateFakeDevice({
    permissions: { location: 'requestable', notifications: 'requestable' },
  });

  syncWithLocalStorage('preview.clock', useServerClockStore);
  syncWithLocalStorage('preview.device', useFakeDeviceStore);
  syncWithLocalStorage('preview.log', useDeviceLogStore);
  syncWithLocalStorage('preview.schedule', useFakeScheduleStore);
  syncWithLocalStorage('preview.settings', usePreviewStore);
}

function syncWithLocalStorage<State>(
  key: string,
  store: StoreApi<State>,
): void {
  let storedJson: string | null = null;

  function loadState(): void {
    storedJson = localStorage.getItem(key);
    if (storedJson !== null) {
      store.setState(JSON.parse(storedJson));
    }
  }

  loadState();
  addEventListener('storage', event => event.key === key && loadState());

  store.subscribe(state => {
    // Writing back a state that was just loaded could overwrite the other document's next one.
    if (JSON.stringify(state) !== storedJson) {
      storedJson = JSON.stringify(state);
      localStorage.setItem(key, storedJson);
    }
  });
}

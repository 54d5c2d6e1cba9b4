import type { ReactElement } from 'react';
import type {
  MapViewProps,
  SecureStorage,
  Services,
  SqlDatabase,
} from '../../src/services';
import { createPaymentGateway } from '../../src/features/tickets/payment/paymentGateway';
import { createPushGateway } from '../../src/services/pushGateway';
import { createFakeServices } from '../fakes';
import { createFakeDatabase } from '../fakes/database';
import { createDevBillingClient } from '../fakes/devBilling';
import { deliverDueNotifications } from '../fakes/notifications';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMapView } from './map/BrowserMapView';
import { apiBaseUrl, controlApiUrl } from './serverUrls';
import { usePreviewStore } from './sharedState';

const DATABASE_STORAGE_KEY = 'preview.database';

const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(`preview.keychain.${key}`),
  setItem: async (key, value) =>
    localStorage.setItem(`preview.keychain.${key}`, value),
  removeItem: async key => localStorage.removeItem(`preview.keychain.${key}`),
};

/** The database file is kept in localStorage, one character per byte. */
function createStoredDatabase(): SqlDatabase {
  const storedText = localStorage.getItem(DATABASE_STORAGE_KEY) ?? '';

  return createFakeDatabase({
    locateFile: fileName => `/vendor/sql.js/${fileName}`,
    initialFile: Uint8Array.from(storedText, character =>
      character.charCodeAt(0),
    ),
    onCommit(file) {
      const text = Array.from(file, byte => String.fromCharCode(byte)).join('');
      localStorage.setItem(DATABASE_STORAGE_KEY, text);
    },
  });
}

function PreviewMapView(props: MapViewProps): ReactElement {
  const hasBaseMap = usePreviewStore(settings => settings.hasBaseMap);
  const baseMapUrl = hasBaseMap ? `${controlApiUrl}/map` : undefined;

  return <BrowserMapView {...props} baseMapUrl={baseMapUrl} />;
}

export function createPreviewServices(): Services {
  // Resumes the notifications that were scheduled before a reload.
  setTimeout(deliverDueNotifications);

  return createFakeServices({
    apiBaseUrl,
    MapView: PreviewMapView,
    DateTimePicker: BrowserDateTimePicker,
    database: createStoredDatabase(),
    paymentGateway: createPaymentGateway(createDevBillingClient(controlApiUrl)),
    pushGateway: createPushGateway(),
    secureStorage,
    getPreferredLanguages: () =>
      navigator.languages.map(tag => tag.split('-')[0]),
  });
}

// The entry for a wide window: a phone frame beside the control panel.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { loadFonts } from '../fonts';
import { connectSharedState, resumeApp } from '../sharedState';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { Section, SelectField } from './fields';
import { DeviceLogSection, InboxSection } from './logSections';
import { PositionSection } from './PositionSection';
import { AlertSection, FeedSection } from './serverSections';
import { TripSection } from './TripSection';

const COLOR_SCHEMES = [
  { value: 'light dark', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** With `?stopped`, the device can be set up before the first launch. */
const isStoppedAtLoad = new URLSearchParams(location.search).has('stopped');

function eraseDevice(): void {
  localStorage.clear();
  location.reload();
}

function Shell(): ReactElement {
  const [launchCount, setLaunchCount] = useState(isStoppedAtLoad ? 0 : 1);
  const [colorScheme, setColorScheme] = useState(COLOR_SCHEMES[0].value);

  return (
    <div className="shell">
      <main className="phone">
        {launchCount > 0 && (
          <iframe
            key={launchCount}
            title="Phone"
            src="/"
            style={{ colorScheme }}
          />
        )}
      </main>
      <aside aria-label="Control panel">
        <h1>Rivelac preview</h1>
        <div className="sections">
          <Section title="App">
            <div className="buttons">
              <button onClick={() => setLaunchCount(launchCount + 1)}>
                Restart
              </button>
              <button onClick={resumeApp}>Resume</button>
              <button onClick={eraseDevice}>Erase</button>
            </div>
            <SelectField
              label="Appearance"
              options={COLOR_SCHEMES}
              value={colorScheme}
              onChange={setColorScheme}
            />
          </Section>
          <ClockSection />
          <DeviceSection />
          <PositionSection />
          <TripSection />
          <InboxSection />
          <DeviceLogSection title="Spoken text" types={['speech']} />
          <DeviceLogSection title="Notifications" types={['notification']} />
          <DeviceLogSection
            title="Opened and shared"
            types={['link', 'share']}
          />
          <FeedSection />
          <AlertSection />
        </div>
      </aside>
    </div>
  );
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

connectSharedState();
loadFonts();
createRoot(rootElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Shell />
  </QueryClientProvider>,
);

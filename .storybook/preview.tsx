import type { Preview } from '@storybook/react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { createFakeServices, updateFakeDevice } from '../dev/fakes';
import { installAirplaneMode } from '../dev/fakes/connectivity';
import {
  FixedSafeAreaProvider,
  PHONE_INSETS,
} from '../dev/fakes/FixedSafeAreaProvider';
import { loadRegionFixture } from '../dev/fakes/region';
import { SingleScreenNavigator } from '../dev/fakes/SingleScreenNavigator';
import { FIXTURE_NOW } from '../dev/fixtures/time';
import { BrowserDateTimePicker } from '../dev/preview/BrowserDateTimePicker';
import { installClock } from '../dev/preview/clock';
import { loadFonts } from '../dev/preview/fonts';
import { BrowserMapView } from '../dev/preview/map/BrowserMapView';
import { AppProviders } from '../src/bootstrap/AppProviders';
import { i18n } from '../src/i18n';
import { applyTextScale } from './textScale';

const SMALL_PHONE_MAX_HEIGHT = 700;
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 16, left: 0 };

const fontLoading = loadFonts();
const services = createFakeServices({
  DateTimePicker: BrowserDateTimePicker,
  MapView: props => <BrowserMapView {...props} baseMapUrl="/sample/map.json" />,
});

installClock(() => FIXTURE_NOW.getTime());

// Stories have no server, so a stray request fails without leaving the browser.
installAirplaneMode();
updateFakeDevice({ isAirplaneMode: true });

function StoryFrame({ children }: { children: ReactNode }): ReactElement {
  const isSmallPhone = useWindowDimensions().height < SMALL_PHONE_MAX_HEIGHT;

  return (
    <FixedSafeAreaProvider
      insets={isSmallPhone ? SMALL_PHONE_INSETS : PHONE_INSETS}
    >
      <AppProviders services={services}>
        <SingleScreenNavigator>{children}</SingleScreenNavigator>
      </AppProviders>
    </FixedSafeAreaProvider>
  );
}

const preview: Preview = {
  globalTypes: {
    theme: {
      toolbar: { icon: 'mirror', items: ['light', 'dark'], dynamicTitle: true },
    },
    language: {
      toolbar: { icon: 'globe', items: ['en', 'fr'], dynamicTitle: true },
    },
    textScale: {
      toolbar: {
        icon: 'paragraph',
        items: ['100', '150', '200'],
        dynamicTitle: true,
      },
    },
  },
  initialGlobals: {
    theme: 'light',
    language: 'en',
    textScale: '100',
    viewport: { value: 'phone' },
  },
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: {
        phone: { name: 'Phone', styles: { width: '390px', height: '844px' } },
        smallPhone: {
          name: 'Small phone',
          styles: { width: '360px', height: '640px' },
        },
      },
    },
  },
  async beforeEach({ globals }) {
    // An iframe takes prefers-color-scheme from its element's color-scheme.
    window.parent.document
      .querySelector('iframe')
      ?.style.setProperty('color-scheme', globals.theme);
    applyTextScale(Number(globals.textScale) / 100);
    loadRegionFixture();
    await Promise.all([fontLoading, i18n.changeLanguage(globals.language)]);
  },
  decorators: [
    (Story, { globals }) => (
      <StoryFrame key={`${globals.language}-${globals.textScale}`}>
        <Story />
      </StoryFrame>
    ),
  ],
};

export default preview;

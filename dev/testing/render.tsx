import {
  render,
  renderHook,
  type RenderHookResult,
  type RenderResult,
} from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { AppProviders } from '../../src/bootstrap/AppProviders';
import type { Services } from '../../src/services';
import { createFakeServices } from '../fakes';
import {
  FixedSafeAreaProvider,
  PHONE_INSETS,
} from '../fakes/FixedSafeAreaProvider';
import { SingleScreenNavigator } from '../fakes/SingleScreenNavigator';
import './preloadLibraries';

export interface RenderOptions {
  /** Replaces some of the fake services. */
  services?: Partial<Services>;
}

export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): RenderResult & { services: Services } {
  const services = createFakeServices(options.services);
  const result = render(element, { wrapper: createWrapper(services) });

  return Object.assign(result, { services });
}

export function renderHookWithProviders<Result, Props>(
  useHook: (props: Props) => Result,
  options: RenderOptions & { initialProps?: Props } = {},
): RenderHookResult<Result, Props> & { services: Services } {
  const services = createFakeServices(options.services);
  const result = renderHook(useHook, {
    wrapper: createWrapper(services),
    initialProps: options.initialProps,
  });

  return { ...result, services };
}

function createWrapper(
  services: Services,
): ComponentType<{ children: ReactNode }> {
  return function Wrapper({ children }) {
    return (
      <FixedSafeAreaProvider insets={PHONE_INSETS}>
        <AppProviders services={services}>
          <SingleScreenNavigator>{children}</SingleScreenNavigator>
        </AppProviders>
      </FixedSafeAreaProvider>
    );
  };
}

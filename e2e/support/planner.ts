import type { FrameLocator } from '@playwright/test';

export function getItineraries(app: FrameLocator, name = /Leave at/) {
  return app.getByRole('button', { name });
}

/** Selects a bus stop in the place search that is open. */
export async function selectStop(app: FrameLocator, stopName: string) {
  await app.getByRole('searchbox').fill(stopName);
  await app
    .getByRole('button', { name: new RegExp(`^${stopName}, Bus stop`) })
    .click();
}

export async function chooseEndpoint(
  app: FrameLocator,
  fieldLabel: 'From' | 'To',
  stopName: string,
) {
  await app
    .getByRole('button', { name: new RegExp(`^${fieldLabel},`) })
    .click();
  await selectStop(app, stopName);
}

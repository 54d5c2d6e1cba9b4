export { privateApiMock, publicApiMock } from './apiMocks';
export { renderHookWithProviders, renderWithProviders } from './render';
export { signInTestUser, TEST_SESSION } from './session';
export { advanceTime } from './time';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppRoot } from '@/boot/AppRoot';
import { beginLaunch } from '@/boot/launch';

import { createPhone } from './phone';

// The real sheet needs a layout pass, so its sliding is tested in Chromium.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

// The router's test library mocks reanimated, and that mock lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

/** Runs something, then lets promises settle and the screen catch up. */
export const acting = (work = () => {}) => act(async () => void (await work()));

export const pressControl = (role, name) =>
  acting(() => void fireEvent.press(screen.getByRole(role, { name })));
export const pressButton = (name) => pressControl('button', name);

/** Launches the whole app, with its real routes, on a phone made of stand-ins. */
export async function renderApp(route = '/', phone = createPhone()) {
  const launch = beginLaunch(phone.adapters);
  const app = await new Promise((resolve) => launch.subscribe((state) => resolve(state.app)));
  const wrapper = ({ children }) => <AppRoot launch={launch}>{children}</AppRoot>;
  renderRouter('./app', { initialUrl: route, wrapper });
  await acting();
  return Object.assign(phone, app);
}

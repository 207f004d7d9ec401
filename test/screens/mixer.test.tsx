import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { addSounds, addUserSound, getSoundIds, openStarterMix } from '@/test/support/mixer';
import { acting, pressButton, pressControl, renderApp } from '@/test/support/renderApp';

function findGesture(label) {
  const detectors = screen.UNSAFE_getAllByType(GestureDetector);
  return detectors.find((detector) => within(detector).queryByLabelText(label)).props.gesture;
}

async function renderStarterMix() {
  const phone = await renderApp('/mixer');
  await acting(() => openStarterMix(phone));
  return phone;
}

describe('the Spatial Pad', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderStarterMix();
    await pressControl('radio', 'Spatial Pad');
  });

  const fireAction = (label, actionName) =>
    acting(() =>
      fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );

  test('vibrates once at the center and once at the rim', async () => {
    const events = Array.from({ length: 150 }, (_, step) => ({
      absoluteX: 0,
      absoluteY: 5 * step,
    }));
    await acting(() => fireGestureHandler(findGesture('Rain on Tin position'), events));
    await acting(() => jest.runAllTicks());
    expect(phone.device.vibrations).toEqual(['tick', 'bump']);
  });

  test('announces the position after a screen reader’s move', async () => {
    await fireAction('Rain on Tin position', 'moveLeft');
    expect(phone.draft().layers[0]).toMatchObject({ x: -0.1, y: 0.55 });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '10% left, 55% in front',
    );
  });

  test('shows the controls of the selected layer only', async () => {
    await fireAction('Campfire position', 'activate');
    expect(screen.getByLabelText(/ volume$/)).toHaveAccessibleName('Campfire volume');
  });
});

test('Layer Settings hides the spacing once a layer is Continuous', async () => {
  await renderStarterMix();
  await pressButton('Layer Settings for Rolling Thunder');
  expect(screen.getByLabelText('Minimum spacing')).toHaveAccessibilityValue({ now: 40 });
  await pressControl('radio', 'Continuous');
  expect(screen.queryByLabelText('Minimum spacing')).toBeNull();
});

test('Bring back restores a displaced draft', async () => {
  const phone = await renderApp('/mixer');
  await acting(() => {
    addSounds(phone, 'owl');
    openStarterMix(phone);
  });
  await pressButton('Bring back');
  expect(getSoundIds(phone.draft())).toEqual(['owl']);
});

test('saving a synced mix with a recording offers Save as before it writes', async () => {
  const phone = await renderStarterMix();
  await acting(() => {
    phone.stores.settings.setState({ syncEnabled: true });
    addUserSound(phone);
  });
  await pressButton('Save');
  expect(screen.getByText('This mix would stop syncing')).toBeVisible();
  await pressButton('Save as');
  await pressButton('Save');

  expect(Object.values(phone.stores.mixes.getState())).toMatchObject([
    { name: 'Porch at Dusk', layers: { length: 4 } },
    { name: 'Porch at Dusk 2', layers: { length: 5 } },
  ]);
});

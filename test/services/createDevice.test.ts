import { Appearance, AppState, Linking } from 'react-native';
import { createDevice } from '../../src/services/device/createDevice';
import NativeDevice from '../../src/services/device/NativeDevice';

jest.mock('../../src/services/device/NativeDevice', () => ({
  getInfo: jest.fn(),
}));

const device = createDevice();

afterEach(() => jest.clearAllMocks());

it('reads the device settings again on each getInfo call', () => {
  NativeDevice.getInfo.mockReturnValueOnce({ uses24HourClock: true });
  device.getInfo();
  NativeDevice.getInfo.mockReturnValueOnce({ uses24HourClock: false });

  expect(device.getInfo().uses24HourClock).toBe(false);
});

it("opens the app's page in Settings", async () => {
  await device.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens a URL', async () => {
  await device.openUrl('https://example.com/update');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/update');
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('sets the %s appearance as color scheme %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.setAppearance(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as isActive %s', (state, expected) => {
  const listener = jest.fn();
  device.onActiveChange(listener);

  const [, nativeListener] = AppState.addEventListener.mock.lastCall;
  nativeListener(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('removes the app state subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = device.onActiveChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SAMPLE_SELECTION } from '../../dev/fakes/sampleHistory';
import { App } from '../../src/App';
import { createConfiguredPhone, createServices } from './testPhone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockReset();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  expect(console.error.mock.calls).toEqual([]);
});

/** Runs `action`, then lets the promises that it started settle. */
export function runAndSettle(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Advances JavaScript timers, which drive the hold and animations, but not the phone's clock. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Cold-launches the app on `phone` and returns the phone. */
export async function renderApp(phone, { services, onRender = () => {} } = {}) {
  phone.launchApp();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Profiler id="app" onRender={onRender}>
        <App services={createServices(phone, services)} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await advanceTimers(0);
  return phone;
}

export function renderPausedApp(phoneOptions) {
  return renderApp(createConfiguredPhone({ usedMin: 30, ...phoneOptions }));
}

export function terminateApp(phone) {
  screen.unmount();
  phone.terminateApp();
}

/** Leaves the app, runs `action` and returns to the app. */
export async function runInBackground(phone, action) {
  await runAndSettle(() => phone.backgroundApp());
  action();
  await runAndSettle(() => phone.launchApp());
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name) {
  return runAndSettle(() => fireEvent.press(getButton(name)));
}

export function answerSystemDialog(phone, answer) {
  return runAndSettle(() => phone.state.systemDialog.respond(answer));
}

export function getLimitField() {
  return screen.getByLabelText('Daily limit in minutes');
}

export function enterLimit(text) {
  fireEvent.changeText(getLimitField(), text);
  fireEvent(getLimitField(), 'blur');
}

export async function openPermission() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
}

export async function openPickApps(phone) {
  await openPermission();
  await pressButton('Allow');
  await answerSystemDialog(phone, true);
}

export async function pickApps(phone, selection = SAMPLE_SELECTION) {
  await pressButton('Choose apps');
  await answerSystemDialog(phone, selection);
}

/** Goes from Pick Apps to Home. */
export async function saveAppsAndLimit(phone, limitMin, selection) {
  await pickApps(phone, selection);
  await pressButton('Save');
  enterLimit(String(limitMin));
  await pressButton('Save');
}

export async function completeOnboarding(phone, limitMin, selection) {
  await openPickApps(phone);
  await saveAppsAndLimit(phone, limitMin, selection);
}

export async function saveNewLimit(limitMin) {
  await pressButton(/^Daily limit/);
  enterLimit(String(limitMin));
  await pressButton('Save');
}

/** Returns a function that lifts the finger. */
export async function startHold() {
  const gesture = createGestureController('hold-to-unlock');
  await runAndSettle(() => {
    gesture.begin();
    gesture.activate();
  });
  return () => runAndSettle(() => gesture.end());
}

export async function takeExtraTime(durationMin) {
  await pressButton('Ask for time');
  fireEvent.press(
    screen.getByRole('radio', { name: new RegExp(`^${durationMin} min`) }),
  );
  await startHold();
  await advanceTimers(3000);
}

import dayjs from 'dayjs';
import fc from 'fast-check';
import { SAMPLE_SELECTION } from '../../dev/fakes/sampleHistory';
import { toDateKey } from '../../src/domain/calendar';
import {
  changeLimit,
  changeSelection,
  endUnlockWindow,
  startMonitoring,
  startUnlockWindow,
} from '../../src/redux/thunks/commands';
import { handleForeground } from '../../src/redux/thunks/lifecycle';
import { syncState } from '../../src/redux/thunks/syncState';
import { launchStore } from './launchStore';
import { createConfiguredPhone, runWithLostCallbacks } from './testPhone';

/** Each handler receives `{ phone, store }` and the step's argument. */
const STEP_HANDLERS = {
  addUsage: ({ phone }, minutes) => phone.addUsage(minutes),
  advanceClock: ({ phone }, minutes) => phone.advanceClock(minutes),
  changeLimit: ({ store }, limitMin) => store.dispatch(changeLimit(limitMin)),
  changeSelection: ({ store }, selectionToken) =>
    store.dispatch(changeSelection({ ...SAMPLE_SELECTION, selectionToken })),
  startWindow: ({ store }, durationMin) =>
    store.dispatch(startUnlockWindow(durationMin)),
  endWindow: ({ store }) => store.dispatch(endUnlockWindow()),
  killApp: async system => {
    system.store = await launchStore(system.phone);
  },
  repeatCallback: ({ phone }) =>
    phone.extensions.runMonitorCallback('intervalEnded'),
  replayThresholdsInReverse: ({ phone }) => {
    const { nowMs, usageFiles } = phone.state;
    const samples = usageFiles[toDateKey(nowMs)];
    if (samples) {
      const replay = samples
        .slice(-20)
        .map(({ usedMin }) => ({ at: dayjs(nowMs).toISOString(), usedMin }));
      phone.store.update({
        usageFiles: {
          ...usageFiles,
          [toDateKey(nowMs)]: [...samples, ...replay.reverse()],
        },
      });
    }
  },

  loseCallbacks: ({ phone }, minutes) =>
    runWithLostCallbacks(phone, () => phone.addUsage(minutes)),
  loseActivities: ({ phone }) =>
    phone.store.update({ isMonitoring: false, isShielded: false }),
  moveClock: ({ phone }, minutes) =>
    phone.setClock(
      dayjs(phone.state.nowMs).add(minutes, 'minute').toISOString(),
    ),
  changeTimeZone: (_system, timeZone) => globalThis.setTimeZone(timeZone),
  revokeAuthorization: ({ phone }) => phone.revokeAuthorization(),
  repeatSetup: async ({ phone, store }, limitMin) => {
    await store.dispatch(handleForeground());
    phone.store.update({ authorizationStatus: 'approved' });
    await store.dispatch(handleForeground());
    await store.dispatch(startMonitoring(SAMPLE_SELECTION, limitMin));
  },
};

function defineStep(name, weight, argument = fc.constant(null)) {
  return {
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      argument,
      opensApp: fc.boolean(),
    }),
  };
}

const limitMin = fc.constantFrom(5, 10, 15, 30, 45, 65, 90);

const RELIABLE_STEPS = [
  defineStep('addUsage', 5, fc.integer({ min: 1, max: 45 })),
  defineStep('advanceClock', 3, fc.integer({ min: 1, max: 40 })),
  defineStep('advanceClock', 4, fc.integer({ min: 300, max: 4000 })),
  defineStep('changeLimit', 2, limitMin),
  defineStep('changeSelection', 1, fc.constantFrom('app-1', 'app-2')),
  defineStep('startWindow', 3, fc.constantFrom(15, 30)),
  defineStep('endWindow', 1),
  defineStep('killApp', 1),
  defineStep('repeatCallback', 1),
  defineStep('replayThresholdsInReverse', 1),
];

const FAULT_STEPS = [
  defineStep('loseCallbacks', 2, fc.integer({ min: 1, max: 45 })),
  defineStep('loseActivities', 1),
  defineStep('moveClock', 1, fc.integer({ min: -40, max: 40 })),
  defineStep('moveClock', 1, fc.integer({ min: -5000, max: 5000 })),
  defineStep(
    'changeTimeZone',
    1,
    fc.constantFrom(
      'Europe/Berlin',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'Asia/Kolkata',
      'America/Santiago',
    ),
  ),
  defineStep('revokeAuthorization', 1),
  defineStep('repeatSetup', 3, limitMin),
];

const SEQUENCE_SIZE = { maxLength: 60, size: 'max' };

/** Weeks in which time moves only forward and iOS loses no callback. */
export const reliableSequence = fc.array(
  fc.oneof(...RELIABLE_STEPS),
  SEQUENCE_SIZE,
);
export const faultySequence = fc.array(
  fc.oneof(...RELIABLE_STEPS, ...FAULT_STEPS),
  SEQUENCE_SIZE,
);

async function openApp({ store }) {
  await store.dispatch(handleForeground());
  // A re-registration replays thresholds, whose event triggers one more sync.
  await store.dispatch(syncState());
}

/** Runs `steps` from just before DST starts, and opens the app once more at the end. */
export async function runSteps(steps, { afterStep, afterOpen } = {}) {
  globalThis.setTimeZone('Europe/Berlin');
  const phone = createConfiguredPhone({ now: '2027-03-25T22:30' });
  const system = { phone, store: await launchStore(phone) };

  for (const step of [
    ...steps,
    { name: 'advanceClock', argument: 0, opensApp: true },
  ]) {
    await STEP_HANDLERS[step.name](system, step.argument);
    afterStep?.(system, step);
    if (step.opensApp) {
      await openApp(system);
      await afterOpen?.(system);
    }
  }
  return system;
}

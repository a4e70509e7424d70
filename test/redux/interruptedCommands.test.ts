import { SAMPLE_SELECTION } from '../../dev/fakes/sampleHistory';
import {
  changeLimit,
  changeSettings,
  changeSelection,
  endUnlockWindow,
  revokeAccess,
  startMonitoring,
  startUnlockWindow,
} from '../../src/redux/thunks/commands';
import { eraseAllData } from '../../src/redux/thunks/storage';
import { syncState } from '../../src/redux/thunks/syncState';
import { launchStore } from '../support/launchStore';
import { createConfiguredPhone, createFreshPhone } from '../support/testPhone';

// The timeouts of a killed app must never fire.
jest.useFakeTimers();

const STEP_NAMES = [
  'setItem',
  'removeItem',
  'getDailyUsage',
  'applyPolicy',
  'clearPolicy',
  'eraseData',
];

/** Calls `beforeStep` before each storage write and native call, and awaits its result. */
function interceptSteps(service, beforeStep) {
  return new Proxy(service, {
    get: (target, name) =>
      STEP_NAMES.includes(name)
        ? async (...args) => {
            await beforeStep();
            return target[name](...args);
          }
        : target[name],
  });
}

/** Runs the scenario's command, with a kill or a failure in place of step `faultIndex`. */
async function runScenario(
  { createPhone, preparation = syncState(), changePhone, command },
  fault,
  faultIndex,
) {
  const phone = createPhone();
  let beforeStep = () => {};
  const store = await launchStore(phone, {
    storage: interceptSteps(phone.services.storage, () => beforeStep()),
    screenTime: interceptSteps(phone.services.screenTime, () => beforeStep()),
  });
  await store.dispatch(preparation);
  changePhone?.(phone);

  let stepCount = 0;
  const failure = await new Promise(resolve => {
    beforeStep = () => {
      if (stepCount++ !== faultIndex) {
        return;
      }
      if (fault === 'failure') {
        throw new Error(`Injected failure at step ${faultIndex}`);
      }
      resolve(null);
      return new Promise(() => {});
    };
    store.dispatch(command).then(resolve);
  });
  return { phone, failure, stepCount };
}

async function runWithFaultAtEachStep(scenario, fault) {
  const { stepCount } = await runScenario(scenario);
  return Promise.all(
    Array.from({ length: stepCount }, (_, index) =>
      runScenario(scenario, fault, index),
    ),
  );
}

/** Returns everything but the log and the random ids, as the next launch finds it. */
async function getStateAfterRelaunch({ phone }) {
  const store = await launchStore(phone);
  await store.dispatch(syncState());
  const { settings, dayRecords, unlockWindows, streak } = store.getData();
  const windowEnds = unlockWindows.map(({ endsAt }) => endsAt);
  return {
    settings,
    dayRecords,
    windowEnds,
    streak,
    ...getNativeState({ phone }),
  };
}

function getNativeState({ phone }) {
  return { policy: phone.state.policy, isShielded: phone.state.isShielded };
}

const createPausedPhone = () =>
  createConfiguredPhone({ pastUsedMin: [10], usedMin: 30 });

describe.each([
  {
    name: 'startMonitoring',
    createPhone: () => createFreshPhone({ authorizationStatus: 'approved' }),
    preparation: changeSettings({ authStatus: 'approved', onboarded: true }),
    command: startMonitoring(SAMPLE_SELECTION, 45),
  },
  {
    name: 'changeLimit upward',
    createPhone: createPausedPhone,
    command: changeLimit(60),
  },
  {
    name: 'changeLimit downward',
    createPhone: () => createConfiguredPhone({ usedMin: 20 }),
    command: changeLimit(15),
  },
  {
    name: 'changeSelection',
    createPhone: createPausedPhone,
    command: changeSelection({ ...SAMPLE_SELECTION, selectionToken: 'other' }),
  },
  {
    name: 'startUnlockWindow',
    createPhone: createPausedPhone,
    command: startUnlockWindow(15),
  },
  {
    name: 'endUnlockWindow',
    createPhone: createPausedPhone,
    preparation: startUnlockWindow(15),
    command: endUnlockWindow(),
  },
  {
    name: 'changeSettings',
    createPhone: createPausedPhone,
    command: changeSettings({ warningsEnabled: false }),
  },
])('$name', scenario => {
  const runWithoutCommand = () =>
    runScenario({ ...scenario, command: syncState() });

  it('is applied wholly or not at all after a kill at any step', async () => {
    const previousState = await getStateAfterRelaunch(
      await runWithoutCommand(),
    );
    const changedState = await getStateAfterRelaunch(
      await runScenario(scenario),
    );

    for (const run of await runWithFaultAtEachStep(scenario, 'kill')) {
      expect([previousState, changedState]).toContainEqual(
        await getStateAfterRelaunch(run),
      );
    }
  });

  it('leaves the state that its result reports after a failure at any step', async () => {
    const previousState = await getStateAfterRelaunch(
      await runWithoutCommand(),
    );
    const changedState = await getStateAfterRelaunch(
      await runScenario(scenario),
    );

    for (const run of await runWithFaultAtEachStep(scenario, 'failure')) {
      expect(await getStateAfterRelaunch(run)).toEqual(
        run.failure ? previousState : changedState,
      );
    }
  });

  it('has the previous policy in force as soon as it reports a failure', async () => {
    const previousState = getNativeState(await runWithoutCommand());

    const failedRuns = (
      await runWithFaultAtEachStep(scenario, 'failure')
    ).filter(run => run.failure);

    expect(failedRuns).not.toEqual([]);
    expect(failedRuns.map(getNativeState)).toEqual(
      failedRuns.map(() => previousState),
    );
  });
});

it.each(['kill', 'failure'])(
  'the next launch completes revokeAccess after a %s at any step',
  async fault => {
    const scenario = {
      createPhone: createPausedPhone,
      changePhone: phone => phone.revokeAuthorization(),
      command: revokeAccess(),
    };
    const revokedState = await getStateAfterRelaunch(
      await runScenario(scenario),
    );

    for (const run of await runWithFaultAtEachStep(scenario, fault)) {
      expect(await getStateAfterRelaunch(run)).toEqual(revokedState);
    }
  },
);

describe.each(['kill', 'failure'])(
  'eraseAllData with a %s at any step',
  fault => {
    const scenario = {
      createPhone: createPausedPhone,
      command: eraseAllData(),
    };

    it('never leaves a shield without settings', async () => {
      for (const { phone } of await runWithFaultAtEachStep(scenario, fault)) {
        const hasSettings = 'tilmorrow.settings' in phone.state.storage;

        expect({ hasSettings, isShielded: phone.state.isShielded }).not.toEqual(
          { hasSettings: false, isShielded: true },
        );
      }
    });

    it('succeeds when repeated', async () => {
      for (const { phone } of await runWithFaultAtEachStep(scenario, fault)) {
        const store = await launchStore(phone);

        await store.dispatch(eraseAllData());

        expect([
          phone.state.storage,
          phone.state.usageFiles,
          phone.state.policy,
        ]).toEqual([{}, {}, null]);
      }
    });
  },
);

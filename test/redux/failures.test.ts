import * as streak from '../../src/domain/streak';
import {
  selectIsUnlockRequestPending,
  selectSyncFailure,
} from '../../src/redux/slices/sessionSlice';
import { changeLimit } from '../../src/redux/thunks/commands';
import { handleUnlockRequest } from '../../src/redux/thunks/lifecycle';
import { checkAuthorization } from '../../src/redux/thunks/permissions';
import { eraseAllData } from '../../src/redux/thunks/storage';
import { syncState } from '../../src/redux/thunks/syncState';
import { launchStore } from '../support/launchStore';
import {
  createConfiguredPhone,
  readStoredValue,
  writeRawValue,
} from '../support/testPhone';

const PENDING_PROMISE = new Promise(() => {});

jest.useFakeTimers();

it('reports a bug in the rules as a crash', async () => {
  const reportCrash = jest.fn();
  const store = await launchStore(createConfiguredPhone(), {
    api: { reportCrash },
  });
  jest.spyOn(streak, 'updateStreak').mockImplementationOnce(() => {
    throw new TypeError('Injected bug');
  });

  await store.dispatch(syncState());

  expect(reportCrash).toHaveBeenCalledWith(new TypeError('Injected bug'));
});

it('reports a failed registration ahead of a failed save', async () => {
  const store = await launchStore(
    createConfiguredPhone({ isRegistrationFailing: true, isStorageFull: true }),
  );

  expect(selectSyncFailure(store.getState())).toBe('screenTime');
});

it('restores the previous value when a refused write still reaches storage', async () => {
  const phone = createConfiguredPhone();
  const store = await launchStore(phone);
  jest
    .spyOn(phone.services.storage, 'setItem')
    .mockImplementationOnce(async (_key, json) => {
      writeRawValue(phone, 'settings', json);
      throw new Error('Failed to write manifest file');
    });

  await store.dispatch(changeLimit(60));

  expect(readStoredValue(phone, 'settings').dailyLimitMin).toBe(30);
});

it('fails a command whose native call never returns', async () => {
  const phone = createConfiguredPhone();
  const store = await launchStore(phone);
  jest
    .spyOn(phone.services.screenTime, 'applyPolicy')
    .mockReturnValueOnce(PENDING_PROMISE);

  const result = store.dispatch(changeLimit(60));
  await jest.advanceTimersByTimeAsync(40_000);

  expect(await result).toBe('screenTime');
});

it('launches although the notification permission never arrives', async () => {
  const phone = createConfiguredPhone({ usedMin: 30 });
  jest
    .spyOn(phone.services.notifier, 'getPermission')
    .mockReturnValue(PENDING_PROMISE);

  launchStore(phone);
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.state.isShielded).toBe(true);
});

it('ignores an authorization check that finishes after an erase', async () => {
  const phone = createConfiguredPhone();
  const store = await launchStore(phone);
  jest
    .spyOn(phone.services.screenTime, 'getAuthorizationStatus')
    .mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 5000, 'denied')),
    );

  store.dispatch(checkAuthorization());
  await store.dispatch(eraseAllData());
  await jest.advanceTimersByTimeAsync(5000);

  expect(phone.state.storage).toEqual({});
});

it('drops an unlock request when the apps are not paused', async () => {
  const store = await launchStore(createConfiguredPhone());

  await store.dispatch(handleUnlockRequest());

  expect(selectIsUnlockRequestPending(store.getState())).toBe(false);
});

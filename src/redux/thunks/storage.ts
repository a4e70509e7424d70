import { createInitialData } from '../../domain/initialData';
import { dataChanged } from '../slices/dataSlice';
import {
  loadFailed,
  loadSucceeded,
  selectUnreadableKeys,
} from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { enqueueCommand, type Command } from './commands';
import { awaitNotifier, awaitScreenTime, captureFailure } from './failures';
import { importUsage } from './syncSteps';

/** While any key is unreadable, no sync runs, so storage and the native policy stay as they are. */
function readStorage(): AppThunk {
  return async (dispatch, _getState, { clock, device, repository }) => {
    const { data, unreadableKeys } = await repository.load(
      createInitialData(clock.getNow()),
    );
    device.setAppearance(data.settings.appearance);
    dispatch(dataChanged(data, clock.getNow()));
    if (unreadableKeys.length > 0) {
      dispatch(loadFailed(unreadableKeys));
      return;
    }
    // The first frame shows today's usage. The sync that follows reports a failed import.
    await dispatch(captureFailure(importUsage()));
    dispatch(loadSucceeded());
  };
}

export function loadData(): Command {
  return enqueueCommand(readStorage());
}

export function resetUnreadableData(): Command {
  return enqueueCommand(async (dispatch, getState, { repository }) => {
    await repository.removeKeys(
      selectUnreadableKeys(getState()).map(({ key }) => key),
    );
    await dispatch(readStorage());
  });
}

/** The shield goes first, so that a kill at any step never leaves Welcome with a shield on. */
export function eraseAllData(): Command {
  return enqueueCommand(
    async (dispatch, _getState, { notifier, repository, screenTime }) => {
      await awaitScreenTime(screenTime.eraseData());
      await awaitNotifier(notifier.setWindowWarning(null));
      await repository.removeAllKeys();
      await dispatch(readStorage());
    },
  );
}

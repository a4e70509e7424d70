import { createInitialData } from '../../domain/initialData';
import { captureFailure } from '../captureFailure';
import { dataChanged } from '../slices/dataSlice';
import {
  loadFailed,
  loadSucceeded,
  selectUnreadableKeys,
} from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { enqueueCommand, type Command } from './commands';
import { importUsage } from './syncSteps';

/** While any key is unreadable, no sync runs, so storage and the native policy stay as they are. */
function readStorage(): AppThunk {
  return async (dispatch, _getState, { clock, device, repository }) => {
    const result = await repository.load(createInitialData(clock.getNow()));
    if (!result.isReadable) {
      dispatch(loadFailed(result.unreadableKeys));
      return;
    }
    device.setAppearance(result.data.settings.appearance);
    dispatch(dataChanged(result.data, clock.getNow()));
    // The first frame shows today's usage. The sync that follows reports a failed import.
    await captureFailure(() => dispatch(importUsage()));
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
      await screenTime.eraseData();
      await captureFailure(() => notifier.setWindowWarning(null));
      await repository.removeAllKeys();
      await dispatch(readStorage());
    },
  );
}

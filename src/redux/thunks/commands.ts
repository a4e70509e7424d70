import * as commands from '../../domain/commands';
import { reconcileData } from '../../domain/reconcile';
import type { RuleContext } from '../../domain/RuleContext';
import type { FailureSource } from '../../types/failure';
import type { AppSelection } from '../../types/screenTime';
import type {
  Settings,
  StoredData,
  UnlockDurationMin,
} from '../../types/storedData';
import { applyChanges } from '../../utils/applyChanges';
import { dataChanged, selectStoredData } from '../slices/dataSlice';
import type { AppThunk } from '../store';
import { captureFailure } from './failures';
import { applyPolicy, importUsage, runSync } from './syncSteps';

/** Resolves null on success. After a failure, the previous state is in force. */
export type Command = AppThunk<FailureSource | null>;

/**
 * Runs `steps` on the queue, then syncs. After a success the sync saves the derived keys, and after
 * a failure it restores the previous policy.
 */
export function enqueueCommand(steps: AppThunk): Command {
  return (dispatch, _getState, { queue }) =>
    queue.enqueue(async () => {
      const failure = await dispatch(captureFailure(steps));
      await dispatch(runSync());
      return failure;
    });
}

function enqueuePolicyChange(
  transform: (data: StoredData, context: RuleContext) => StoredData,
): Command {
  return enqueueCommand(async (dispatch, _getState, { repository }) => {
    // Past usage is judged and saved first, against the limit that was in force.
    const { data, usages, context } = await dispatch(importUsage());
    await repository.save(data);

    const changedData = reconcileData(
      transform(data, context),
      usages,
      context,
    );
    await dispatch(applyPolicy(changedData));
    await repository.save({
      settings: changedData.settings,
      unlockWindows: changedData.unlockWindows,
    });
    dispatch(dataChanged(changedData, context.now));
  });
}

export function changeLimit(limitMin: number): Command {
  return enqueuePolicyChange((data, context) =>
    commands.changeLimit(data, limitMin, context),
  );
}

export function changeSelection(selection: AppSelection): Command {
  return enqueuePolicyChange((data, context) =>
    commands.changeSelection(data, selection, context),
  );
}

/** Saves both at once, so that the default limit is never in force. */
export function startMonitoring(
  selection: AppSelection,
  limitMin: number,
): Command {
  return enqueuePolicyChange((data, context) =>
    commands.changeLimit(
      commands.changeSelection(data, selection, context),
      limitMin,
      context,
    ),
  );
}

export function startUnlockWindow(durationMin: UnlockDurationMin): Command {
  return enqueuePolicyChange((data, context) =>
    commands.startUnlockWindow(data, durationMin, context),
  );
}

export function endUnlockWindow(): Command {
  return enqueuePolicyChange(commands.endUnlockWindow);
}

/** iOS has already revoked access, so this holds in memory even if the sync cannot save it. */
export function revokeAccess(): Command {
  return enqueueCommand(async dispatch => {
    const { data, context } = await dispatch(importUsage());
    dispatch(dataChanged(commands.revokeAccess(data, context), context.now));
  });
}

type IndependentSettings = Pick<
  Settings,
  | 'appearance'
  | 'authStatus'
  | 'notificationPromptDismissed'
  | 'onboarded'
  | 'warningsEnabled'
>;

/** Saves settings that affect neither the pause nor a day's outcome. */
export function changeSettings(changes: Partial<IndependentSettings>): Command {
  return enqueueCommand(
    async (dispatch, getState, { clock, device, repository }) => {
      const data = selectStoredData(getState());
      const settings = applyChanges(data.settings, changes);
      await repository.save({ settings });
      device.setAppearance(settings.appearance);
      dispatch(dataChanged(applyChanges(data, { settings }), clock.getNow()));
    },
  );
}

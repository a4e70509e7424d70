/** The steps that syncs and commands share. The caller must already be running on the queue. */
import uuid from 'react-native-uuid';
import { getImportStartDate, reconcileData } from '../../domain/reconcile';
import type { RuleContext } from '../../domain/RuleContext';
import { buildShieldPolicy } from '../../domain/shieldPolicy';
import { buildWindowWarning } from '../../domain/warnings';
import type { DailyUsage } from '../../types/screenTime';
import type { StoredData } from '../../types/storedData';
import { dataChanged, selectStoredData } from '../slices/dataSlice';
import { selectNotificationPermission } from '../slices/deviceSlice';
import { selectLoadStatus, syncFinished } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { awaitNotifier, awaitScreenTime, captureFailure } from './failures';

interface ImportResult {
  data: StoredData;
  usages: DailyUsage[];
  context: RuleContext;
}

/** Reads the usage that the monitor recorded and brings the in-memory data up to now. */
export function importUsage(): AppThunk<ImportResult> {
  return async (dispatch, getState, { clock, screenTime }) => {
    const previousData = selectStoredData(getState());
    try {
      const sinceDate = getImportStartDate(previousData, clock.getNow());
      const usages = await awaitScreenTime(screenTime.getDailyUsage(sinceDate));
      const context = { now: clock.getNow(), createId: () => uuid.v4() };
      const data = reconcileData(previousData, usages, context);
      dispatch(dataChanged(data, context.now));
      return { data, usages, context };
    } catch (error) {
      // No day is closed without its usage, but the date and the boundary timer must advance.
      dispatch(dataChanged(previousData, clock.getNow()));
      throw error;
    }
  };
}

export function applyPolicy(data: StoredData): AppThunk {
  return (_dispatch, getState, { clock, screenTime }) => {
    const policy = buildShieldPolicy(
      data,
      selectNotificationPermission(getState()),
      clock.getNow(),
    );
    return awaitScreenTime(
      policy ? screenTime.applyPolicy(policy) : screenTime.clearPolicy(),
    );
  };
}

/** Each step runs even if an earlier one failed, so that a full disk does not stop the pausing. */
export function runSync(): AppThunk {
  return async (dispatch, getState, { clock, notifier, repository }) => {
    if (selectLoadStatus(getState()) !== 'ready') {
      return;
    }
    const importFailure = await dispatch(captureFailure(importUsage()));
    const data = selectStoredData(getState());
    const saveFailure = await dispatch(
      captureFailure(() => repository.save(data)),
    );
    const policyFailure = await dispatch(captureFailure(applyPolicy(data)));
    dispatch(syncFinished(policyFailure ?? importFailure ?? saveFailure));
    await awaitNotifier(
      notifier.setWindowWarning(buildWindowWarning(data, clock.getNow())),
    );
  };
}

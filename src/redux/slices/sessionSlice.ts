import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AvailableUpdate } from '../../services/api/ApiClient';
import type { UnreadableKey } from '../../types/storedData';
import type { FailureSource } from '../../types/failure';

interface SessionState {
  loadStatus: 'loading' | 'ready' | 'unreadable';
  unreadableKeys: UnreadableKey[];
  syncFailure: FailureSource | null;
  isUnlockRequestPending: boolean;
  availableUpdate: AvailableUpdate | null;
}

const initialState: SessionState = {
  loadStatus: 'loading',
  unreadableKeys: [],
  syncFailure: null,
  isUnlockRequestPending: false,
  availableUpdate: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadSucceeded(state) {
      state.loadStatus = 'ready';
      state.unreadableKeys = [];
    },
    loadFailed(state, action: PayloadAction<UnreadableKey[]>) {
      state.loadStatus = 'unreadable';
      state.unreadableKeys = action.payload;
    },
    syncFinished(state, action: PayloadAction<FailureSource | null>) {
      state.syncFailure = action.payload;
    },
    unlockRequested(state) {
      state.isUnlockRequestPending = true;
    },
    unlockRequestHandled(state) {
      state.isUnlockRequestPending = false;
    },
    updateChecked(state, action: PayloadAction<AvailableUpdate | null>) {
      state.availableUpdate = action.payload;
    },
  },
  selectors: {
    selectLoadStatus: state => state.loadStatus,
    selectUnreadableKeys: state => state.unreadableKeys,
    selectSyncFailure: state => state.syncFailure,
    selectIsUnlockRequestPending: state => state.isUnlockRequestPending,
    selectAvailableUpdate: state => state.availableUpdate,
  },
});

export const {
  loadFailed,
  loadSucceeded,
  syncFinished,
  unlockRequested,
  unlockRequestHandled,
  updateChecked,
} = sessionSlice.actions;
export const {
  selectAvailableUpdate,
  selectIsUnlockRequestPending,
  selectLoadStatus,
  selectSyncFailure,
  selectUnreadableKeys,
} = sessionSlice.selectors;

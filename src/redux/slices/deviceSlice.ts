import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceInfo } from '../../types/device';
import type { NotificationPermission } from '../../types/notifications';

interface DeviceState {
  info: DeviceInfo;
  notificationPermission: NotificationPermission;
}

// The launch replaces these values before the first screen renders.
const initialState: DeviceState = {
  info: {
    appVersion: '',
    osVersion: '',
    firstWeekday: 1,
    uses24HourClock: true,
  },
  notificationPermission: 'notDetermined',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceInfoRead(state, action: PayloadAction<DeviceInfo>) {
      // Assigning field by field keeps the identity of `info` when no value changed.
      Object.assign(state.info, action.payload);
    },
    notificationPermissionRead(
      state,
      action: PayloadAction<NotificationPermission>,
    ) {
      state.notificationPermission = action.payload;
    },
  },
  selectors: {
    selectDeviceInfo: state => state.info,
    selectNotificationPermission: state => state.notificationPermission,
  },
});

export const { deviceInfoRead, notificationPermissionRead } =
  deviceSlice.actions;
export const { selectDeviceInfo, selectNotificationPermission } =
  deviceSlice.selectors;

import {
  selectBlockState,
  selectStoredData,
} from '../../src/redux/slices/dataSlice';
import { createStore } from '../../src/redux/store';
import { handleLaunch } from '../../src/redux/thunks/lifecycle';
import { createServices } from './testPhone';

/** Cold-launches the app's state without a UI. It syncs only when a test dispatches a thunk. */
export async function launchStore(phone, serviceOverrides) {
  const store = createStore(createServices(phone, serviceOverrides));
  await store.dispatch(handleLaunch());
  return {
    ...store,
    getData: () => selectStoredData(store.getState()),
    getBlockState: () => selectBlockState(store.getState()),
  };
}

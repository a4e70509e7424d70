import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { DataRepository } from '../services/storage/DataRepository';
import { createSerialQueue, type SerialQueue } from '../utils/serialQueue';
import { dataSlice } from './slices/dataSlice';
import { deviceSlice } from './slices/deviceSlice';
import { sessionSlice } from './slices/sessionSlice';

interface ThunkDependencies extends Services {
  repository: DataRepository;
  /** Every read-modify-write of the stored data runs on this queue. */
  queue: SerialQueue;
}

const rootReducer = combineSlices(dataSlice, deviceSlice, sessionSlice);

export function createStore(services: Services) {
  const dependencies: ThunkDependencies = {
    ...services,
    repository: new DataRepository(services.storage),
    queue: createSerialQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

import { StorageWriteError } from '../services/storage/DataRepository';
import type { FailureSource } from '../types/failure';

/** Runs `task` and resolves with the source of its failure, or null if it succeeded. */
export async function captureFailure(
  task: () => Promise<unknown>,
): Promise<FailureSource | null> {
  try {
    await task();
    return null;
  } catch (error) {
    return error instanceof StorageWriteError ? 'storage' : 'screenTime';
  }
}

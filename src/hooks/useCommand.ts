import { useRef, useState } from 'react';
import { useAppDispatch } from '../redux/hooks';
import type { Command } from '../redux/thunks/commands';
import type { FailureSource } from '../types/failure';

/** Runs one command at a time, so that a double tap acts once. */
export function useCommand() {
  const dispatch = useAppDispatch();
  // Two taps can arrive before the render that shows `isRunning`.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<FailureSource | null>(null);

  /** Resolves true if the command ran and succeeded. */
  async function runCommand(command: Command): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    const commandFailure = await dispatch(command);
    isRunningRef.current = false;
    setIsRunning(false);
    setFailure(commandFailure);
    return commandFailure === null;
  }

  return { runCommand, isRunning, failure };
}

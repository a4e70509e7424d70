/**
 * Returns `target` itself when `changes` alters nothing. Storage writes and re-renders are
 * skipped by reference equality, so unchanged values must keep their identity.
 */
export function applyChanges<T extends object>(
  target: T,
  changes: Partial<NoInfer<T>>,
): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.some(key => changes[key] !== target[key])
    ? { ...target, ...changes }
    : target;
}

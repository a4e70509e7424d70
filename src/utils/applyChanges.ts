/**
 * Returns `target` itself when `changes` alters nothing. Storage writes and re-renders are
 * skipped by reference equality, so unchanged values must keep their identity.
 */
export function applyChanges<T extends object>(
  target: T,
  changes: Partial<NoInfer<T>>,
): T {
  for (const key in changes) {
    if (changes[key] !== target[key]) {
      return { ...target, ...changes };
    }
  }
  return target;
}

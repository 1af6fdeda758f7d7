import { useEffect, useState } from 'react';

/** Returns `value`, or its last non-null value for `durationMs` after it becomes null. */
export function useRetainedValue<Value extends object>(
  value: Value | null,
  durationMs: number,
): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) setRetainedValue(value);

  const isExpiring = value === null && retainedValue !== null;
  useEffect(() => {
    if (!isExpiring) return undefined;
    const timeout = setTimeout(() => setRetainedValue(null), durationMs);
    return () => clearTimeout(timeout);
  }, [isExpiring, durationMs]);

  return value ?? retainedValue;
}

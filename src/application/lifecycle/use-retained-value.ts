import { useState } from 'react';

/** `value`, or its last defined value. */
export function useRetainedValue<Value>(value: Value | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}

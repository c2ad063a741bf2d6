import {useEffect, useState} from 'react';
import {readStoredValue, writeStoredValue} from '../services/storage';

/** State that outlives sign-out. The value is undefined until storage has been read. */
export function useDeviceSetting<Value extends string>(
  name: string,
  defaultValue: Value,
): [Value | undefined, (value: Value) => void] {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    void readStoredValue<Value>(`device.${name}`).then(storedValue =>
      setValue(current => current ?? storedValue ?? defaultValue),
    );
  }, [name, defaultValue]);

  function saveValue(nextValue: Value): void {
    setValue(nextValue);
    void writeStoredValue(`device.${name}`, nextValue);
  }

  return [value, saveValue];
}

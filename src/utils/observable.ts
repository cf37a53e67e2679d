/** A value outside React, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (onChange: () => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

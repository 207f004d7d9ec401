import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { onKeys } from './keys';
import type { ControlProps } from './Tappable';

/** Returns a getter for the props that make a `Tappable` a radio button with arrow-key support. */
export function useRadioGroup<Value>(
  values: readonly Value[],
  selectedValue: Value,
  onChange: (value: Value) => void,
): (value: Value) => ControlProps {
  const selectedRef = useRef<View>(null);
  const [keyPressCount, setKeyPressCount] = useState(0);

  // Focus follows a keyboard selection only.
  useEffect(() => {
    if (keyPressCount > 0) selectedRef.current?.focus();
  }, [keyPressCount]);

  function moveSelection(origin: Value, offset: number): void {
    onChange(values[(values.indexOf(origin) + offset + values.length) % values.length]);
    setKeyPressCount(keyPressCount + 1);
  }

  return (value) => ({
    ref: value === selectedValue ? selectedRef : undefined,
    role: 'radio',
    'aria-checked': value === selectedValue,
    onPress: () => onChange(value),
    ...onKeys({
      ' ': () => moveSelection(value, 0),
      ArrowLeft: () => moveSelection(value, -1),
      ArrowUp: () => moveSelection(value, -1),
      ArrowRight: () => moveSelection(value, 1),
      ArrowDown: () => moveSelection(value, 1),
    }),
  });
}

import { useEffect, useRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme';

/** A text input with no frame. The sheet library's own throws on blur in a browser. */
export function BareInput({ autoFocus, ...rest }: TextInputProps): ReactElement {
  const { quiet } = usePalette();
  const input = useRef<TextInput & HTMLElement>(null);

  // The browser's own autofocus would scroll the page to a sheet that has yet to slide in.
  useEffect(() => {
    if (!autoFocus) return;
    queueMicrotask(() => input.current?.focus({ preventScroll: true }));
  }, [autoFocus]);

  return <TextInput ref={input} placeholderTextColor={quiet} blurOnSubmit={false} {...rest} />;
}

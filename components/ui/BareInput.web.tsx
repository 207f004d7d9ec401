import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { usePalette } from '@/theme';

import type { BareInputProps } from './BareInput';

/** A text input with no frame. The sheet library's own throws on blur in a browser. */
export function BareInput({ autoFocus, ref, ...rest }: BareInputProps): ReactElement {
  const { quiet } = usePalette();
  const input = useRef<TextInput & HTMLElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  // The browser's own autofocus would scroll the page to a sheet that has yet to slide in.
  useEffect(() => {
    if (!autoFocus) return;
    queueMicrotask(() => input.current?.focus({ preventScroll: true }));
  }, [autoFocus]);

  return <TextInput ref={input} placeholderTextColor={quiet} blurOnSubmit={false} {...rest} />;
}

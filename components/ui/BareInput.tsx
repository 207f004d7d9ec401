import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme';

import { SheetSlotContext } from './SheetSlot';

export interface BareInputProps extends TextInputProps {
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

/** A text input with no frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function BareInput(props: BareInputProps): ReactElement {
  const { quiet, accent, scheme } = usePalette();
  const Input = useContext(SheetSlotContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={quiet}
      cursorColor={accent}
      keyboardAppearance={scheme}
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { nameProblem } from '@/rules/names';

type Props = Omit<TextInputProps, 'style'> & { value: string; hint?: string };

export function SoundNameField(props: Props): ReactElement {
  const { t } = useTranslation();
  const errorCode = nameProblem(props.value);
  return (
    <TextField
      label={t('own.preview.name')}
      error={errorCode && t(`common.nameProblems.${errorCode}`)}
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { PillButton } from '@/components/ui/PillButton';
import { useApp } from '@/hooks/useApp';
import { usePalette } from '@/theme';

/** Explains the denied permission, and links to the system settings. */
export function MicrophoneDenied({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { kinds } = usePalette();
  const { openSettings } = useApp().device;
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  return (
    <>
      <EmptyState
        icon="microphone-off"
        tint={kinds.own}
        title={t('own.record.phases.denied')}
        message={t('own.record.denied')}
      />
      {openSettings ? (
        <PillButton label={t('common.openSettings')} onPress={openSettings} />
      ) : (
        <PillButton
          label={t('own.record.browserSettings')}
          aria-expanded={isHelpVisible}
          onPress={() => setIsHelpVisible(!isHelpVisible)}
        />
      )}
      {isHelpVisible && <InlineNotice message={t('own.record.browserSteps')} />}
      <PillButton variant="plain" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

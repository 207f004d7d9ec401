import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingPane } from '@/components/ui/ReadingPane';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_HEIGHT_FOR_FOOTER_NOTICE, useScaledWindow } from '@/components/ui/useScaledWindow';
import { CATEGORIES } from '@/types/sound';

import { CheckoutButtons } from './CheckoutButtons';
import { PremiumKind } from './PremiumKind';
import { UnlockBanner } from './UnlockBanner';

export function UnlockSheet(): ReactElement {
  const { t } = useTranslation();
  const hasFooter = useScaledWindow().height >= MIN_HEIGHT_FOR_FOOTER_NOTICE;

  return (
    <Sheet
      title={t('unlock.title')}
      subtitle={t('unlock.terms')}
      footer={hasFooter && <CheckoutButtons />}
    >
      {!hasFooter && <CheckoutButtons />}
      <ReadingPane>
        <UnlockBanner />
        {CATEGORIES.map((category) => (
          <PremiumKind key={category} category={category} />
        ))}
      </ReadingPane>
    </Sheet>
  );
}

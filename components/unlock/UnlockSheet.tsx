import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ReadingPane } from '@/components/ui/ReadingPane';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORIES } from '@/types/sound';

import { CheckoutButtons } from './CheckoutButtons';
import { PremiumKind } from './PremiumKind';
import { UnlockBanner } from './UnlockBanner';

/** In points at 100% text. Below this, a notice would push a fixed footer's buttons off screen. */
const MIN_HEIGHT_FOR_FOOTER = 540;

export function UnlockSheet(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;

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

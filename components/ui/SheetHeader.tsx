import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, space, themedStyles, usePalette } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

/** The header does not scroll, so these limits bound its height. */
const TITLE_SCALE_LIMIT = 1.5;
const MAX_TITLE_LINES = 3;

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** A sheet's grip, title and Close button. */
export function SheetHeader({ title, subtitle, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quiet } = usePalette();

  return (
    <>
      <View style={styles.grip} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            aria-level={2}
            variant="section"
            numberOfLines={MAX_TITLE_LINES}
            maxFontSizeMultiplier={TITLE_SCALE_LIMIT}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" tone="quiet" maxFontSizeMultiplier={TITLE_SCALE_LIMIT}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <RoundButton
          variant="plain"
          icon="close"
          color={quiet}
          label={t('common.close')}
          onPress={() => onClose()}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.x2,
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
  row: {
    flexDirection: 'row',
    paddingLeft: space.side,
    paddingRight: space.x2,
    paddingTop: space.x1,
  },
  titles: { flex: 1, paddingVertical: space.x2 },
}));

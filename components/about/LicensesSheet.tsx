import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { type LicenseEntry, useLicenses } from '@/hooks/useLicenses';
import { space, usePalette } from '@/theme';

export function LicensesSheet(): ReactElement {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  const entries = useLicenses();

  return (
    <Sheet variant="tall" title={t('about.licenses.title')} subtitle={t('about.licenses.summary')}>
      {entries === 'loading' && (
        <View style={styles.loading}>
          <Spinner color={quiet} />
        </View>
      )}
      {entries === 'failed' && <EmptyState icon="script-text" message={t('settings.loadFailed')} />}
      {Array.isArray(entries) && (
        <BottomSheetFlatList
          data={entries}
          keyExtractor={(entry) => entry.name}
          renderItem={({ item }) => <LicenseRow {...item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}

function LicenseRow({ name, license, paragraphs }: LicenseEntry): ReactElement {
  const { quiet } = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        title={name}
        detail={license}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={quiet} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {/* iOS rasterizes each Text whole, and a long license is thousands of points tall. */}
      {isExpanded &&
        paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable variant="detail" tone="quiet" style={styles.text}>
            {paragraph}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  list: { paddingHorizontal: space.x1 },
  text: { paddingHorizontal: space.x4, paddingBottom: space.x4 },
});

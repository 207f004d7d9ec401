import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomClearance } from '@/components/ui/bottomClearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import { PillButton } from '@/components/ui/PillButton';
import { useMixCommands } from '@/hooks/useMixCommands';
import { useMixes } from '@/hooks/useMixes';
import { size, space } from '@/theme';

import { RecycledCell } from './RecycledCell';
import { SwipeableMix } from './SwipeableMix';

const CARD_GAP = 14;
const MIN_COLUMN_WIDTH = 320;

/** The saved mixes that match `query`, in as many columns as fit. */
export function MixList({ query }: { query: string }): ReactElement {
  const mixes = useMixes(query);
  const paddingBottom = useBottomClearance();
  const { width, fontScale } = useWindowDimensions();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const gridWidth = Math.min(width, size.gridWidth) - 2 * space.side;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)));

  useFocusEffect(useCallback(() => () => setSwipedId(null), []));

  function closeOtherRows(mixId: string): void {
    if (mixId !== swipedId) setSwipedId(null);
  }

  if (mixes.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
        <NoMixes isSearching={query !== ''} />
      </ScrollView>
    );
  }

  // A card takes longer than a frame to mount, so this list recycles them.
  return (
    <FlashList
      key={columnCount}
      {...ARROW_NAVIGATION_PROPS}
      data={mixes}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      CellRendererComponent={RecycledCell}
      renderItem={({ item }) => (
        <View
          onTouchStart={() => closeOtherRows(item.id)}
          onFocus={() => closeOtherRows(item.id)}
          style={styles.cell}
        >
          <SwipeableMix
            mix={item}
            isInGrid={columnCount > 1}
            isLastSwiped={item.id === swipedId}
            onSwipeStart={setSwipedId}
            onScrollEnabledChange={setIsScrollEnabled}
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      scrollEnabled={isScrollEnabled}
      onScrollBeginDrag={() => {
        setSwipedId(null);
        Keyboard.dismiss();
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom, paddingHorizontal: space.side - CARD_GAP / 2 }}
    />
  );
}

function NoMixes({ isSearching }: { isSearching: boolean }): ReactElement {
  const { t } = useTranslation();
  const { startNewMix } = useMixCommands();

  return isSearching ? (
    <EmptyState icon="magnify" title={t('mixes.noMatch.title')} message={t('mixes.noMatch.body')} />
  ) : (
    <EmptyState icon="layers-triple" title={t('mixes.empty.title')} message={t('mixes.empty.body')}>
      <PillButton icon="plus" label={t('mixes.empty.action')} onPress={startNewMix} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});

import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomClearance } from '@/components/ui/bottomClearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { useMixCommands } from '@/hooks/useMixCommands';
import { useMixes } from '@/hooks/useMixes';
import { size, space } from '@/theme';

import { SwipeableMix } from './SwipeableMix';

const CARD_GAP = 14;
const MIN_COLUMN_WIDTH = 320;
const MIN_ROW_HEIGHT = 190;
/** A scene is costly to mount, so rows mount one at a time and few are kept. */
const ROWS_PER_BATCH = 1;
const WINDOW_SIZE = 5;

/** The saved mixes that match `query`, in as many columns as fit. */
export function MixList({ query }: { query: string }): ReactElement {
  const mixes = useMixes(query);
  const paddingBottom = useBottomClearance();
  const { width, height, fontScale } = useWindowDimensions();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const gridWidth = Math.min(width, size.gridWidth) - 2 * space.side;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)));

  useFocusEffect(useCallback(() => () => setSwipedId(null), []));

  function closeOtherRows(mixId: string): void {
    if (mixId !== swipedId) setSwipedId(null);
  }

  return (
    <FlatList
      key={columnCount}
      data={mixes}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View
          onTouchStart={() => closeOtherRows(item.id)}
          onFocus={() => closeOtherRows(item.id)}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <SwipeableMix
            mix={item}
            isLastSwiped={item.id === swipedId}
            onSwipeStart={setSwipedId}
            onScrollEnabledChange={setIsScrollEnabled}
          />
        </View>
      )}
      ListEmptyComponent={<NoMixes isSearching={query !== ''} />}
      initialNumToRender={Math.floor(height / MIN_ROW_HEIGHT)}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      scrollEnabled={isScrollEnabled}
      onScrollBeginDrag={() => {
        setSwipedId(null);
        Keyboard.dismiss();
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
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
  content: { flexGrow: 1, paddingHorizontal: space.side - CARD_GAP / 2 },
  cell: { paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme';

import { useBottomClearance } from './bottomClearance';
import { Ground } from './Ground';
import { PageTitle } from './PageTitle';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** Scrolls, pads and spaces the children. Leave it off for a screen that brings its own list. */
  scrolls?: boolean;
  /** Lets a grid use more of a wide window than a column of text would. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of a screen: ground, header and body, clear of the notch and the keyboard. */
export function Screen({ scrolls, wide, children, ...header }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  const bounds = {
    maxWidth: wide ? size.gridWidth : size.columnWidth,
    paddingTop: Math.max(insets.top, space.x2),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.screen}>
      <PageTitle title={header.title} />
      <Ground />
      <KeyboardAvoidingView behavior="padding" style={[styles.column, bounds]}>
        <ScreenHeader {...header} />
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.x4, paddingHorizontal: space.side, paddingTop: space.x1 },
});

import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, themedStyles } from '@/theme';

import { AppText } from './AppText';
import { GlassPanel } from './GlassPanel';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Rows on one glass card with a line between them, under an optional heading. */
export function RowGroup({ title, children }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title ? (
        <AppText role="heading" aria-level={2} variant="eyebrow" tone="quiet" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <GlassPanel style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </View>
        ))}
      </GlassPanel>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  title: { paddingHorizontal: space.x1, paddingVertical: space.x2 },
  card: { padding: 0 },
  line: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: space.x4,
    backgroundColor: palette.edge,
  },
}));

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { clamp } from '@/rules/numbers';
import { radius, themedStyles, usePalette, wash } from '@/theme';

const TABS = [
  { name: 'index', icon: 'view-grid' },
  { name: 'mixer', icon: 'tune-vertical' },
  { name: 'mixes', icon: 'layers-triple' },
  { name: 'reminders', icon: 'bell' },
  { name: 'settings', icon: 'cog' },
] as const;

export const TAB_BAR_HEIGHT = 64;

/** The width at which the longest label fills its tab. Five abreast, labels cannot outgrow that. */
const SNUG_WIDTH = 340;
const LABEL_SCALE_LIMIT = 1.6;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const room = useWindowDimensions().width / SNUG_WIDTH;

  return (
    <View
      {...ARROW_NAVIGATION_PROPS}
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const tone = isSelected ? 'accent' : 'quiet';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={t(`shell.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon name={icon} size={24} color={palette[tone]} />
            </View>
            <AppText
              variant="tab"
              tone={tone}
              maxFontSizeMultiplier={clamp(room, 1, LABEL_SCALE_LIMIT)}
              style={room < 1 && styles.tight}
            >
              {t(`shell.tabs.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: palette.ground,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: TAB_BAR_HEIGHT,
    maxWidth: 120,
    borderRadius: radius.small,
    outlineOffset: -4,
  },
  icon: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: radius.pill },
  selectedIcon: { backgroundColor: wash(palette.accent) },
  tight: { letterSpacing: 0 },
}));

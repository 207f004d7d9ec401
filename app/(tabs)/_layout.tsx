import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MiniBar } from '@/components/player/MiniBar';
import { Dock } from '@/components/shell/Dock';
import { TAB_BAR_HEIGHT, TabBar } from '@/components/shell/TabBar';
import { TabPanel } from '@/components/shell/TabPanel';

export default function TabsLayout(): ReactElement {
  return (
    <Dock lift={TAB_BAR_HEIGHT} bar={<MiniBar />}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabPanel>{children}</TabPanel>}
        tabBar={(props) => <TabBar {...props} />}
      />
    </Dock>
  );
}

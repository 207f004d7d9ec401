import type { ReactElement } from 'react';

import { ScreenStack } from '@/components/shell/ScreenStack';
import { SheetHost } from '@/components/shell/SheetHost';
import { SystemLook } from '@/components/shell/SystemLook';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <>
      <SystemLook />
      <ScreenStack />
      <SheetHost />
    </>
  );
}

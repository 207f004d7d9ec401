import '@expo/metro-runtime';

import { startApp } from '@/boot/startApp';
import { createDeviceAdapters } from '@/platform/deviceAdapters';

import { createLocalAnalytics } from './localAnalytics';
import { createLocalBilling } from './localBilling';

const adapters = createDeviceAdapters();

startApp({
  ...adapters,
  analytics: createLocalAnalytics(),
  billing: createLocalBilling(adapters.storage),
});

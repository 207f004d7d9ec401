import '@expo/metro-runtime';

import { startApp } from '@/boot/startApp';
import { storeBilling } from '@/platform/billing/storeBilling';
import { createDeviceAdapters } from '@/platform/deviceAdapters';
import { createDeviceTallies } from '@/platform/deviceTallies';

startApp({ ...createDeviceAdapters(), analytics: createDeviceTallies(), billing: storeBilling });

import '@expo/metro-runtime';

import { startApp } from '@/boot/startApp';
import { createDeviceAdapters } from '@/platform/deviceAdapters';

startApp({ ...createDeviceAdapters() });

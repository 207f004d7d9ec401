import { createInstance, type i18n } from 'i18next';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Texts go into native views and notifications, never into HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

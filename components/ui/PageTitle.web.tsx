import Head from 'expo-router/head';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the browser's tab after the screen in front. */
export function PageTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Head>
      <title>{t('shell.pageTitle', { title })}</title>
    </Head>
  );
}

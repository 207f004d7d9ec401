import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useImporter, useLinkInput } from '@/hooks/useImporter';

import { DownloadControl } from './DownloadControl';

export function LinkSheet(): ReactElement {
  const { t } = useTranslation();
  const { cancelImport, downloadProgress, importLink, linkError } = useImporter();
  const [link, setLink] = useLinkInput();

  function submitLink(): void {
    if (!downloadProgress) void importLink(link);
  }

  return (
    <Sheet
      title={t('own.add.link')}
      subtitle={t('own.link.subtitle')}
      footer={
        <DownloadControl
          progress={downloadProgress}
          onDownload={submitLink}
          onCancel={cancelImport}
        />
      }
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        label={t('own.link.field')}
        placeholder={t('own.link.placeholder')}
        hint={t(Platform.OS === 'web' ? 'own.link.inBrowser' : 'own.add.limits')}
        error={linkError}
        readOnly={downloadProgress !== null}
        value={link}
        onChangeText={setLink}
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
}

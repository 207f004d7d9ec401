import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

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
      footer={
        <DownloadControl
          progress={downloadProgress}
          onDownload={() => {
            // On a small phone, the keyboard leaves no room for the progress or an error.
            Keyboard.dismiss();
            submitLink();
          }}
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
        hint={t(Platform.OS === 'web' ? 'own.link.browserHint' : 'own.link.hint')}
        error={linkError}
        readOnly={downloadProgress !== null}
        value={link}
        onChangeText={setLink}
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { OnOffSwitch } from '@/components/ui/OnOffSwitch';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSync } from '@/hooks/useSync';
import type { SyncStatus } from '@/stores/sync';
import { type IconName, space, usePalette } from '@/theme';

const ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-outline',
  syncing: 'cloud-sync',
  synced: 'cloud-check',
  accountChanged: 'cloud-off-outline',
  unreachable: 'cloud-alert',
  quotaExceeded: 'cloud-alert',
  newerVersion: 'cloud-alert',
};

/** The sync switch, the current status, and a description of sync on this platform. */
export function SyncGroup(): ReactElement {
  const { t } = useTranslation();
  const sync = useSync();
  if (!sync) {
    return (
      <RowGroup title={t('sync.heading')}>
        <ListRow icon="cloud-off-outline" title={t('sync.title')} detail={t('sync.unsupported')} />
      </RowGroup>
    );
  }

  const { kind, status, isEnabled, setEnabled, retrySync } = sync;
  const hasProblem = status !== 'off' && status !== 'syncing' && status !== 'synced';
  const isRetryable = status === 'unreachable' || status === 'quotaExceeded';
  return (
    <RowGroup title={t('sync.heading')}>
      <View>
        <ListRow
          icon={ICONS[status]}
          title={t('sync.title')}
          detail={t(status === 'synced' ? `sync.${kind}.synced` : `sync.status.${status}`)}
          trailing={<OnOffSwitch label={t('sync.title')} value={isEnabled} onChange={setEnabled} />}
        />
        <View style={styles.notes}>
          {hasProblem && (
            <InlineNotice
              level="warning"
              message={t(
                status === 'unreachable' ? `sync.${kind}.failed` : `sync.problems.${status}`,
              )}
              action={isRetryable ? { label: t('common.retry'), onPress: retrySync } : undefined}
            />
          )}
          <SyncNote icon="sync" text={t(`sync.${kind}.description`)} />
          <SyncNote icon="cellphone" text={t('sync.excluded')} />
        </View>
      </View>
    </RowGroup>
  );
}

function SyncNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { quiet } = usePalette();
  return (
    <View style={styles.note}>
      <View style={styles.noteIcon}>
        <Icon name={icon} size={18} color={quiet} />
      </View>
      <AppText variant="detail" tone="quiet" style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.x3, paddingHorizontal: space.x4, paddingBottom: space.x4 },
  note: { flexDirection: 'row', gap: space.x3 },
  noteIcon: { width: 36, alignItems: 'center' },
  noteText: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/hooks/useTheme';
import { NewerStorageError } from '@/services/storage/errors';
import { EmptyNotice } from '../ui/EmptyNotice';

/** Shown instead of the app when the device's database cannot be opened or read. */
export function StorageErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const problem = error instanceof NewerStorageError ? 'newerStore' : 'unreadableStore';
  return (
    <View role="main" style={useStyles().page}>
      <EmptyNotice
        icon={problem === 'newerStore' ? 'cellphone-arrow-down' : 'database-alert'}
        title={t(`recovery.${problem}.title`)}
        message={t(`recovery.${problem}.message`)}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import type { DeletedDescription } from '@/lib/ownership/describeDeleted';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

interface DeletedRowProps {
  description: DeletedDescription;
  remainingDayCount: number;
  onRestore: () => void;
}

export function DeletedRow({
  description: { icon, tone, title, details },
  remainingDayCount,
  onRestore,
}: DeletedRowProps): ReactNode {
  const { t } = useTranslation();
  const remaining =
    remainingDayCount > 0
      ? t('recentlyDeleted.daysLeft', { count: remainingDayCount })
      : t('recentlyDeleted.erasedSoon');
  return (
    <ListRow icon={icon} tone={tone} title={title} caption={details}>
      <Column gap={SPACING.xxs} style={styles.controls}>
        <Button
          variant="secondary"
          label={t('recentlyDeleted.restore')}
          accessibilityLabel={t('recentlyDeleted.restoreNamed', { name: title })}
          onPress={onRestore}
          isCompact
        />
        <Typography variant="small" color="muted" isCentered>
          {remaining}
        </Typography>
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ controls: { paddingVertical: SPACING.sm } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletedDescription } from '@/lib/ownership/describeDeleted';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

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
    <ListRow icon={icon} tone={tone} title={title} caption={`${remaining}\n${details}`}>
      <Button
        variant="secondary"
        label={t('recentlyDeleted.restore')}
        accessibilityLabel={t('recentlyDeleted.restoreNamed', { name: title })}
        onPress={onRestore}
        isCompact
      />
    </ListRow>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { joinDetails } from '@/lib/format';
import { listBuiltInOptions, toCustomOption, type RecordTypeOption } from '@/lib/records/recordTypes';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/EmptyNotice';
import { ListRow } from '../ui/ListRow';
import { PageScroll, StackPage } from '../ui/Page';
import { Section } from '../ui/Section';

function TypeRow({ type, onPress }: { type: RecordTypeOption; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      icon={type.icon}
      tone={type.tone}
      title={type.name}
      caption={joinDetails(type.units)}
      onPress={onPress}
    />
  );
}

export function RecordTypesView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const units = useUnits();
  const ownTypes = useEntities(
    'recordType',
    useStoreSelector((state) => state.account.user.id),
  );
  return (
    <StackPage title={t('recordTypes.title')}>
      <PageScroll>
        <Section
          title={t('recordTypes.own')}
          actions={
            <Button
              variant="secondary"
              icon="add"
              label={t('recordTypes.add')}
              onPress={() => openSheet('recordType', {})}
              isCompact
            />
          }
        >
          {ownTypes.length === 0 && (
            <EmptyNotice
              icon="tag-plus"
              title={t('recordTypes.emptyTitle')}
              message={t('recordTypes.emptyMessage')}
            />
          )}
          {ownTypes.map((recordType) => (
            <TypeRow
              key={recordType.id}
              type={toCustomOption(recordType)}
              onPress={() => openSheet('recordType', { recordType })}
            />
          ))}
        </Section>
        <Section title={t('recordTypes.builtIn')}>
          {listBuiltInOptions(t, units).map((type) => (
            <TypeRow key={type.id} type={type} />
          ))}
        </Section>
      </PageScroll>
    </StackPage>
  );
}

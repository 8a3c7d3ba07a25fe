import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useLitter } from '@/hooks/health/useLitter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useOverlays } from '@/hooks/useOverlays';
import { useUnits } from '@/hooks/useUnits';
import { describeWeighing } from '@/lib/health/display';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { NoPetsNotice } from '../../pets/NoPetsNotice';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { PageScroll, StackPage } from '../../ui/Page';
import { Typography } from '../../ui/Typography';
import { DailyGainTag } from './DailyGainTag';

export function LitterView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const navigation = useAppNavigation();
  const today = useToday();
  const units = useUnits();
  const members = useLitter();
  return (
    <StackPage title={t('litter.title')}>
      {members.length === 0 ? (
        <PageScroll>
          <NoPetsNotice />
        </PageScroll>
      ) : (
        <PageScroll>
          <Typography color="muted">{t('litter.introduction')}</Typography>
          <Button icon="scale-outline" label={t('litter.start')} onPress={() => openSheet('litter', {})} />
          <Column gap={SPACING.sm}>
            {members.map(({ pet, latestWeighing, dailyGainKg }) => (
              <ListRow
                key={pet.id}
                icon={SPECIES_ICONS[pet.species]}
                title={pet.name}
                caption={describeWeighing(latestWeighing, units, today)}
                onPress={() => navigation.navigate('PetDetail', { petId: pet.id, screen: 'PetWeight' })}
              >
                {dailyGainKg !== undefined && <DailyGainTag gainKg={dailyGainKg} />}
              </ListRow>
            ))}
          </Column>
        </PageScroll>
      )}
    </StackPage>
  );
}

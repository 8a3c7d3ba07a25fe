import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAddPet, useArePetsLoading } from '@/hooks/pets/usePetActions';
import { useCurrentMinute } from '@/hooks/useClock';
import { usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { NoPetsNotice } from '../pets/NoPetsNotice';
import { TabPage } from '../shell/TabPage';
import { Button } from '../ui/Button';
import { LoadingRows } from '../ui/LoadingRows';
import { PageScroll } from '../ui/Page';
import { RoundButton } from '../ui/RoundButton';
import { Section } from '../ui/Section';
import { Slot } from '../ui/Slot';
import { PetList } from './PetList';
import { QuickActionsRow } from './QuickActionsRow';

function getDayPart(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(time).getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeView(): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  const isLoading = useArePetsLoading();
  const addPet = useAddPet();
  const { openSheet } = useOverlays();
  const scrollRef = useRef<ScrollView>(null);
  const dayPart = getDayPart(useCurrentMinute());

  const petActions = (
    <>
      {pets.length > 1 && (
        <RoundButton
          icon="swap-vertical"
          label={t('pets.reorder')}
          onPress={() => openSheet('reorderPets', {})}
        />
      )}
      <Button variant="secondary" icon="add" label={t('pets.add')} onPress={addPet} isCompact />
    </>
  );

  return (
    <TabPage title={t(`home.greeting.${dayPart}`)}>
      <PageScroll ref={scrollRef}>
        {pets.length === 0 && (isLoading ? <LoadingRows /> : <NoPetsNotice />)}
        {pets.length > 0 && (
          <>
            <Section title={t('home.myPets')} actions={petActions}>
              <PetList pets={pets} scrollRef={scrollRef} />
            </Section>
            <QuickActionsRow />
            <Slot name="homeSections" props={{}} />
          </>
        )}
        <Slot name="homeFooter" props={{}} />
      </PageScroll>
    </TabPage>
  );
}

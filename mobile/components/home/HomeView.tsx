import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAddPet, useArePetsLoading } from '@/hooks/pets/usePetActions';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEntities, usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { TodaySummary } from '../care/agenda/TodaySummary';
import { NoPetsNotice } from '../pets/NoPetsNotice';
import { PauseWhileHidden } from '../shell/PauseWhileHidden';
import { TabPage } from '../shell/TabPage';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { LoadingRows } from '../ui/LoadingRows';
import { PageScroll } from '../ui/Page';
import { RoundButton } from '../ui/RoundButton';
import { Section } from '../ui/Section';
import { Slot } from '../ui/Slot';
import { PetList } from './PetList';
import { QuickActionsRow } from './QuickActionsRow';

/** With more pets, Today is below the first screen. */
const MAX_PETS_WITHOUT_SUMMARY = 2;

function getDayPart(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(time).getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function HomeContent(): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  const isLoading = useArePetsLoading();
  const addPet = useAddPet();
  const { openSheet } = useOverlays();
  const scrollRef = useRef<ScrollView>(null);
  const [todayOffset, setTodayOffset] = useState(0);
  const isMotionReduced = useReducedMotion();
  const hasTasks = useEntities('medicine').length + useEntities('reminder').length > 0;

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
    <PageScroll ref={scrollRef}>
      <Slot name="homeNotices" props={{}} />
      {pets.length === 0 && (isLoading ? <LoadingRows /> : <NoPetsNotice />)}
      {pets.length > 0 && (
        <>
          <Column onLayout={({ nativeEvent: { layout } }) => setTodayOffset(layout.y + layout.height)}>
            {hasTasks && pets.length > MAX_PETS_WITHOUT_SUMMARY && (
              <TodaySummary
                onPress={() => scrollRef.current?.scrollTo({ y: todayOffset, animated: !isMotionReduced })}
              />
            )}
            <Section title={t('home.myPets')} actions={petActions}>
              <PetList pets={pets} scrollRef={scrollRef} />
            </Section>
            <QuickActionsRow />
          </Column>
          <Slot name="homeSections" props={{}} />
        </>
      )}
      <Slot name="homeFooter" props={{}} />
    </PageScroll>
  );
}

export function HomeView(): ReactNode {
  const { t } = useTranslation();
  const dayPart = getDayPart(useCurrentMinute());
  return (
    <TabPage title={t(`home.greeting.${dayPart}`)}>
      <PauseWhileHidden updatesWhileCovered>
        <HomeContent />
      </PauseWhileHidden>
    </TabPage>
  );
}

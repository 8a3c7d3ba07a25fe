import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useFeatures } from '@/hooks/useFeatures';
import { sortByOrder, type ScreenProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { describePet, formatPetAge } from '@/lib/pets/display';
import { TabNavigator } from '../shell/TabNavigator';
import { Tabs } from '../shell/tabs';
import { StackPage } from '../ui/Page';
import { Segments } from '../ui/Segments';
import { Slot } from '../ui/Slot';
import { Typography } from '../ui/Typography';
import { EditPetButton } from './EditPetButton';
import { MissingPetView } from './MissingPetView';

export function PetDetailView({ route }: ScreenProps<'PetDetail'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [pet] = useEntities('pet', route.params.petId);
  const tabs = sortByOrder(useFeatures().flatMap(({ petTabs = [] }) => petTabs));
  if (!pet) return <MissingPetView />;
  const tabOptions = tabs.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }));

  return (
    <StackPage
      title={pet.name}
      avatar={<EditPetButton pet={pet} />}
      details={
        <Typography variant="small" color="onHero" numberOfLines={2} style={styles.details}>
          {joinDetails([formatPetAge(pet, today), describePet(pet)])}
        </Typography>
      }
      actions={<Slot name="petHeaderActions" props={{ pet }} />}
    >
      <TabNavigator
        backBehavior="none"
        tabBarPosition="top"
        renderTabBar={({ selectedIndex, selectTab }) => (
          <View style={styles.tabBar}>
            <Segments
              isTabList
              label={pet.name}
              options={tabOptions}
              value={tabs[selectedIndex]?.name ?? ''}
              onChange={selectTab}
            />
          </View>
        )}
      >
        {tabs.map(({ name, component: TabContent }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabContent pet={pet} />}
          </Tabs.Screen>
        ))}
      </TabNavigator>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  tabBar: { paddingTop: ROW_GAP, paddingHorizontal: SPACING.md },
});

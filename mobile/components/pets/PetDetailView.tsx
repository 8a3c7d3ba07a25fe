import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useFeatures } from '@/hooks/useFeatures';
import { useOverlays } from '@/hooks/useOverlays';
import { sortByOrder, type ScreenProps } from '@/lib/features';
import { describePet, formatPetAge } from '@/lib/pets/display';
import { StackPage } from '../ui/Page';
import { RoundButton } from '../ui/RoundButton';
import { Segments } from '../ui/Segments';
import { Slot } from '../ui/Slot';
import { Tag } from '../ui/Tag';
import { MissingPetView } from './MissingPetView';

const Tabs = createBottomTabNavigator();

export function PetDetailView({ route }: ScreenProps<'PetDetail'>): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const today = useToday();
  const [pet] = useEntities('pet', route.params.petId);
  const tabs = sortByOrder(useFeatures().flatMap(({ petTabs = [] }) => petTabs));
  if (!pet) return <MissingPetView />;
  const age = formatPetAge(pet, today);
  const tabOptions = tabs.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }));

  return (
    <StackPage
      title={pet.name}
      details={
        <>
          <Tag label={describePet(pet)} />
          {age ? <Tag label={age} /> : null}
        </>
      }
      actions={
        <>
          <Slot name="petHeaderActions" props={{ pet }} />
          <RoundButton
            variant="hero"
            icon="pencil"
            label={t('pets.edit')}
            onPress={() => openSheet('pet', { pet })}
          />
        </>
      }
    >
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={({ state, navigation }) => (
          <View style={styles.tabBar}>
            <Segments
              isTabList
              label={pet.name}
              options={tabOptions}
              value={state.routeNames[state.index] ?? ''}
              onChange={(name) => navigation.navigate(name)}
            />
          </View>
        )}
      >
        {tabs.map(({ name, component: TabContent }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabContent pet={pet} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </StackPage>
  );
}

const styles = StyleSheet.create({ tabBar: { paddingTop: ROW_GAP, paddingHorizontal: SPACING.md } });

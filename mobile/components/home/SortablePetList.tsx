import type { Entity } from '@pawmanac/core/entities/entity';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ROW_GAP } from '@/constants/tokens';
import { useSavePetOrder } from '@/hooks/pets/usePetActions';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { PetCard } from './PetCard';
import { MAX_FULL_SIZE_CARDS, type PetListProps } from './StaticPetList';

/** Releasing a drag also fires a press, which must not open the pet. */
const PRESS_SUPPRESSION_MS = 250;

export function SortablePetList({ pets, scrollRef }: PetListProps): ReactNode {
  const savePetOrder = useSavePetOrder();
  const animatedScrollRef = useAnimatedRef<ScrollView>();
  const pressSuppressedUntil = useRef(0);
  const data = useMemo(() => [...pets], [pets]);
  const [hasDragStarted, setHasDragStarted] = useState(false);
  const isCompact = pets.length > MAX_FULL_SIZE_CARDS;

  // Not a layout effect: that would run before the ref of the enclosing ScrollView is attached.
  useEffect(() => {
    animatedScrollRef(scrollRef.current);
  }, [animatedScrollRef, scrollRef]);

  const renderPet = useCallback(
    ({ item }: { item: Entity<'pet'> }) => (
      <PetCard
        pet={item}
        isCompact={isCompact}
        shouldIgnorePress={() => Date.now() < pressSuppressedUntil.current}
      />
    ),
    [isCompact],
  );

  return (
    <GestureHandlerRootView testID="sortable-pets" style={styles.root}>
      <Sortable.Grid
        columns={1}
        data={data}
        rowGap={ROW_GAP}
        renderItem={renderPet}
        scrollableRef={animatedScrollRef}
        sortEnabled={pets.length > 1}
        // Auto scroll runs a callback on every frame from the moment it is enabled until a drag ends.
        autoScrollEnabled={hasDragStarted}
        overDrag="vertical"
        activeItemScale={1.03}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={() => {
          pressSuppressedUntil.current = Infinity;
          setHasDragStarted(true);
          playTapFeedback();
        }}
        onDragEnd={({ data: reordered, fromIndex, toIndex }) => {
          pressSuppressedUntil.current = Date.now() + PRESS_SUPPRESSION_MS;
          if (fromIndex !== toIndex) savePetOrder(reordered);
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });

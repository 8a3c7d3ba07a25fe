import type { Entity } from '@pawmanac/core/entities/entity';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { useMediaUri } from '@/hooks/useMediaUri';
import { createStyles } from '@/hooks/useTheme';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { SubjectIcon } from '../ui/Icon';
import { GrayscalePhoto } from './GrayscalePhoto';

/** A round photo with a white ring, for hero surfaces. */
export function PetAvatar({ pet, size }: { pet: Entity<'pet'>; size: number }): ReactNode {
  const styles = useStyles();
  const uri = useMediaUri(pet.photoKey, 'thumb');
  const isDeceased = pet.status === 'deceased';
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri === undefined && <SubjectIcon name={SPECIES_ICONS[pet.species]} color="onHero" size={size / 2} />}
      {uri !== undefined && isDeceased && <GrayscalePhoto uri={uri} />}
      {uri !== undefined && !isDeceased && (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onHero,
    overflow: 'hidden',
    backgroundColor: colors.heroLine,
  },
}));

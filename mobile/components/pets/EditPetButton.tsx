import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PetAvatar } from './PetAvatar';

/** The pet's photo doubles as its edit button, which leaves room for the name on a narrow screen. */
export function EditPetButton({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <Touchable label={t('pets.edit')} onPress={() => openSheet('pet', { pet })} style={styles.button}>
      <PetAvatar pet={pet} size={52} />
      <View style={styles.badge}>
        <ControlIcon name="pencil" color="accent" size={13} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { marginRight: SPACING.xxs, borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xxs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));

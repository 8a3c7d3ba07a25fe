import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { usePetFacts } from '@/hooks/pets/usePetFacts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import { describePet } from '@/lib/pets/display';
import { PetAvatar } from '../pets/PetAvatar';
import { HeroCard, HeroTile } from '../ui/HeroCard';
import { Column, Row } from '../ui/Layout';
import { Slot } from '../ui/Slot';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface PetCardProps {
  pet: Entity<'pet'>;
  isCompact: boolean;
  shouldIgnorePress?: () => boolean;
}

const STATUS_TONES = {
  healthy: undefined,
  ill: 'warning',
  pregnant: 'vaccine',
  deceased: undefined,
} as const;

export function PetCard({ pet, isCompact, shouldIgnorePress }: PetCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const facts = usePetFacts(pet);
  const isDeceased = pet.status === 'deceased';
  const status = t(`pets.statuses.${pet.status}`);

  function openPet(): void {
    if (!shouldIgnorePress?.()) navigation.navigate('PetDetail', { petId: pet.id });
  }

  return (
    <HeroCard
      testID="pet-card"
      gradient={isDeceased ? 'memorial' : 'hero'}
      style={[isCompact && styles.compact, isDeceased && styles.deceased]}
    >
      <Touchable
        label={joinDetails([pet.name, status, ...facts.map(({ label, value }) => `${label} ${value}`)])}
        onPress={openPet}
        style={styles.summary}
      >
        <Row gap={ROW_GAP}>
          <PetAvatar pet={pet} size={isCompact ? 52 : 68} />
          <Column gap={isCompact ? SPACING.xs : 0} isFlexible>
            <Row>
              <Column isFlexible>
                <Typography
                  testID="pet-name"
                  variant={isCompact ? 'heading' : 'title'}
                  color="onHero"
                  numberOfLines={1}
                >
                  {pet.name}
                </Typography>
              </Column>
              <Tag label={status} tone={STATUS_TONES[pet.status]} />
            </Row>
            {isCompact ? (
              <Row gap={SPACING.xs} isWrapping>
                {facts.map(({ icon, value }) => (
                  <Tag key={icon} icon={icon} label={value} />
                ))}
              </Row>
            ) : (
              <Typography color="onHero" numberOfLines={1}>
                {describePet(pet)}
              </Typography>
            )}
          </Column>
        </Row>
        {!isCompact && (
          <>
            <View style={styles.hairline} />
            <Row align="stretch">
              {facts.map(({ label, value }) => (
                <HeroTile key={label} label={label} value={value} />
              ))}
            </Row>
          </>
        )}
      </Touchable>
      <Slot name="petCardFooter" props={{ pet, isCompact }} />
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  compact: { gap: SPACING.sm, padding: ROW_GAP },
  deceased: { opacity: 0.4 },
  summary: { gap: ROW_GAP },
  hairline: { height: 1, backgroundColor: colors.heroLine },
}));

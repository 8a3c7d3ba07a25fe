import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PRINT_COLORS } from '@/constants/printColors';
import type { CardContent } from '@/hooks/health/useCardContent';
import type { Fact } from '@/lib/health/petFacts';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { CardBox, CardIcon, CardText } from './CardPrimitives';

interface CardPhotoProps {
  content: Pick<CardContent, 'pet' | 'photoUri'>;
  /** The size of the species' icon, which stands in for a missing photo. */
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** Uses React Native's Image, because view-shot distorts expo-image in a browser. */
export function CardPhoto({ content: { pet, photoUri }, iconSize, style }: CardPhotoProps): ReactNode {
  return (
    <CardBox style={[styles.photo, style]}>
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          resizeMode="cover"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CardIcon name={SPECIES_ICONS[pet.species]} size={iconSize} color={PRINT_COLORS.green} />
      )}
    </CardBox>
  );
}

/** Unknown facts are left out. */
export function CardFacts({
  facts,
  isCentered,
}: {
  facts: readonly Fact[];
  isCentered?: boolean;
}): ReactNode {
  return (
    <CardBox style={[styles.facts, isCentered && styles.centeredFacts]}>
      {facts
        .filter(({ value }) => value !== '')
        .map(({ label, value }) => (
          <CardBox key={label} style={styles.fact}>
            <CardText style={[styles.factLabel, isCentered && styles.centeredText]}>{label}</CardText>
            <CardText style={[styles.factValue, isCentered && styles.centeredText]}>{value}</CardText>
          </CardBox>
        ))}
    </CardBox>
  );
}

export function CardLogo({ color = PRINT_COLORS.green }: { color?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardBox style={styles.logo}>
      <CardIcon name="paw" size={12} color={color} />
      <CardText style={[styles.logoText, { color }]}>{t('appName')}</CardText>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: PRINT_COLORS.greenTint,
  },
  facts: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 6 },
  centeredFacts: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  fact: { maxWidth: '100%' },
  factLabel: {
    fontSize: 9,
    lineHeight: 13,
    fontWeight: '700',
    textTransform: 'uppercase',
    color: PRINT_COLORS.muted,
  },
  factValue: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  logo: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  logoText: { fontSize: 10, lineHeight: 14, fontWeight: '800' },
});

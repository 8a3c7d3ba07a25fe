import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRINT_COLORS } from '@/constants/printColors';
import type { CardContent } from '@/hooks/health/useCardContent';
import { fitNameStyle } from '@/lib/health/cardStyles';
import { getIdentityFacts } from '@/lib/health/petFacts';
import { CardFacts, CardLogo, CardPhoto } from './CardParts';
import { CardBox, CardIcon, CardText } from './CardPrimitives';

export function IdentityCard({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const { pet } = content;
  const { species, breed, sex, birthDate, neutered, chipNo } = getIdentityFacts(pet);
  return (
    <CardBox style={styles.backdrop}>
      <CardBox style={[styles.circle, styles.topCircle]} />
      <CardBox style={[styles.circle, styles.bottomCircle]} />
      <CardBox style={styles.card}>
        <CardBox style={styles.header}>
          <CardIcon name="card-account-details" size={18} color={PRINT_COLORS.green} />
          <CardText style={styles.title}>{t('petCards.identity.title')}</CardText>
          <CardLogo />
        </CardBox>
        <CardBox style={styles.body}>
          <CardPhoto content={content} iconSize={64} style={styles.photo} />
          <CardBox style={styles.details}>
            <CardText style={[styles.name, fitNameStyle(pet.name, 26)]}>{pet.name}</CardText>
            <CardFacts facts={[species, sex, neutered, breed, birthDate]} />
          </CardBox>
        </CardBox>
        <CardBox style={styles.footer}>
          <CardIcon name="integrated-circuit-chip" size={22} color={PRINT_COLORS.gold} />
          <CardText style={styles.chipLabel}>{chipNo.label}</CardText>
          <CardText style={styles.chipNumber}>{chipNo.value || t('petCards.identity.noChip')}</CardText>
        </CardBox>
      </CardBox>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    minHeight: 360,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 28,
    overflow: 'hidden',
    backgroundColor: PRINT_COLORS.green,
  },
  circle: {
    position: 'absolute',
    width: 220,
    height: 220,
    borderRadius: 110,
    backgroundColor: PRINT_COLORS.decoration,
  },
  topCircle: { top: -110, right: -50 },
  bottomCircle: { bottom: -130, left: -60 },
  card: { borderRadius: 16, overflow: 'hidden', backgroundColor: PRINT_COLORS.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: PRINT_COLORS.mint,
  },
  title: { flex: 1, fontSize: 12, fontWeight: '800', textTransform: 'uppercase', color: PRINT_COLORS.green },
  body: { flexDirection: 'row', gap: 14, padding: 14 },
  photo: { width: 112, height: 144, borderRadius: 10 },
  details: { flex: 1, gap: 6 },
  name: { fontWeight: '800', color: PRINT_COLORS.heading },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: PRINT_COLORS.border,
  },
  chipLabel: { fontSize: 9, fontWeight: '700', textTransform: 'uppercase', color: PRINT_COLORS.muted },
  chipNumber: { flex: 1, fontSize: 14, fontWeight: '700', textAlign: 'right', color: PRINT_COLORS.heading },
});

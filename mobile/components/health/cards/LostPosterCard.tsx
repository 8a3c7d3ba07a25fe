import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRINT_COLORS } from '@/constants/printColors';
import type { CardContent } from '@/hooks/health/useCardContent';
import { joinDetails } from '@/lib/format';
import { fitNameStyle } from '@/lib/health/cardStyles';
import { describePet, formatPetAge } from '@/lib/pets/display';
import { CardPhoto } from './CardParts';
import { CardBox, CardText } from './CardPrimitives';

/** The chip number is left off this public card, because it is used to prove ownership. */
export function LostPosterCard({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const { pet, today, weight, details, medicines } = content;
  const alerts = joinDetails([
    pet.chipNo && t('petCards.lost.microchipped'),
    medicines.length > 0 && t('petCards.lost.needsMedicine'),
  ]);
  return (
    <CardBox style={styles.paper}>
      <CardBox style={styles.header}>
        <CardText style={styles.title}>{t(`petCards.lost.titles.${pet.species}`)}</CardText>
        <CardText style={styles.bandCaption}>{t('petCards.lost.appeal')}</CardText>
      </CardBox>
      <CardPhoto content={content} iconSize={130} style={styles.photo} />
      <CardBox style={styles.body}>
        <CardText style={[styles.name, fitNameStyle(pet.name, 32)]}>{pet.name}</CardText>
        <CardText style={styles.summary}>
          {joinDetails([describePet(pet), formatPetAge(pet, today), weight])}
        </CardText>
        {details.description ? <CardText style={styles.paragraph}>{details.description}</CardText> : null}
        {alerts ? <CardText style={styles.alerts}>{alerts}</CardText> : null}
        {details.lastSeen ? (
          <CardBox style={styles.lastSeen}>
            <CardText style={styles.lastSeenLabel}>{t('petCards.details.lastSeen')}</CardText>
            <CardText style={styles.lastSeenText}>{details.lastSeen}</CardText>
          </CardBox>
        ) : null}
      </CardBox>
      {details.contact ? (
        <CardBox style={styles.footer}>
          <CardText style={styles.bandCaption}>{t('petCards.lost.callToAction')}</CardText>
          <CardText style={styles.contact}>{details.contact}</CardText>
        </CardBox>
      ) : null}
    </CardBox>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PRINT_COLORS.paper },
  header: { paddingTop: 8, paddingBottom: 12, backgroundColor: PRINT_COLORS.red },
  title: {
    fontSize: 50,
    lineHeight: 62,
    fontWeight: '900',
    textAlign: 'center',
    textTransform: 'uppercase',
    color: PRINT_COLORS.paper,
  },
  bandCaption: { fontWeight: '700', textAlign: 'center', color: PRINT_COLORS.paper },
  photo: { height: 250 },
  body: { gap: 4, padding: 14 },
  name: { fontWeight: '900', textAlign: 'center', color: PRINT_COLORS.heading },
  summary: { fontWeight: '700', textAlign: 'center', color: PRINT_COLORS.muted },
  paragraph: { fontSize: 14, lineHeight: 19, textAlign: 'center' },
  alerts: { fontWeight: '800', textAlign: 'center', color: PRINT_COLORS.red },
  lastSeen: { marginTop: 6, padding: 8, borderRadius: 8, backgroundColor: PRINT_COLORS.goldTint },
  lastSeenLabel: {
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '800',
    textAlign: 'center',
    textTransform: 'uppercase',
    color: PRINT_COLORS.goldText,
  },
  lastSeenText: { fontSize: 15, lineHeight: 20, fontWeight: '700', textAlign: 'center' },
  footer: { padding: 14, backgroundColor: PRINT_COLORS.heading },
  contact: {
    fontSize: 24,
    lineHeight: 31,
    fontWeight: '900',
    textAlign: 'center',
    color: PRINT_COLORS.paper,
  },
});

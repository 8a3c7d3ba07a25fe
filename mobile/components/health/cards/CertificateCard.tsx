import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRINT_COLORS } from '@/constants/printColors';
import type { CardContent } from '@/hooks/health/useCardContent';
import { formatCalendarDate } from '@/lib/format';
import { fitNameStyle } from '@/lib/health/cardStyles';
import { getIdentityFacts } from '@/lib/health/petFacts';
import { CardFacts, CardLogo, CardPhoto } from './CardParts';
import { CardBox, CardIcon, CardText, SERIF_FONT } from './CardPrimitives';

export function CertificateCard({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const { pet } = content;
  const { species, breed, sex, birthDate, chipNo } = getIdentityFacts(pet);
  const statement = pet.neuterDate
    ? t('petCards.certificate.datedStatement', { date: formatCalendarDate(pet.neuterDate) })
    : t('petCards.certificate.statement');
  return (
    <CardBox style={styles.paper}>
      <CardBox style={styles.outerBorder}>
        <CardBox style={styles.innerBorder}>
          <CardText style={styles.title}>{t('petCards.certificate.title')}</CardText>
          <CardBox style={styles.photoRing}>
            <CardPhoto content={content} iconSize={60} style={styles.photo} />
          </CardBox>
          <CardBox style={styles.textBlock}>
            <CardText style={styles.sentence}>{t('petCards.certificate.introduction')}</CardText>
            <CardText style={[styles.name, fitNameStyle(pet.name, 34)]}>{pet.name}</CardText>
            <CardText style={styles.sentence}>{statement}</CardText>
          </CardBox>
          <CardBox style={styles.divider}>
            <CardBox style={styles.dividerLine} />
            <CardIcon name="paw" size={16} color={PRINT_COLORS.gold} />
            <CardBox style={styles.dividerLine} />
          </CardBox>
          <CardFacts facts={[pet.breed ? breed : species, sex, birthDate, chipNo]} isCentered />
          <CardBox style={styles.notice}>
            <CardText style={styles.noticeTitle}>{t('petCards.certificate.ownerRecord')}</CardText>
            <CardText style={styles.noticeText}>{t('petCards.certificate.disclaimer')}</CardText>
          </CardBox>
          <CardLogo />
        </CardBox>
      </CardBox>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 10, backgroundColor: PRINT_COLORS.cream },
  outerBorder: { padding: 3, borderWidth: 3, borderColor: PRINT_COLORS.green },
  innerBorder: {
    minHeight: 448,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: 20,
    paddingBottom: 12,
    borderWidth: 1,
    borderColor: PRINT_COLORS.gold,
  },
  title: {
    fontFamily: SERIF_FONT,
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    textAlign: 'center',
    color: PRINT_COLORS.green,
  },
  photoRing: { padding: 4, borderRadius: 62, borderWidth: 2, borderColor: PRINT_COLORS.gold },
  photo: { width: 112, height: 112, borderRadius: 56 },
  textBlock: { alignSelf: 'stretch', gap: 2 },
  sentence: { fontFamily: SERIF_FONT, fontSize: 14, textAlign: 'center', color: PRINT_COLORS.muted },
  name: { fontFamily: SERIF_FONT, fontWeight: '700', textAlign: 'center', color: PRINT_COLORS.heading },
  divider: { width: 180, flexDirection: 'row', alignItems: 'center', gap: 8 },
  dividerLine: { flex: 1, height: 1, backgroundColor: PRINT_COLORS.gold },
  notice: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: PRINT_COLORS.goldTint,
  },
  noticeTitle: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    textTransform: 'uppercase',
    color: PRINT_COLORS.goldText,
  },
  noticeText: { fontSize: 10, lineHeight: 14, color: PRINT_COLORS.goldText },
});

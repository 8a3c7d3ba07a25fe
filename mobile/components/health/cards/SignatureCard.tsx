import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRINT_COLORS } from '@/constants/printColors';
import type { CardContent } from '@/hooks/health/useCardContent';
import { formatCalendarDate } from '@/lib/format';
import { CardLogo, CardPhoto } from './CardParts';
import { CardBox, CardText, SERIF_FONT } from './CardPrimitives';

export function SignatureCard({ content, line }: { content: CardContent; line: string }): ReactNode {
  const { t } = useTranslation();
  const { pet, today } = content;
  const dayOfMonth = today.slice(-2);
  return (
    <CardBox style={styles.paper}>
      <CardPhoto content={content} iconSize={150} style={styles.photo} />
      <CardBox style={styles.body}>
        <CardBox style={styles.date}>
          <CardText style={styles.weekday}>{formatCalendarDate(today, 'weekday')}</CardText>
          <CardText style={styles.day}>{dayOfMonth}</CardText>
          <CardText style={styles.month}>{formatCalendarDate(today, 'monthAndYear')}</CardText>
        </CardBox>
        <CardBox style={styles.quote}>
          <CardText style={styles.line}>{line.trim() || t('petCards.signature.defaultLine')}</CardText>
          <CardText style={styles.byline}>{t('petCards.signature.byline', { name: pet.name })}</CardText>
        </CardBox>
      </CardBox>
      <CardBox style={styles.footer}>
        <CardLogo />
      </CardBox>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  paper: { minHeight: 450, padding: 16, paddingBottom: 12, backgroundColor: PRINT_COLORS.cream },
  photo: { height: 296, borderRadius: 12 },
  body: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingTop: 16 },
  date: { minWidth: 76, alignItems: 'center' },
  weekday: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '800',
    textTransform: 'uppercase',
    color: PRINT_COLORS.goldText,
  },
  day: { fontSize: 48, lineHeight: 56, fontWeight: '800', color: PRINT_COLORS.green },
  month: { fontSize: 10, lineHeight: 14, fontWeight: '700', color: PRINT_COLORS.muted },
  quote: {
    flex: 1,
    minHeight: 80,
    justifyContent: 'center',
    gap: 6,
    paddingLeft: 14,
    borderLeftWidth: 1,
    borderLeftColor: PRINT_COLORS.gold,
  },
  line: { fontFamily: SERIF_FONT, fontSize: 19, lineHeight: 25, color: PRINT_COLORS.heading },
  byline: { fontSize: 12, fontWeight: '700', color: PRINT_COLORS.muted },
  footer: { alignItems: 'flex-end', paddingTop: 4 },
});

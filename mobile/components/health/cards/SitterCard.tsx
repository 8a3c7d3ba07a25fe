import { getReminderSchedule } from '@pawmanac/core/care/tasks';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRINT_COLORS, PRINT_TONES } from '@/constants/printColors';
import type { Tone } from '@/constants/themes';
import type { CardContent } from '@/hooks/health/useCardContent';
import { describeSchedule } from '@/lib/care/display';
import { formatCalendarDate, formatQuantity, joinDetails } from '@/lib/format';
import { fitNameStyle } from '@/lib/health/cardStyles';
import { formatStartDate } from '@/lib/health/display';
import type { SubjectIconName } from '@/lib/icons';
import { describePet, formatPetAge } from '@/lib/pets/display';
import { CardLogo, CardPhoto } from './CardParts';
import { CardBox, CardIcon, CardText } from './CardPrimitives';

interface SitterEntry {
  heading?: string;
  text: string;
}

interface SitterSectionProps {
  icon: SubjectIconName;
  tone: Tone;
  title: string;
  entries: readonly SitterEntry[];
}

/** Hidden if no entry has text. */
function SitterSection({ icon, tone, title, entries }: SitterSectionProps): ReactNode {
  const { foreground, background } = PRINT_TONES[tone];
  if (!entries.some(({ text }) => text)) return null;
  return (
    <CardBox style={styles.section}>
      <CardBox style={[styles.badge, { backgroundColor: background }]}>
        <CardIcon name={icon} size={17} color={foreground} />
      </CardBox>
      <CardBox style={styles.column}>
        <CardText style={[styles.sectionTitle, { color: foreground }]}>{title}</CardText>
        {entries.map(({ heading, text }, index) => (
          <CardBox key={index}>
            {heading ? <CardText style={styles.entryHeading}>{heading}</CardText> : null}
            <CardText>{text}</CardText>
          </CardBox>
        ))}
      </CardBox>
    </CardBox>
  );
}

function toMedicineEntry(medicine: Entity<'medicine'>): SitterEntry {
  const { name, dose, instructions, startDate } = medicine;
  const lines = [describeSchedule(medicine), formatStartDate(startDate), instructions];
  return { heading: joinDetails([name, dose]), text: lines.filter(Boolean).join('\n') };
}

function toReminderEntry(reminder: Entity<'reminder'>): SitterEntry {
  return { heading: reminder.title, text: describeSchedule(getReminderSchedule(reminder)) };
}

export function SitterCard({ content }: { content: CardContent }): ReactNode {
  const { t } = useTranslation();
  const { pet, today, weight, details, medicines, routineReminders } = content;
  const dailyFeed = pet.dailyFeedG
    ? t('petCards.sitter.dailyFeed', { amount: formatQuantity({ value: pet.dailyFeedG, unit: 'g' }) })
    : '';
  const sections: SitterSectionProps[] = [
    { icon: 'alert', tone: 'danger', title: t('pets.fields.allergies'), entries: [{ text: pet.allergies }] },
    { icon: 'bowl-mix', tone: 'food', title: t('petCards.sitter.feeding'), entries: [{ text: dailyFeed }] },
    {
      icon: 'pill',
      tone: 'medicine',
      title: t('petCards.sitter.medicines'),
      entries: medicines.map(toMedicineEntry),
    },
    {
      icon: 'clock-outline',
      tone: 'care',
      title: t('petCards.sitter.routine'),
      entries: routineReminders.map(toReminderEntry),
    },
    {
      icon: 'note-text',
      tone: 'brand',
      title: t('petCards.sitter.notes'),
      entries: [{ text: details.sitterNotes }],
    },
    {
      icon: 'phone',
      tone: 'measure',
      title: t('petCards.sitter.owner'),
      entries: [{ text: details.contact }],
    },
    {
      icon: 'stethoscope',
      tone: 'care',
      title: t('pets.fields.vetContact'),
      entries: [{ text: pet.vetContact }],
    },
  ];
  return (
    <CardBox style={styles.paper}>
      <CardBox style={styles.header}>
        <CardPhoto content={content} iconSize={44} style={styles.photo} />
        <CardBox style={styles.column}>
          <CardText style={[styles.sectionTitle, styles.headerText]}>{t('petCards.sitter.title')}</CardText>
          <CardText style={[styles.name, fitNameStyle(pet.name, 28)]}>{pet.name}</CardText>
          <CardText style={styles.headerText}>{describePet(pet)}</CardText>
          <CardText style={styles.headerText}>{joinDetails([formatPetAge(pet, today), weight])}</CardText>
        </CardBox>
      </CardBox>
      <CardBox style={styles.body}>
        {sections.map((section) => (
          <SitterSection key={section.title} {...section} />
        ))}
      </CardBox>
      <CardBox style={styles.footer}>
        <CardText style={styles.date}>
          {t('petCards.sitter.updated', { date: formatCalendarDate(today) })}
        </CardText>
        <CardLogo />
      </CardBox>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PRINT_COLORS.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 18,
    backgroundColor: PRINT_COLORS.green,
  },
  photo: { width: 84, height: 84, borderRadius: 42 },
  column: { flex: 1, gap: 3 },
  headerText: { color: PRINT_COLORS.paper },
  name: { fontWeight: '800', color: PRINT_COLORS.paper },
  body: { paddingHorizontal: 18 },
  section: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: PRINT_COLORS.border,
  },
  badge: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  sectionTitle: { fontSize: 10, lineHeight: 13, fontWeight: '800', textTransform: 'uppercase' },
  entryHeading: { fontWeight: '700' },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 18,
    paddingVertical: 12,
  },
  date: { fontSize: 10, lineHeight: 14, color: PRINT_COLORS.muted },
});

import type { DecimalMark } from '@pawmanac/core/numbers/parseNumber';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '@/lib/format';
import { Card } from '../ui/Card';
import { Chip, ChipGroup, type SelectorProps } from '../ui/Chip';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import type { PlanSectionProps } from './sectionProps';

function QuestionCard<Value>({
  label,
  options,
  value,
  onChange,
}: SelectorProps<Value | undefined>): ReactNode {
  const isAnswered = value !== undefined;
  return (
    <Card>
      <Row>
        <IconBadge
          icon={isAnswered ? 'check-bold' : 'help'}
          tone={isAnswered ? 'brand' : 'warning'}
          size={32}
          isRound
        />
        <Column isFlexible>
          <Typography role="heading" variant="strong">
            {label}
          </Typography>
        </Column>
      </Row>
      <ChipGroup role="radiogroup" label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

/** Asks for the date order and the decimal mark where the file does not determine them. */
export function QuestionCards({
  plan: { ambiguousDate, ambiguousNumber },
  options,
  onChange,
}: PlanSectionProps): ReactNode {
  const { t } = useTranslation();
  const [writtenMark, otherMark]: DecimalMark[] = ambiguousNumber?.includes(',') ? [',', '.'] : ['.', ','];
  return (
    <>
      {ambiguousDate && (
        <QuestionCard
          label={t('spreadsheets.questions.dateOrder', { cell: ambiguousDate.cell })}
          options={ambiguousDate.choices.map(({ order, date }) => ({
            value: order,
            label: t(`spreadsheets.questions.${order}`, { date: formatCalendarDate(date) }),
          }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {ambiguousNumber !== undefined && (
        <QuestionCard
          label={t('spreadsheets.questions.decimalMark', { cell: ambiguousNumber, mark: writtenMark })}
          options={[
            { value: writtenMark, label: t('spreadsheets.questions.decimals') },
            { value: otherMark, label: t('spreadsheets.questions.thousands') },
          ]}
          value={options.decimalMark}
          onChange={(decimalMark) => onChange({ decimalMark })}
        />
      )}
    </>
  );
}

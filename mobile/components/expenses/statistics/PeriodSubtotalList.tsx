import { sumHundredths } from '@pawmanac/core/expenses/ledger';
import type { Period } from '@pawmanac/core/expenses/periods';
import type { Subtotal } from '@pawmanac/core/expenses/totals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPeriod } from '@/lib/expenses/display';
import { formatMoney } from '@/lib/money';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/IconBadge';
import { SubtotalRow } from './SubtotalRow';

interface PeriodSubtotalListProps {
  subtotals: readonly Subtotal[];
  currency: string;
  onSelect: (period: Period) => void;
}

/** The bar chart's values as collapsible rows, which a keyboard or a screen reader can select. */
export function PeriodSubtotalList({ subtotals, currency, onSelect }: PeriodSubtotalListProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const totalHundredths = sumHundredths(subtotals);
  const visibleSubtotals = isExpanded ? subtotals.filter(({ hundredths }) => hundredths > 0) : [];
  return (
    <View>
      <Button
        variant="plain"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'expenses.statistics.bars.hideList' : 'expenses.statistics.bars.showList')}
        onPress={() => setIsExpanded(!isExpanded)}
        isCompact
      />
      {visibleSubtotals.map(({ key: period, hundredths }) => (
        <SubtotalRow
          key={period}
          marker={<IconBadge icon="calendar" size={32} isRound />}
          name={formatPeriod(period)}
          fraction={hundredths / totalHundredths}
          amount={formatMoney(hundredths, currency)}
          onPress={() => onSelect(period)}
        />
      ))}
    </View>
  );
}

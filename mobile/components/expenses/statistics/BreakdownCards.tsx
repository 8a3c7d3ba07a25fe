import type { Subtotal } from '@pawmanac/core/expenses/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePetNameLookup } from '@/hooks/expenses/useLedger';
import { useAuthorName } from '@/hooks/useMembers';
import { formatMoney } from '@/lib/money';
import { IconBadge } from '../../ui/IconBadge';
import { PetBadge } from '../PetBadge';
import { StatisticsCard, type PeriodFigures } from './StatisticsCard';
import { SubtotalRow } from './SubtotalRow';

interface BreakdownProps extends PeriodFigures {
  onSelect: (name: string, id: string) => void;
}

export function PetBreakdownCard({ statistics, currency, onSelect }: BreakdownProps): ReactNode {
  const { t } = useTranslation();
  const getPetName = usePetNameLookup();
  return (
    <StatisticsCard title={t('expenses.statistics.byPet')}>
      <View>
        {statistics.byPet.map(({ key: petId, hundredths }) => (
          <SubtotalRow
            key={petId}
            marker={<PetBadge petId={petId} />}
            name={getPetName(petId)}
            fraction={hundredths / statistics.hundredths}
            amount={formatMoney(hundredths, currency)}
            onPress={() => onSelect(getPetName(petId), petId)}
          />
        ))}
      </View>
    </StatisticsCard>
  );
}

function AuthorRow({
  subtotal: { key: authorId, hundredths },
  statistics,
  currency,
  onSelect,
}: BreakdownProps & { subtotal: Subtotal }): ReactNode {
  const name = useAuthorName(authorId);
  return (
    <SubtotalRow
      marker={<IconBadge icon="account" tone="measure" size={32} isRound />}
      name={name}
      fraction={hundredths / statistics.hundredths}
      amount={formatMoney(hundredths, currency)}
      onPress={() => onSelect(name, authorId)}
    />
  );
}

export function AuthorBreakdownCard(props: BreakdownProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatisticsCard title={t('expenses.statistics.byAuthor')}>
      <View>
        {props.statistics.byAuthor.map((subtotal) => (
          <AuthorRow key={subtotal.key} subtotal={subtotal} {...props} />
        ))}
      </View>
    </StatisticsCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnedPets } from '@/hooks/ownership/useOwnedPets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useSession';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { TopicCard } from './TopicCard';

/** The user's own pets that have co-carers, who would lose them with the account. */
export function SharedPetsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = useStoreSelector((state) => state.account.members);
  const carers = members.filter(({ role, leftAt }) => role === 'carer' && !leftAt);
  const sharedPets = useOwnedPets().filter(({ id }) => carers.some(({ petId }) => petId === id));
  if (sharedPets.length === 0) return null;
  return (
    <TopicCard
      icon="account-switch"
      tone="care"
      title={t('deleteAccount.handoverTitle')}
      text={t('deleteAccount.handoverText')}
    >
      {sharedPets.map(({ id, name }) => (
        <Row key={id}>
          <Column isFlexible>
            <Typography variant="strong">{name}</Typography>
          </Column>
          <Button
            variant="secondary"
            label={t('deleteAccount.handOver')}
            accessibilityLabel={t('deleteAccount.handOverNamed', { name })}
            onPress={() => navigation.navigate('Members', { petId: id })}
            isCompact
          />
        </Row>
      ))}
    </TopicCard>
  );
}

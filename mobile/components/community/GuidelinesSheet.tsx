import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROW_GAP } from '@/constants/tokens';
import { useRequestFeedback } from '@/hooks/community/useRequestFeedback';
import { communityApi } from '@/redux/community/api';
import { Sheet } from '../sheets/Sheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

const GUIDELINES = [
  { name: 'respect', icon: 'hand-heart', tone: 'vaccine' },
  { name: 'welfare', icon: 'paw', tone: 'brand' },
  { name: 'advice', icon: 'stethoscope', tone: 'medicine' },
  { name: 'privacy', icon: 'shield-lock', tone: 'measure' },
] as const;

export function GuidelinesSheet({ requiresAcceptance }: { requiresAcceptance?: boolean }): ReactNode {
  const { t } = useTranslation();
  const showOutcome = useRequestFeedback();
  const [acceptGuidelines, { isLoading }] = communityApi.useAcceptGuidelinesMutation();
  const acceptButton = (
    <Button
      label={t('community.guidelines.accept')}
      isBusy={isLoading}
      onPress={() => void showOutcome(acceptGuidelines(undefined))}
    />
  );
  return (
    <Sheet
      icon="account-group"
      title={t('community.guidelines.title')}
      footer={requiresAcceptance && acceptButton}
    >
      {GUIDELINES.map(({ name, icon, tone }) => (
        <Row key={name} gap={ROW_GAP} align="flex-start">
          <IconBadge icon={icon} tone={tone} />
          <Column gap={0} isFlexible>
            <Typography variant="strong">{t(`community.guidelines.${name}.title`)}</Typography>
            <Typography color="muted">{t(`community.guidelines.${name}.text`)}</Typography>
          </Column>
        </Row>
      ))}
      <Banner message={t('community.guidelines.enforcement')} />
    </Sheet>
  );
}

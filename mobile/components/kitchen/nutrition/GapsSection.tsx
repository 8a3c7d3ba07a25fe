import type { Entity } from '@pawmanac/core/entities/entity';
import type { Assessment } from '@pawmanac/core/kitchen/assessment';
import { listGaps, type GapKind } from '@pawmanac/core/kitchen/gaps';
import { getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/themes';
import { ROW_GAP } from '@/constants/tokens';
import { useOverlays } from '@/hooks/useOverlays';
import type { SubjectIconName } from '@/lib/icons';
import { joinNames } from '@/lib/kitchen/display';
import { formatNutrientValue } from '@/lib/kitchen/nutrientDisplay';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Typography } from '../../ui/Typography';
import { CatalogPendingNotice } from '../Notices';

interface GapBadge {
  icon: SubjectIconName;
  tone: Tone;
}

const GAP_BADGES: Record<GapKind, GapBadge> = {
  high: { icon: 'arrow-up-bold', tone: 'danger' },
  low: { icon: 'arrow-down-bold', tone: 'food' },
  possiblyHigh: { icon: 'arrow-up-bold-outline', tone: 'danger' },
  possiblyLow: { icon: 'arrow-down-bold-outline', tone: 'food' },
  unassessed: { icon: 'help', tone: 'neutral' },
};

const GapRow = memo(function GapRow({
  title,
  detail,
  ...badge
}: GapBadge & { title: string; detail: string }): ReactNode {
  return (
    <Row role="group" aria-label={title} gap={ROW_GAP} align="flex-start">
      <IconBadge {...badge} size={32} isRound />
      <Column gap={0} isFlexible>
        <Typography variant="strong">{title}</Typography>
        <Typography variant="caption" color="muted">
          {detail}
        </Typography>
      </Column>
    </Row>
  );
});

function GapsCard({ assessment }: { assessment: Assessment }): ReactNode {
  const { t } = useTranslation();
  const { ratio, isRatioInverted, hasUnmeasuredBone } = assessment;
  const gaps = listGaps(assessment);
  const hasGap = isRatioInverted || ratio.status === 'high' || gaps.some(({ kind }) => kind !== 'unassessed');
  return (
    <Card>
      {!hasGap && <Typography>{t('kitchen.nutrition.noGaps')}</Typography>}
      {isRatioInverted && (
        <GapRow
          icon="swap-vertical-bold"
          tone="danger"
          title={t('kitchen.nutrition.ratioInverted')}
          detail={t('kitchen.nutrition.ratioInvertedDetail', { ratio: formatNutrientValue(ratio) })}
        />
      )}
      {ratio.status === 'high' && (
        <GapRow
          {...GAP_BADGES.high}
          title={t('kitchen.nutrition.ratioHigh')}
          detail={formatNutrientValue(ratio)}
        />
      )}
      {gaps.map(({ kind, nutrients }) => (
        <GapRow
          key={kind}
          {...GAP_BADGES[kind]}
          title={t(`kitchen.nutrition.gaps.${kind}`)}
          detail={joinNames(nutrients.map((nutrient) => t(`kitchen.nutrition.nutrients.${nutrient}`)))}
        />
      ))}
      {hasUnmeasuredBone && <Banner tone="warning" message={t('kitchen.nutrition.unmeasuredBone')} />}
      <Banner message={t('kitchen.nutrition.vetAdvice')} />
    </Card>
  );
}

export function GapsSection({
  recipe,
  assessment,
}: {
  recipe: Entity<'recipe'>;
  assessment: Assessment | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();

  function renderContent(): ReactNode {
    if (!getRecipeSpecies(recipe)) {
      const action = { label: t('actions.edit'), onPress: () => openSheet('recipe', { recipe }) };
      return <Banner message={t('kitchen.nutrition.noSpecies')} action={action} />;
    }
    if (!assessment) return <CatalogPendingNotice />;
    if (!assessment.hasEnergy) return <Banner message={t('kitchen.nutrition.noEnergy')} />;
    return <GapsCard assessment={assessment} />;
  }

  return <Section title={t('kitchen.nutrition.mainGaps')}>{renderContent()}</Section>;
}

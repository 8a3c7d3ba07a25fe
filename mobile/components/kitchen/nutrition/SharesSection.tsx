import type { Entity } from '@pawmanac/core/entities/entity';
import type { ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import {
  calculateRawShares,
  calculateRiceShares,
  DEFAULT_RAW_TARGETS,
  RAW_PARTS,
  RICE_PARTS,
} from '@pawmanac/core/kitchen/shares';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useOverlays } from '@/hooks/useOverlays';
import { formatNumber } from '@/lib/format';
import { formatGrams, formatKnownAmount } from '@/lib/kitchen/display';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';
import { FigureRow } from '../FigureRow';
import { LevelBar } from './LevelBar';

interface SharesSectionProps {
  recipe: Entity<'recipe'>;
  lines: readonly ResolvedLine[];
}

interface ShareRowProps {
  label: string;
  percent: number;
  isLowerBound?: boolean;
  targetPercent?: number;
}

function formatPercent(percent: number): string {
  return `${formatNumber(percent, 1)}%`;
}

function ShareRow({ label, percent, isLowerBound = false, targetPercent }: ShareRowProps): ReactNode {
  const { t } = useTranslation();
  const hasTarget = targetPercent !== undefined;
  return (
    <Column role="group" aria-label={label} gap={SPACING.xs}>
      <FigureRow label={label} value={formatKnownAmount(formatPercent(percent), percent, isLowerBound)}>
        {hasTarget && (
          <Tag tone="neutral" label={t('kitchen.shares.target', { percent: formatPercent(targetPercent) })} />
        )}
      </FigureRow>
      <LevelBar tone="care" fraction={percent / 100} marks={hasTarget ? [targetPercent / 100] : []} />
    </Column>
  );
}

function RawShares({ recipe, lines }: SharesSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { percents, unsplitLines, excludedGrams } = calculateRawShares(lines);
  const targets = recipe.rawTargets ?? DEFAULT_RAW_TARGETS;
  return (
    <Section
      title={t('kitchen.shares.title')}
      actions={
        <Button
          isCompact
          variant="secondary"
          label={t('kitchen.shares.editTargets')}
          onPress={() => openSheet('rawTargets', { recipe })}
        />
      }
    >
      <Card>
        {RAW_PARTS.map((part) => (
          <ShareRow
            key={part}
            label={t(`kitchen.shares.parts.${part}`)}
            percent={percents[part]}
            isLowerBound={unsplitLines.length > 0 && (part === 'meat' || part === 'bone')}
            targetPercent={targets[part]}
          />
        ))}
        {unsplitLines.map(({ ingredient }, index) => (
          <Banner
            key={index}
            tone="warning"
            message={t('kitchen.shares.unsplit', { name: ingredient.name })}
            action={{ label: t('actions.edit'), onPress: () => openSheet('ingredient', { ingredient }) }}
          />
        ))}
        {excludedGrams > 0 && (
          <Typography variant="caption" color="muted">
            {t('kitchen.shares.excluded', { grams: formatGrams(excludedGrams) })}
          </Typography>
        )}
      </Card>
    </Section>
  );
}

function RiceShares({ lines }: Pick<SharesSectionProps, 'lines'>): ReactNode {
  const { t } = useTranslation();
  const percents = calculateRiceShares(lines);
  return (
    <Section title={t('kitchen.shares.title')}>
      <Card>
        {RICE_PARTS.map((part) => (
          <ShareRow key={part} label={t(`kitchen.shares.parts.${part}`)} percent={percents[part]} />
        ))}
      </Card>
    </Section>
  );
}

export function SharesSection({ recipe, lines }: SharesSectionProps): ReactNode {
  if (recipe.kind === 'cooked') return null;
  return recipe.kind === 'rawBones' ? (
    <RawShares recipe={recipe} lines={lines} />
  ) : (
    <RiceShares lines={lines} />
  );
}

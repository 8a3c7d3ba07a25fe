import type { Entity } from '@pawmanac/core/entities/entity';
import type { Assessment, NutrientResult, NutrientStatus } from '@pawmanac/core/kitchen/assessment';
import { getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/themes';
import { SPACING } from '@/constants/tokens';
import { describeAudience } from '@/lib/kitchen/display';
import {
  formatNutrientValue,
  formatTarget,
  getBarFraction,
  listBarMarks,
} from '@/lib/kitchen/nutrientDisplay';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';
import { LevelBar } from './LevelBar';

const STATUS_TONES: Record<NutrientStatus, Tone> = {
  low: 'food',
  within: 'brand',
  high: 'danger',
  unknown: 'neutral',
};

function NutrientRow({ result }: { result: NutrientResult }): ReactNode {
  const { t } = useTranslation();
  const { target, status } = result;
  const name = t(`kitchen.nutrition.nutrients.${target.nutrient}`);
  const hasTarget = target.min !== null || target.max !== null;
  return (
    <Column role="group" aria-label={name} gap={SPACING.xs}>
      <Row>
        <Column isFlexible>
          <Typography variant="strong">{name}</Typography>
        </Column>
        {hasTarget && <Tag tone={STATUS_TONES[status]} label={t(`kitchen.nutrition.statuses.${status}`)} />}
      </Row>
      {hasTarget && (
        <LevelBar
          fraction={getBarFraction(result)}
          marks={listBarMarks(target)}
          tone={STATUS_TONES[status]}
        />
      )}
      <Row gap={SPACING.xs} isWrapping style={styles.figures}>
        <Typography variant="caption">{formatNutrientValue(result)}</Typography>
        <Typography variant="caption" color="muted">
          {formatTarget(target)}
        </Typography>
      </Row>
    </Column>
  );
}

export function NutrientsSection({
  recipe,
  assessment,
}: {
  recipe: Entity<'recipe'>;
  assessment: Assessment;
}): ReactNode {
  const { t } = useTranslation();
  const isForPuppy = getRecipeSpecies(recipe) === 'dog' && recipe.lifeStage === 'growth';
  return (
    <>
      <Card>
        <NutrientRow result={assessment.ratio} />
      </Card>
      <Section title={t('kitchen.nutrition.perEnergy')}>
        {isForPuppy && <Banner message={t('kitchen.nutrition.largePuppyNote')} />}
        <Card style={styles.nutrients}>
          {assessment.nutrients.map((result) => (
            <NutrientRow key={result.target.nutrient} result={result} />
          ))}
        </Card>
        <Typography variant="caption" color="muted">
          {t('kitchen.nutrition.source', { audience: describeAudience(recipe) })}
        </Typography>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
  nutrients: { gap: SPACING.md },
});

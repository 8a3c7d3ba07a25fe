import type { Taboo } from '@pawmanac/core/kitchen/tabooMatcher';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { joinDetails } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';
import { chooseCatalogText, joinNames } from '@/lib/kitchen/display';
import { describeCondition, SEVERITY_TONES } from '@/lib/kitchen/tabooDisplay';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';

export function TabooCard({ taboo }: { taboo: Taboo }): ReactNode {
  const { t } = useTranslation();
  const tone = SEVERITY_TONES[taboo.severity];
  const chineseAliases = taboo.aliasesZh.filter((alias) => alias !== taboo.foodZh);
  const aliases = joinNames(getLanguage() === 'zh' ? chineseAliases : taboo.aliases);
  const speciesNames = joinNames(taboo.species.map((species) => t(`pets.species.${species}`)));
  return (
    <Card>
      <Row gap={ROW_GAP}>
        <IconBadge icon={taboo.severity === 'toxic' ? 'alert-octagon' : 'alert'} tone={tone} />
        <Column gap={0} isFlexible>
          <Typography variant="strong">{chooseCatalogText(taboo.food, taboo.foodZh)}</Typography>
          <Typography variant="caption" color="muted">
            {joinDetails([speciesNames, describeCondition(taboo)])}
          </Typography>
        </Column>
        <Tag tone={tone} label={t(`kitchen.taboos.severities.${taboo.severity}`)} />
      </Row>
      <Column gap={SPACING.xs}>
        <Typography>{chooseCatalogText(taboo.reason, taboo.reasonZh)}</Typography>
        {aliases ? (
          <Typography variant="caption" color="muted">
            {t('kitchen.taboos.aliases', { aliases })}
          </Typography>
        ) : null}
      </Column>
    </Card>
  );
}

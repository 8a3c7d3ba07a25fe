import { LIMITS, MEGABYTE } from '@pawmanac/core/limits';
import { LIST_TYPES } from '@pawmanac/core/spreadsheets/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/lib/format';
import { LIST_APPEARANCES } from '@/lib/spreadsheets/lists';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { ListRow } from '../ui/ListRow';
import { PageScroll } from '../ui/Page';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';

interface ChooseFileStepProps {
  error: string | undefined;
  isReading: boolean;
  onChooseFile: () => void;
}

export function ChooseFileStep({ error, isReading, onChooseFile }: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <HeroCard>
        <Typography role="heading" variant="title" color="onHero">
          {t('spreadsheets.import.introTitle')}
        </Typography>
        <Typography color="onHero">{t('spreadsheets.import.introMessage')}</Typography>
      </HeroCard>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        icon="document-text-outline"
        label={t('spreadsheets.import.chooseFile')}
        onPress={onChooseFile}
        isBusy={isReading}
      />
      <Section title={t('spreadsheets.import.expectedColumnsTitle')}>
        {LIST_TYPES.map((listType) => (
          <ListRow
            key={listType}
            {...LIST_APPEARANCES[listType]}
            title={t(`spreadsheets.lists.${listType}`)}
            caption={t(`spreadsheets.import.expectedColumns.${listType}`)}
          />
        ))}
        <Typography variant="caption" color="muted">
          {t('spreadsheets.import.limits', {
            megabytes: LIMITS.importBytes / MEGABYTE,
            rowCount: formatNumber(LIMITS.importRows),
          })}
        </Typography>
      </Section>
    </PageScroll>
  );
}

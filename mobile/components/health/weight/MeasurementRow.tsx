import type { Entity } from '@pawmanac/core/entities/entity';
import { MEASURES, type Measure } from '@pawmanac/core/health/measurements';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthorName, useCanChange, useHasOtherAuthors } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { joinDetails } from '@/lib/format';
import { formatMeasure, formatMeasuredAt } from '@/lib/health/display';
import { ListRow } from '../../ui/ListRow';

interface MeasurementRowProps {
  measurement: Entity<'measurement'>;
  /** Shown in bold; the other measures go in the caption. */
  measure: Measure;
  units: UnitPreferences;
}

export function MeasurementRow({ measurement, measure, units }: MeasurementRowProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const canChange = useCanChange(measurement);
  const authorName = useAuthorName(measurement.authorId);
  const hasOtherAuthors = useHasOtherAuthors(measurement.space);
  const otherMeasures = MEASURES.filter((other) => other !== measure && measurement[other] !== null).map(
    (other) => `${t(`measurements.measures.${other}`)} ${formatMeasure(other, measurement[other], units)}`,
  );
  return (
    <ListRow
      title={formatMeasuredAt(measurement)}
      caption={joinDetails([...otherMeasures, hasOtherAuthors && authorName])}
      value={formatMeasure(measure, measurement[measure], units)}
      onPress={canChange ? () => openSheet('measurement', { measurement }) : undefined}
    />
  );
}

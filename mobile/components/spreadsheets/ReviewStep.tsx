import { findMissingField } from '@pawmanac/core/spreadsheets/columns';
import type { ImportOptions } from '@pawmanac/core/spreadsheets/model';
import { hasUnansweredQuestion, type ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useImportPlan } from '@/hooks/spreadsheets/useImportPlan';
import type { SpreadsheetFile } from '@/hooks/spreadsheets/useSpreadsheetFile';
import { createStyles } from '@/hooks/useTheme';
import { describePlan } from '@/lib/spreadsheets/display';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { LoadingRows } from '../ui/LoadingRows';
import { PageScroll } from '../ui/Page';
import { Typography } from '../ui/Typography';
import { ColumnsSection } from './ColumnsSection';
import { ListNote } from './ListNote';
import { ListTypeCard } from './ListTypeCard';
import {
  CategoryNamesSection,
  IngredientNamesSection,
  ItemCategoryNamesSection,
  PetNamesSection,
  RecordTypeNamesSection,
} from './NameSections';
import { ReadableRowsSection, SkippedRowsSection } from './PreviewSections';
import { QuestionCards } from './QuestionCards';
import { UnitsSection } from './UnitsSection';

interface ReviewStepProps {
  file: SpreadsheetFile;
  onChooseFile: () => void;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
  onImport: (plan: ImportPlan) => void;
}

export function ReviewStep({ file, onChooseFile, onChangeOptions, onImport }: ReviewStepProps): ReactNode {
  const { table, options } = file;
  const { t } = useTranslation();
  const styles = useStyles();
  const { plan, isPlanning } = useImportPlan(file);
  const sectionProps = { options, onChange: onChangeOptions };
  const isBlocked =
    !plan ||
    hasUnansweredQuestion(plan, options) ||
    Boolean(findMissingField(options.columns, options.listType));
  const importCount = isBlocked ? 0 : plan.newRows.length;

  return (
    <>
      <PageScroll>
        <ListRow
          icon="file-delimited"
          title={file.name}
          caption={t('spreadsheets.rowCount', { count: table.rows.length })}
        >
          <Button
            variant="secondary"
            label={t('spreadsheets.review.changeFile')}
            onPress={onChooseFile}
            isCompact
          />
        </ListRow>
        <ListTypeCard file={file} onChange={onChangeOptions} />
        {plan ? (
          <>
            <QuestionCards plan={plan} {...sectionProps} />
            <ListNote plan={plan} listType={options.listType} />
            <PetNamesSection plan={plan} {...sectionProps} />
            <ReadableRowsSection title={t('spreadsheets.preview.newRows')} rows={plan.newRows} plan={plan} />
            <SkippedRowsSection rows={plan.skippedRows} />
            <ReadableRowsSection
              title={t('spreadsheets.preview.duplicateRows')}
              rows={plan.duplicateRows}
              plan={plan}
            />
            <CategoryNamesSection plan={plan} {...sectionProps} />
            <RecordTypeNamesSection plan={plan} {...sectionProps} />
            <ItemCategoryNamesSection plan={plan} {...sectionProps} />
            <IngredientNamesSection plan={plan} {...sectionProps} />
            <ColumnsSection header={table.header} {...sectionProps} />
            <UnitsSection plan={plan} {...sectionProps} />
          </>
        ) : (
          <LoadingRows />
        )}
      </PageScroll>
      <Column gap={SPACING.sm} style={styles.footer}>
        <Typography testID="import-summary" aria-live="polite" variant="caption" color="muted" isCentered>
          {plan && !isPlanning
            ? describePlan(plan, options, table.header)
            : t('spreadsheets.review.checking')}
        </Typography>
        <Button
          label={
            importCount > 0
              ? t('spreadsheets.review.importCount', { count: importCount })
              : t('spreadsheets.review.import')
          }
          onPress={() => plan && onImport(plan)}
          isBusy={isPlanning}
          isDisabled={isPlanning || importCount === 0}
        />
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: ROW_GAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

import type { ImportOptions } from '@pawmanac/core/spreadsheets/model';
import type { ImportPlan } from '@pawmanac/core/spreadsheets/planImport';

export interface OptionsSectionProps {
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export interface PlanSectionProps extends OptionsSectionProps {
  plan: ImportPlan;
}

import { expenseProjections } from '../expenses/projections';
import { recordProjections } from '../records/projections';
import type { Projection } from './projection';

const PROJECTIONS: Projection[] = [...expenseProjections, ...recordProjections];

export function listProjections(sourceType: string): Projection[] {
  return PROJECTIONS.filter((projection) => projection.sourceType === sourceType);
}

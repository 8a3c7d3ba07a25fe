import { recordProjections } from '../records/projections';
import type { Projection } from './projection';

const PROJECTIONS: Projection[] = [...recordProjections];

export function listProjections(sourceType: string): Projection[] {
  return PROJECTIONS.filter((projection) => projection.sourceType === sourceType);
}

import type { DietSpecies } from '@pawmanac/core/kitchen/options';
import type { Taboo } from '@pawmanac/core/kitchen/tabooMatcher';
import type { Tone } from '@/constants/themes';
import { i18n } from '../i18n';

export const SEVERITY_TONES: Record<Taboo['severity'], Tone> = { toxic: 'danger', mild: 'warning' };

/** A food that harms only in quantity, such as salt, is flagged as a caution rather than an alarm. */
export function getFlagTone({ severity, appliesWhen }: Taboo): Tone {
  return appliesWhen === 'excess' ? 'warning' : SEVERITY_TONES[severity];
}

export function describeCondition({ appliesWhen }: Taboo): string | undefined {
  return appliesWhen === 'any' ? undefined : i18n.t(`kitchen.taboos.conditions.${appliesWhen}`);
}

/** "Toxic to dogs", "Can upset cats (in quantity)" and so on. */
export function describeHarm(taboo: Taboo, species: DietSpecies | undefined): string {
  const audience = i18n.t(`kitchen.taboos.audiences.${species ?? 'any'}`);
  const harm = i18n.t(`kitchen.taboos.flags.${taboo.severity}`, { audience });
  const condition = describeCondition(taboo);
  return condition ? i18n.t('kitchen.taboos.conditionalHarm', { harm, condition }) : harm;
}

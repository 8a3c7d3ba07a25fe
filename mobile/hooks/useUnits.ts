import { getRegionUnits, type UnitPreferences } from '@pawmanac/core/units/preferences';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useSettings } from './useSettings';

const REGION_UNITS = getRegionUnits(getLocales()[0].regionCode);

/** The units chosen in Profile, else those of the device's region. */
export function useUnits(): UnitPreferences {
  const { weightUnit, lengthUnit, temperatureUnit, glucoseUnit } = useSettings();
  return useMemo(
    () => ({
      weightUnit: weightUnit ?? REGION_UNITS.weightUnit,
      lengthUnit: lengthUnit ?? REGION_UNITS.lengthUnit,
      temperatureUnit: temperatureUnit ?? REGION_UNITS.temperatureUnit,
      glucoseUnit: glucoseUnit ?? REGION_UNITS.glucoseUnit,
    }),
    [weightUnit, lengthUnit, temperatureUnit, glucoseUnit],
  );
}

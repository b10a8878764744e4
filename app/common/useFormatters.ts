import {format} from 'date-fns/format';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getCountryName} from '../../src/coordinates';
import type {LatLng} from '../../src/geo/types';
import {
  convertArea,
  convertBytes,
  convertDistance,
} from '../../src/settings/units';
import type {Quantity} from '../../src/settings/units';
import {useLanguage} from '../providers/LanguageProvider';
import {useAppSelector} from '../providers/storeHooks';

/** Six decimals resolve about 0.1 m. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(6);
}

export function formatLatLng({lat, lng}: LatLng): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

/** Returns formatters for the user's language and unit system. */
export function useFormatters() {
  const {t} = useTranslation();
  const language = useLanguage();
  const units = useAppSelector(state => state.settings.units);

  return useMemo(() => {
    const formatQuantity = ({value, unit, maxFractionDigits}: Quantity) =>
      t(`common.units.${unit}`, {
        value,
        maximumFractionDigits: maxFractionDigits,
      });
    return {
      formatDistance: (distanceM: number) =>
        formatQuantity(convertDistance(distanceM, units)),
      formatArea: (areaM2: number) =>
        formatQuantity(convertArea(areaM2, units, 'area')),
      formatLargeArea: (areaM2: number) =>
        formatQuantity(convertArea(areaM2, units, 'largeArea')),
      formatBytes: (bytes: number) => formatQuantity(convertBytes(bytes)),
      formatCountry: (countryCode: string) =>
        getCountryName(countryCode, language),
      formatDateTime: (isoDateTime: string) =>
        format(isoDateTime, t('common.dateTimePattern')),
    };
  }, [t, language, units]);
}

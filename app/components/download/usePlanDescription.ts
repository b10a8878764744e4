import {useTranslation} from 'react-i18next';
import type {PackPlan} from '../../../src/tiles/pack';
import {estimatePackBytes} from '../../../src/tiles/planPacks';
import {useFormatters} from '../../common/useFormatters';

/** Returns the plan's zoom range, tile count and estimated size as one line. */
export function usePlanDescription(plan: PackPlan): string {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  return [
    t('download.extent', plan),
    t('download.estimate', {size: formatBytes(estimatePackBytes(plan))}),
  ].join(' · ');
}

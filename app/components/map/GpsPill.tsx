import {format} from 'date-fns/format';
import {useTranslation} from 'react-i18next';
import {MapPill} from '../../common/MapPill';
import {useFormatters} from '../../common/useFormatters';
import type {LocationState} from '../../common/useLocation';

/** Beyond this radius a fix is from a network or an approximate-location grant. */
const COARSE_ACCURACY_M = 50;

export function GpsPill({fix, isStale, failure}: LocationState) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  if (failure) {
    return (
      <MapPill
        tone="warning"
        icon="close-circle-outline"
        label={t(`map.gps.${failure}`)}
      />
    );
  }
  if (!fix) {
    return <MapPill icon="radio-outline" label={t('map.gps.searching')} />;
  }
  if (isStale) {
    return (
      <MapPill
        tone="warning"
        icon="time-outline"
        label={t('map.gps.stale', {time: format(fix.timestampMs, 'HH:mm')})}
      />
    );
  }
  const isCoarse = fix.accuracyM > COARSE_ACCURACY_M;
  return (
    <MapPill
      tone={isCoarse ? 'warning' : 'neutral'}
      icon={isCoarse ? 'warning-outline' : 'radio-outline'}
      label={t('map.gps.accuracy', {distance: formatDistance(fix.accuracyM)})}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {resolveDraftKind} from '../../../../src/capture/draftConversion';
import {AppText} from '../../../common/AppText';
import {MapCard} from '../../../common/map/MapCard';
import {useFormatters} from '../../../common/useFormatters';
import type {ReviewProps} from '../reviewProps';

export function PreviewCard({
  draft,
  derivation,
  selectedRowId,
}: ReviewProps & {selectedRowId: string | null}) {
  const {t} = useTranslation();
  const {formatArea, formatCountry} = useFormatters();
  const {rows, corners, points, countryCode, areaM2} = derivation;
  const kind = resolveDraftKind(draft, derivation);
  const selectedCorner = corners.find(
    (_corner, index) => rows[index].id === selectedRowId,
  );
  const selectedPoint = points.find(
    ({lat, lng}) => lat === selectedCorner?.lat && lng === selectedCorner.lng,
  );
  // The loops of a self-crossing boundary cancel out, so its area is meaningless.
  const hasArea =
    areaM2 > 0 &&
    !derivation.warnings.some(warning => warning.kind === 'crossing');
  const summaryParts = [
    countryCode ? formatCountry(countryCode) : t('review.atSea'),
    ...(hasArea ? [formatArea(areaM2)] : []),
    t(`common.pointCount.${kind}`, {count: points.length}),
  ];

  return (
    <MapCard kind={kind} points={points} selectedPoint={selectedPoint}>
      <AppText variant="heading">
        {points.length > 0 ? summaryParts.join(' · ') : t('review.noPoints')}
      </AppText>
    </MapCard>
  );
}

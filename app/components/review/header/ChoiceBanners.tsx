import {useTranslation} from 'react-i18next';
import {Banner} from '../../../common/Banner';
import {Card} from '../../../common/Card';
import {formatParcelName, formatZoneName} from '../choiceNames';
import {ParcelOptions} from '../ParcelOptions';
import type {ReviewProps} from '../reviewProps';

interface Props extends ReviewProps {
  onAsk: (question: 'zone' | 'parcel') => void;
}

/** The open question, and the parcel and zone in use. */
export function ChoiceBanners({draft, derivation, onAsk}: Props) {
  const {t} = useTranslation();
  const {question, parcels, zoneId} = derivation;
  const {parcelIndex, isOneBoundary} = draft.choices;
  const parcelActions = [
    {label: t('review.change'), onPress: () => onAsk('parcel')},
  ];
  return (
    <>
      {question === 'parcel' && (
        <>
          <Banner tone="warning" message={t('review.parcel.question')} />
          <Card>
            <ParcelOptions draft={draft} derivation={derivation} />
          </Card>
        </>
      )}
      {question === 'zone' && (
        <Banner
          tone="warning"
          message={t('review.zone.question')}
          actions={[{label: t('review.choose'), onPress: () => onAsk('zone')}]}
        />
      )}
      {parcelIndex !== undefined && parcelIndex < parcels.length && (
        <Banner
          tone="neutral"
          message={t('review.parcel.current', {
            name: formatParcelName(t, parcels[parcelIndex], parcelIndex),
            total: parcels.length,
          })}
          actions={parcelActions}
        />
      )}
      {isOneBoundary && (
        <Banner
          tone="neutral"
          message={t('review.parcel.joined', {total: parcels.length})}
          actions={parcelActions}
        />
      )}
      {zoneId && (
        <Banner
          tone="neutral"
          message={formatZoneName(t, zoneId)}
          actions={[{label: t('review.change'), onPress: () => onAsk('zone')}]}
        />
      )}
    </>
  );
}

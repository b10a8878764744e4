import {useTranslation} from 'react-i18next';
import {Banner} from '../../../common/Banner';
import {formatParcelName, formatZoneName} from '../choiceNames';
import type {ReviewProps} from '../reviewProps';

interface Props extends ReviewProps {
  onAsk: (question: 'zone' | 'parcel') => void;
}

/** The open question, and the parcel and zone in use. */
export function ChoiceBanners({
  draft,
  derivation: {question, parcels, zoneId},
  onAsk,
}: Props) {
  const {t} = useTranslation();
  const {parcelIndex} = draft.choices;
  return (
    <>
      {question && (
        <Banner
          tone="warning"
          message={t(`review.${question}.question`)}
          actions={[
            {label: t('review.choose'), onPress: () => onAsk(question)},
          ]}
        />
      )}
      {parcelIndex !== undefined && parcelIndex < parcels.length && (
        <Banner
          tone="neutral"
          message={t('review.parcel.current', {
            name: formatParcelName(t, parcels[parcelIndex], parcelIndex),
            total: parcels.length,
          })}
          actions={[
            {label: t('review.change'), onPress: () => onAsk('parcel')},
          ]}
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

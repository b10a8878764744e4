import {useTranslation} from 'react-i18next';
import {
  changeChoices,
  setFixReverted,
} from '../../../../src/capture/draftEdits';
import type {Fix} from '../../../../src/coordinates';
import {Banner} from '../../../common/Banner';
import {useFormatters} from '../../../common/useFormatters';
import type {ReviewProps} from '../reviewProps';
import {useEditDraft} from '../useEditDraft';

export function FixBanners({draft, derivation}: ReviewProps) {
  const {t} = useTranslation();
  const {formatCountry, formatDistance} = useFormatters();
  const editDraft = useEditDraft(draft.id);

  function describeAppliedFix(fix: Fix): string {
    if (fix.kind === 'datum') {
      return t('review.fixes.datum', {
        datum: fix.datumName,
        distance: formatDistance(fix.shiftM),
      });
    }
    const country = fix.countryCode && formatCountry(fix.countryCode);
    if (fix.kind === 'swap') {
      return t(`review.fixes.swap.${fix.trigger}`, {country});
    }
    return t(
      `review.fixes.hemisphere.${fix.hemispheres.length > 1 ? 'both' : fix.hemispheres[0]}`,
      {country},
    );
  }

  return (
    <>
      {derivation.fixes.map(fix => (
        <Banner
          key={fix.kind}
          tone={fix.isReverted ? 'neutral' : 'primary'}
          message={
            fix.isReverted
              ? t(`review.fixes.reverted.${fix.kind}`)
              : describeAppliedFix(fix)
          }
          actions={[
            {
              label: t(
                fix.isReverted
                  ? 'review.fixes.applyAgain'
                  : 'review.fixes.revert',
              ),
              onPress: () =>
                editDraft(setFixReverted(fix.kind, !fix.isReverted)),
            },
          ]}
        />
      ))}
      {draft.choices.isManuallySwapped && (
        <Banner
          tone="neutral"
          message={t('review.swappedByHand')}
          actions={[
            {
              label: t('review.swapBack'),
              onPress: () =>
                editDraft(changeChoices({isManuallySwapped: false})),
            },
          ]}
        />
      )}
    </>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {resolveDraftKind} from '../../../../src/capture/draftConversion';
import {getMinPointCount} from '../../../../src/claims/claim';
import {selectDraft} from '../../../../src/redux/draftsSlice';
import {saveDraft} from '../../../../src/redux/draftThunks';
import {Banner} from '../../../common/Banner';
import {Button} from '../../../common/Button';
import {isValidClaimName} from '../../../common/ClaimNameField';
import {Sheet} from '../../../common/Sheet';
import {showToast} from '../../../common/toast';
import {useAsyncAction} from '../../../common/useAsyncAction';
import {useAppDispatch, useAppSelector} from '../../../providers/storeHooks';
import type {ReviewSheetProps} from '../reviewProps';
import {SaveForm} from './SaveForm';
import {useSaveWarnings} from './useSaveWarnings';

export function SaveSheet({
  draft,
  derivation,
  isVisible,
  onClose,
  onSaved,
}: ReviewSheetProps & {onSaved: (claimId: string) => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'form' | 'invalidName' | 'confirmation'>(
    'form',
  );
  const [savedClaimId, setSavedClaimId] = useState<string | null>(null);
  const warnings = useSaveWarnings({draft, derivation});
  const kind = resolveDraftKind(draft, derivation);
  const {question, points} = derivation;
  const isBlocked = question !== null || points.length < getMinPointCount(kind);

  const save = useAsyncAction(async () => {
    const claim = await dispatch(saveDraft(draft));
    setSavedClaimId(claim.id);
    onClose();
  });
  // Saving keeps the draft only if the paper has another parcel.
  const isDraftKept = useAppSelector(
    state => selectDraft(state, draft.id) !== undefined,
  );
  const isBusy = save.isRunning || savedClaimId !== null;

  function submitForm() {
    if (!isValidClaimName(draft.name)) {
      setStep('invalidName');
    } else if (warnings.length > 0) {
      setStep('confirmation');
    } else {
      void save.run();
    }
  }

  function closeUnlessBusy() {
    if (!isBusy) {
      onClose();
    }
  }

  function handleHidden() {
    setStep('form');
    save.clearFailure();
    if (savedClaimId) {
      onSaved(savedClaimId);
      showToast(
        'success',
        t(isDraftKept ? 'review.parcel.saved' : 'common.saved'),
      );
    }
  }

  const sheetProps = {
    isVisible,
    onClose: closeUnlessBusy,
    onHidden: handleHidden,
    footerStep: step,
  };
  const failure = save.hasFailed && (
    <Banner tone="danger" message={t('common.saveFailed')} />
  );

  if (step === 'confirmation') {
    const buttons = (
      <>
        {failure}
        <Button
          variant="secondary"
          label={t('review.save.anyway')}
          isBusy={isBusy}
          onPress={save.run}
        />
        <Button label={t('review.save.goBack')} onPress={closeUnlessBusy} />
      </>
    );
    return (
      <Sheet
        {...sheetProps}
        title={t('review.save.confirmTitle')}
        footer={buttons}>
        {warnings.map((message, index) => (
          <Banner key={index} tone="warning" message={message} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={t('review.save.title')}
      footer={
        <>
          {failure}
          <Button
            label={t(`review.save.submit.${kind}`)}
            isDisabled={isBlocked}
            isBusy={isBusy}
            onPress={submitForm}
          />
        </>
      }>
      <SaveForm
        draft={draft}
        kind={kind}
        wasSubmitted={step === 'invalidName'}
      />
      {isBlocked && (
        <Banner
          tone="warning"
          message={t(
            question
              ? `review.${question}.question`
              : `review.save.tooFew.${kind}`,
          )}
        />
      )}
    </Sheet>
  );
}

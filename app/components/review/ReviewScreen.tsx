import {useEffect, useState} from 'react';
import {selectDraft} from '../../../src/redux/draftsSlice';
import {discardDraftIfPristine} from '../../../src/redux/draftThunks';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {DraftReview} from './DraftReview';

export function ReviewScreen({route, navigation}: StackScreenProps<'Review'>) {
  const {draftId} = route.params;
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector(state => selectDraft(state, draftId));

  // Saving removes the draft, which must stay on screen until the sheet has closed.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) {
    setDraft(storedDraft);
  }

  useEffect(
    () => () => {
      void dispatch(discardDraftIfPristine(draftId));
    },
    [dispatch, draftId],
  );

  function showClaim(claimId: string) {
    navigation.popTo('Tabs', {screen: 'Markers'});
    navigation.navigate('ClaimDetail', {claimId});
  }

  return draft ? (
    <DraftReview key={draft.id} draft={draft} onSaved={showClaim} />
  ) : null;
}

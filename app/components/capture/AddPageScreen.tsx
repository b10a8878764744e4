import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {countManualRows} from '../../../src/capture/draft';
import {addPages} from '../../../src/capture/draftEdits';
import type {SourcePhoto} from '../../../src/capture/sourcePhoto';
import {selectDraft} from '../../../src/redux/draftsSlice';
import {
  createDraft,
  discardDraft,
  editDraft,
} from '../../../src/redux/draftThunks';
import {Screen} from '../../common/Screen';
import type {StackScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {PageSources} from './PageSources';
import {usePageImport} from './usePageImport';

export function AddPageScreen({
  route,
  navigation,
}: StackScreenProps<'AddPage'>) {
  const {draftId, isRetake} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, draftId));

  function appendPages(photos: SourcePhoto[]) {
    dispatch(editDraft(draftId, addPages(photos)));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  /** The old draft is kept if the user has returned to it, or it has other pages or typed rows. */
  function restartDraft(photos: SourcePhoto[]) {
    const newDraftId = dispatch(createDraft(addPages(photos)));
    if (!navigation.isFocused()) {
      return;
    }
    navigation.popTo('Review', {draftId: newDraftId});
    if (draft?.pages.length === 1 && countManualRows(draft.table) === 0) {
      void dispatch(discardDraft(draftId));
    }
  }

  const pageImport = usePageImport(isRetake ? restartDraft : appendPages);

  return (
    <Screen title={t(isRetake ? 'review.retake' : 'review.addPage')}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <PageSources pageImport={pageImport} />
      </ScrollView>
    </Screen>
  );
}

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
    navigation.goBack();
  }

  /** The old draft is kept if it has other pages or typed rows. */
  function restartDraft(photos: SourcePhoto[]) {
    navigation.popTo('Review', {
      draftId: dispatch(createDraft(addPages(photos))),
    });
    if (draft?.pages.length === 1 && countManualRows(draft.table) === 0) {
      void dispatch(discardDraft(draftId));
    }
  }

  return (
    <Screen title={t(isRetake ? 'review.retake' : 'review.addPage')}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <PageSources onImport={isRetake ? restartDraft : appendPages} />
      </ScrollView>
    </Screen>
  );
}

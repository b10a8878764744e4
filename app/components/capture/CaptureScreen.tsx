import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {addPages, addPastedText} from '../../../src/capture/draftEdits';
import {selectDrafts} from '../../../src/redux/draftsSlice';
import {createDraft, createTypedDraft} from '../../../src/redux/draftThunks';
import {ListRow} from '../../common/ListRow';
import {Screen} from '../../common/Screen';
import type {TabScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {DraftList} from './DraftList';
import {PageSources} from './PageSources';
import {PasteSheet} from './PasteSheet';
import {usePageImport} from './usePageImport';

export function CaptureScreen({navigation}: TabScreenProps<'Capture'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectDrafts);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedDraftId, setPastedDraftId] = useState<string | null>(null);
  const openDraft = (draftId: string) =>
    navigation.navigate('Review', {draftId});

  const pageImport = usePageImport(photos => {
    const draftId = dispatch(createDraft(addPages(photos)));
    if (navigation.isFocused()) {
      openDraft(draftId);
    }
  });

  function openPastedDraft() {
    if (pastedDraftId) {
      setPastedDraftId(null);
      openDraft(pastedDraftId);
    }
  }

  return (
    <Screen isTab title={t('capture.title')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollContent}>
        <PageSources pageImport={pageImport} isCompact={drafts.length > 0}>
          <ListRow
            icon="clipboard-outline"
            title={t('capture.paste.title')}
            isDisabled={pageImport.isBusy}
            onPress={() => setIsPasting(true)}
          />
          <ListRow
            icon="keypad-outline"
            title={t('capture.type')}
            isDisabled={pageImport.isBusy}
            onPress={() => openDraft(dispatch(createTypedDraft()))}
          />
        </PageSources>
        <DraftList
          drafts={drafts}
          isDisabled={pageImport.isBusy}
          onOpen={openDraft}
        />
      </ScrollView>
      <PasteSheet
        isVisible={isPasting}
        onSubmit={text =>
          setPastedDraftId(dispatch(createDraft(addPastedText(text))))
        }
        onClose={() => setIsPasting(false)}
        onHidden={openPastedDraft}
      />
    </Screen>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {addPages, addPastedText} from '../../../src/capture/draftEdits';
import {createDraft, createTypedDraft} from '../../../src/redux/draftThunks';
import {ListRow} from '../../common/ListRow';
import {Screen} from '../../common/Screen';
import type {TabScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {DraftList} from './DraftList';
import {PageSources} from './PageSources';
import {PasteSheet} from './PasteSheet';

export function CaptureScreen({navigation}: TabScreenProps<'Capture'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isPasting, setIsPasting] = useState(false);
  const [pastedDraftId, setPastedDraftId] = useState<string | null>(null);
  const openDraft = (draftId: string) =>
    navigation.navigate('Review', {draftId});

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
        <PageSources
          onImport={photos =>
            openDraft(dispatch(createDraft(addPages(photos))))
          }>
          <ListRow
            icon="clipboard-outline"
            title={t('capture.paste.title')}
            onPress={() => setIsPasting(true)}
          />
          <ListRow
            icon="keypad-outline"
            title={t('capture.type')}
            onPress={() => openDraft(dispatch(createTypedDraft()))}
          />
        </PageSources>
        <DraftList onOpen={openDraft} />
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

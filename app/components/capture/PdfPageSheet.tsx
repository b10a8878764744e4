import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {SourceDocument} from '../../../src/capture/sourceDocument';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {Sheet} from '../../common/Sheet';
import {layout} from '../../styles/layout';
import {PdfPageTile} from './PdfPageTile';

interface Props {
  source: SourceDocument;
  onPick: (source: SourceDocument, pageIndexes: number[]) => void;
  onClose: () => void;
}

export function PdfPageSheet({source, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const [selection, setSelection] = useState(() =>
    Array<boolean>(source.pageCount).fill(false),
  );
  const [outcome, setOutcome] = useState<'picked' | 'cancelled' | null>(null);
  const pageIndexes = [...selection.keys()].filter(index => selection[index]);

  function togglePage(pageIndex: number) {
    setSelection(
      selection.map((isSelected, index) =>
        index === pageIndex ? !isSelected : isSelected,
      ),
    );
  }

  return (
    <Sheet
      isVisible={outcome === null}
      title={t('capture.pdf.title')}
      onClose={() => setOutcome(current => current ?? 'cancelled')}
      onHidden={() =>
        outcome === 'picked' ? onPick(source, pageIndexes) : onClose()
      }
      list={
        <FlatList
          data={selection}
          numColumns={3}
          initialNumToRender={4}
          windowSize={3}
          contentContainerStyle={layout.scrollContent}
          renderItem={({item, index}) => (
            <PdfPageTile
              source={source}
              pageIndex={index}
              isSelected={item}
              onToggle={() => togglePage(index)}
            />
          )}
        />
      }
      footer={
        <Button
          label={t('capture.pdf.read', {count: pageIndexes.length})}
          isDisabled={pageIndexes.length === 0}
          onPress={() => setOutcome('picked')}
        />
      }>
      <AppText variant="detail" color="secondaryText">
        {t('capture.pdf.hint')}
      </AppText>
    </Sheet>
  );
}

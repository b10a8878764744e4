import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Draft} from '../../../src/capture/draft';
import {discardDraft} from '../../../src/redux/draftThunks';
import {ConfirmSheet} from '../../common/ConfirmSheet';
import {SectionHeading} from '../../common/Section';
import {useAppDispatch} from '../../providers/storeHooks';
import {DraftCard} from './DraftCard';

interface Props {
  drafts: Draft[];
  isDisabled: boolean;
  onOpen: (draftId: string) => void;
}

export function DraftList({drafts, isDisabled, onOpen}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [draftIdToDelete, setDraftIdToDelete] = useState<string | null>(null);

  return (
    <>
      {drafts.length > 0 && (
        <SectionHeading title={t('capture.drafts.title')} />
      )}
      {drafts.map(draft => (
        <DraftCard
          key={draft.id}
          draft={draft}
          isDisabled={isDisabled}
          onOpen={() => onOpen(draft.id)}
          onDelete={() => setDraftIdToDelete(draft.id)}
        />
      ))}
      <ConfirmSheet
        isVisible={draftIdToDelete !== null}
        title={t('capture.drafts.deleteTitle')}
        message={t('capture.drafts.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={async () =>
          draftIdToDelete && dispatch(discardDraft(draftIdToDelete))
        }
        onClose={() => setDraftIdToDelete(null)}
      />
    </>
  );
}

import pLimit from 'p-limit';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebouncedCallback} from 'use-debounce';
import {MAX_NOTES_LENGTH} from '../../../src/claims/claim';
import type {Claim} from '../../../src/claims/claim';
import {saveClaimNotes} from '../../../src/redux/syncNotes';
import {TextField} from '../../common/TextField';
import {showToast} from '../../common/toast';
import {useAppDispatch} from '../../providers/storeHooks';

const SAVE_DELAY_MS = 1000;

/** Each save builds on the result of the one before. */
const runSave = pLimit(1);

/** Saves after a pause in typing, on blur, and when the screen closes. */
export function NotesField({claim}: {claim: Claim}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [unsavedNotes, setUnsavedNotes] = useState<string | null>(null);
  const baseClaimRef = useRef(claim);
  const shownNotes = unsavedNotes ?? claim.notes;

  const saveNotes = useDebouncedCallback(async (notes: string) => {
    try {
      await runSave(async () => {
        baseClaimRef.current = await dispatch(
          saveClaimNotes(baseClaimRef.current, notes),
        );
      });
      setUnsavedNotes(latest => (latest === notes ? null : latest));
    } catch {
      showToast('error', t('claim.notesNotSaved'));
    }
  }, SAVE_DELAY_MS);

  useEffect(
    () => () => {
      void saveNotes.flush();
    },
    [saveNotes],
  );

  function changeNotes(notes: string) {
    if (unsavedNotes === null) {
      baseClaimRef.current = claim;
    }
    setUnsavedNotes(notes);
    void saveNotes(notes);
  }

  return (
    <TextField
      multiline
      label={t('claim.notes')}
      placeholder={t('claim.notesPlaceholder')}
      maxLength={MAX_NOTES_LENGTH}
      error={
        shownNotes.length >= MAX_NOTES_LENGTH ? t('claim.notesFull') : undefined
      }
      value={shownNotes}
      onChangeText={changeNotes}
      onBlur={() => saveNotes.flush()}
    />
  );
}

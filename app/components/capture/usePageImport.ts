import {useState} from 'react';
import type {PickedFile} from '../../../src/capture/services';
import {FileError, openDocument} from '../../../src/capture/sourceDocument';
import type {
  FileErrorCode,
  SourceDocument,
} from '../../../src/capture/sourceDocument';
import type {SourcePhoto} from '../../../src/capture/sourcePhoto';
import {storePages} from '../../../src/capture/storePages';
import {useServices} from '../../providers/ServicesContext';

/** For a longer PDF, the user picks the pages. */
const MAX_AUTOMATIC_PAGE_COUNT = 5;

type ImportProblem = FileErrorCode | 'cameraDenied' | 'importFailed';

export type PageImport = ReturnType<typeof usePageImport>;

/** Picks a file, validates it, and passes its stored pages to `onImport`. */
export function usePageImport(onImport: (photos: SourcePhoto[]) => void) {
  const services = useServices();
  const {filePicker, fileStore} = services;
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const [longDocument, setLongDocument] = useState<SourceDocument | null>(null);

  async function runImport(step: () => Promise<void>) {
    setIsBusy(true);
    setProblem(null);
    setLongDocument(null);
    try {
      await step();
    } catch (error) {
      setProblem(error instanceof FileError ? error.code : 'importFailed');
    } finally {
      setIsBusy(false);
    }
  }

  async function importPages(source: SourceDocument, pageIndexes: number[]) {
    onImport(await storePages(source, pageIndexes, fileStore));
  }

  async function importFile(file: PickedFile | null) {
    if (!file) {
      return;
    }
    const source = await openDocument(file, services);
    if (source.pageCount > MAX_AUTOMATIC_PAGE_COUNT) {
      setLongDocument(source);
    } else {
      await importPages(source, [...Array(source.pageCount).keys()]);
    }
  }

  async function importFromCamera() {
    if (await filePicker.requestCameraPermission()) {
      await importFile(await filePicker.takePhoto());
    } else {
      setProblem('cameraDenied');
    }
  }

  return {
    isBusy,
    problem,
    longDocument,
    takePhoto: () => runImport(importFromCamera),
    pickImage: () => runImport(() => filePicker.pickImage().then(importFile)),
    pickPdf: () => runImport(() => filePicker.pickPdf().then(importFile)),
    pickPages: (source: SourceDocument, pageIndexes: number[]) =>
      runImport(() => importPages(source, pageIndexes)),
    closeLongDocument: () => setLongDocument(null),
  };
}

import type {FilePicker, PickedFile} from '../../src/capture/services';
import {getSimulation} from './simulation';

let preselectedFile: Blob | null = null;

/** Makes the next pick return `file` without showing a dialog. */
export function preselectFile(file: Blob): void {
  preselectedFile = file;
}

function showFileDialog(attributes: {
  accept: string;
  capture?: string;
}): Promise<Blob | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile(
  attributes: Parameters<typeof showFileDialog>[0],
): Promise<PickedFile | null> {
  const file = preselectedFile ?? (await showFileDialog(attributes));
  preselectedFile = null;
  return (
    file && {
      uri: URL.createObjectURL(file),
      sizeBytes: file.size,
      readHeader: async byteCount =>
        new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    }
  );
}

export const browserFilePicker: FilePicker = {
  requestCameraPermission: async () => !getSimulation().isCameraDenied,
  takePhoto: () => pickFile({accept: 'image/*', capture: 'environment'}),
  pickImage: () => pickFile({accept: 'image/*'}),
  pickPdf: () => pickFile({accept: 'application/pdf'}),
};

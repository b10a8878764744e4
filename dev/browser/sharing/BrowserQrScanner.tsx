import jsQR from 'jsqr';
import {useState} from 'react';
import type {CSSProperties} from 'react';
import type {QrScannerProps} from '../../../app/components/share/scannerServices';

const LABEL_STYLE: CSSProperties = {
  display: 'grid',
  gap: 12,
  width: 260,
  margin: 'auto',
  color: 'white',
  font: '14px system-ui',
};

async function decodeQrImage(file: Blob): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(bitmap, 0, 0);
  const {data} = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data;
}

/** Stands in for the camera: each chosen image is one frame. */
export function BrowserQrScanner({isActive, onScan, onError}: QrScannerProps) {
  const [status, setStatus] = useState('');

  async function scanFiles(input: HTMLInputElement) {
    const files = [...(input.files ?? [])];
    input.value = '';
    setStatus('');
    for (const file of files) {
      const text = await decodeQrImage(file);
      if (text === undefined) {
        setStatus(`No QR code in ${file.name}`);
      } else {
        onScan(text);
      }
    }
  }

  return (
    <label style={LABEL_STYLE}>
      Camera frames (screenshots of QR codes)
      <input
        type="file"
        accept="image/*"
        multiple
        disabled={!isActive}
        onChange={event => scanFiles(event.target).catch(onError)}
      />
      {status}
    </label>
  );
}

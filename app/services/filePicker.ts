import {copyFile, pickFile, read, stat} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import type {FilePicker, PickedFile} from '../../src/capture/services';
import {createTemporaryUri} from './temporaryFiles';

async function openPickedFile(uri: string): Promise<PickedFile> {
  return {
    uri,
    sizeBytes: (await stat(uri)).size,
    readHeader: async byteCount =>
      toByteArray(await read(uri, byteCount, 0, 'base64')),
  };
}

/** The image picker reports a failure in its result, and never rejects. */
async function openPickedImage({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): Promise<PickedFile | null> {
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  }
  return openPickedFile(uri);
}

export const phoneFilePicker: FilePicker = {
  requestCameraPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),
  takePhoto: () =>
    launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}).then(
      openPickedImage,
    ),
  pickImage: () =>
    launchImageLibrary({
      mediaType: 'photo',
      // Transcodes HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    }).then(openPickedImage),
  async pickPdf() {
    const [providerUri] = await pickFile({mimeTypes: ['application/pdf']});
    if (!providerUri) {
      return null;
    }
    // A content: or bookmark: URI has no reliable size and may not be seekable.
    const uri = createTemporaryUri('pdf');
    await copyFile(providerUri, uri);
    return openPickedFile(uri);
  },
};

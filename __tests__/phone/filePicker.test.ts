import {copyFile, pickFile, read, stat} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';
import {phoneFilePicker} from '../../app/services/filePicker';

const PHOTO_URI = 'file:///app/tmp/photo.jpg';

stat.mockResolvedValue({size: 1234});
launchCamera.mockResolvedValue({assets: [{uri: PHOTO_URI}]});

test('a photo has the size of its file', async () => {
  expect(await phoneFilePicker.takePhoto()).toMatchObject({
    uri: PHOTO_URI,
    sizeBytes: 1234,
  });
});

test('readHeader reads only the requested prefix', async () => {
  read.mockResolvedValue('/9g=');
  const file = await phoneFilePicker.takePhoto();
  expect([...(await file.readHeader(2))]).toEqual([255, 216]);
  expect(read).toHaveBeenCalledWith(PHOTO_URI, 2, 0, 'base64');
});

test('a cancelled image pick resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await phoneFilePicker.pickImage()).toBeNull();
});

test('a failed image pick rejects', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});
  await expect(phoneFilePicker.pickImage()).rejects.toThrow('others');
});

test('a PDF is copied from its provider to a temporary file', async () => {
  pickFile.mockResolvedValue(['content://documents/1']);
  const {uri} = await phoneFilePicker.pickPdf();
  expect(uri).toMatch(/^file:\/\/\/app\/tmp\/[\w-]+\.pdf$/);
  expect(copyFile).toHaveBeenCalledWith('content://documents/1', uri);
});

test('a cancelled PDF pick resolves to null', async () => {
  pickFile.mockResolvedValue([]);
  expect(await phoneFilePicker.pickPdf()).toBeNull();
});

test.each([true, false])(
  "requestCameraPermission resolves to the prompt's result %s",
  async isGranted => {
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
    expect(await phoneFilePicker.requestCameraPermission()).toBe(isGranted);
  },
);

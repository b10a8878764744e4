import {fireEventAsync, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {Image} from 'react-native';
import {createStubReader} from '../../../dev/stubs/stubReader';
import {
  createPendingStub,
  getButton,
  openTab,
  pressButton,
  renderApp,
} from './support';

const JPEG_BYTES = readFileSync('dev/samples/ghana-dms.jpg');
const FIRST_READ_POSITION = '5.208472, -55.166667';

jest.useFakeTimers();

let encoder;
let reader;

beforeEach(async () => {
  encoder = createPendingStub(uri => ({uri, width: 1440, height: 1920}));
  reader = createPendingStub(createStubReader('fixed').read);
  await renderApp({
    filePicker: {
      pickImage: async () => ({
        uri: 'file:///picked.jpg',
        sizeBytes: JPEG_BYTES.length,
        readHeader: async () => JPEG_BYTES,
      }),
    },
    imageEncoder: {encodeJpeg: encoder.stub},
    deviceReader: {read: reader.stub},
  });
  await openTab('Capture');
});

test('an import that ends after a change of tab does not open Review', async () => {
  await pressButton('Choose a photo');
  await openTab('Markers');

  await encoder.finishCalls();

  expect(screen.queryByText('Check the corners')).toBeNull();
});

test('no sheet can open while an import is running', async () => {
  await pressButton('Choose a photo');

  expect(getButton('Paste a table')).toBeDisabled();
});

test('a photo that fails to load is reported as missing', async () => {
  await pressButton('Choose a photo');
  await encoder.finishCalls();
  await reader.finishCalls();
  await pressButton('Open page 1');
  const viewport = screen.getByRole('img', {name: 'The paper'});
  await fireEventAsync(viewport, 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });

  await fireEventAsync(viewport.findByType(Image), 'error');

  expect(screen.getByText('This photo is not on this phone')).toBeOnTheScreen();
});

describe('with a page added while a blank row is open', () => {
  beforeEach(async () => {
    await pressButton('Type the points');
    await pressButton('Add another page');
    await pressButton('Choose a photo');
  });

  test('an import that ends after Back leaves Review open', async () => {
    await pressButton('Back');

    await encoder.finishCalls();

    expect(screen.getByText('Check the corners')).toBeOnTheScreen();
  });

  test('the first row shows what was read', async () => {
    await encoder.finishCalls();

    await reader.finishCalls();

    expect(screen.getByText(FIRST_READ_POSITION)).toBeOnTheScreen();
  });

  test('a read that ends during typing is held back', async () => {
    await encoder.finishCalls();
    await fireEventAsync.changeText(screen.getByLabelText('Latitude'), '4');

    await reader.finishCalls();

    expect(screen.getByText(/What you typed is unchanged/)).toBeOnTheScreen();
  });

  test('Replace mine discards text that is not yet committed', async () => {
    await encoder.finishCalls();
    await fireEventAsync.changeText(screen.getByLabelText('Latitude'), '4');
    await reader.finishCalls();
    await fireEventAsync.changeText(screen.getByLabelText('Latitude'), '4.1');

    await pressButton('Replace mine');
    await pressButton('Done');

    expect(screen.getByText(FIRST_READ_POSITION)).toBeOnTheScreen();
  });
});

import {getReadFailure} from '../readError';
import type {ReadFailure} from '../readError';
import {startReadTask} from '../readTask';
import {requestTranscript} from './requestTranscript';
import type {ReadingServer} from './requestTranscript';

const TEST_TEXT = '5.2083';
/** A 224x64 PNG that shows TEST_TEXT, so that a test sends none of the user's photos. */
const TEST_IMAGE_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAOAAAABAAQAAAAArSkaiAAABFklEQVQ4y+3TMW6EMBAF0EEULucIvkJu4CulTIFioS18rHjFRfANpnRhMfkgtthZZ6XUu0ZYgjeSPR9D+mTQG18ONxpVhTVHHbS5DuZRyTeK69BBGjbiSiGTQY/b5eadTH6WeI9hL5AW0rpxquEBm69fcSnKrnUwnMgGj8efE7WHWj+1/Bs/0IuKaBF0Ve9baeRuOHld1SASgmhBfM3E13jGvAD34NlguGJOQGTbTLa6r7PxuabJFpvZ85NuKwfWcGBC1SMKrrIAtw5en+EF0SxANlgjMP2FoSi2Cbyqc2ZDewioxzFBK8l+Fb7gAKEHt048izkm5KQRfRML+UwmIbwFRvLIdrXZ5nAgfgfSNtrge+ONL4S/lwFstdkXCUwAAAAASUVORK5CYII=';

export type ServerTestResult = 'passed' | 'misread' | ReadFailure;

export async function testReadingServer(
  server: ReadingServer,
): Promise<ServerTestResult> {
  try {
    const {lines} = await startReadTask(signal =>
      requestTranscript(server, TEST_IMAGE_DATA_URL, signal),
    ).result;
    const hasTestText = lines
      .flatMap(line => line.cells)
      .some(cell => cell.text.includes(TEST_TEXT));
    return hasTestText ? 'passed' : 'misread';
  } catch (error) {
    return getReadFailure(error);
  }
}

import {preselectFile} from '../browser/filePicker';
import ghanaUrl from '../samples/ghana-dms.jpg?url';
import pdfUrl from '../samples/ghana-three-pages.pdf?url';
import scanUrl from '../samples/suriname-old-scan.jpg?url';
import surinameUrl from '../samples/suriname-swapped.jpg?url';
import utmUrl from '../samples/utm-without-zone.jpg?url';

export const SAMPLE_PAPERS = [
  {title: 'Suriname, swapped columns', url: surinameUrl},
  {title: 'Ghana, DMS', url: ghanaUrl},
  {title: 'UTM without a zone', url: utmUrl},
  {title: 'Old typewritten scan', url: scanUrl},
  {title: 'Three-page PDF', url: pdfUrl},
];

async function clickWhenRendered(testId: string): Promise<void> {
  const findElement = () =>
    document.querySelector<HTMLElement>(`[data-testid="${testId}"]`);
  do {
    await new Promise(requestAnimationFrame);
  } while (!findElement());
  findElement()?.click();
}

/** Picks a sample through the Capture screen's own controls. */
export async function openSamplePaper(url: string): Promise<void> {
  const response = await fetch(url);
  preselectFile(await response.blob());
  await clickWhenRendered('tab-Capture');
  await clickWhenRendered('source-image');
}

import sharp from 'sharp';
import {writeTemporaryJpeg} from '../../../dev/node/temporaryFile';
import type {PageImage} from '../../../src/reading/tableReader';

export const PAGE_WIDTH_PX = 1600;
export const PAGE_HEIGHT_PX = 480;
export const COLUMN_XS = [300, 520, 1000];
const FONT_SIZE_PX = 32;

export interface PrintOptions {
  /** SVG that is drawn over the table. */
  overlay?: string;
  /** Clockwise. */
  rotationDeg?: number;
  blurSigmaPx?: number;
}

export function getRowCenterY(rowIndex: number): number {
  return 90 + 60 * rowIndex;
}

/** Prints `rows` in the system's sans-serif font to a JPEG in `outputDirectory`. */
export async function printPage(
  outputDirectory: string,
  rows: string[][],
  {overlay = '', rotationDeg = 0, blurSigmaPx = 0.6}: PrintOptions = {},
): Promise<PageImage> {
  const texts = rows.flatMap((row, rowIndex) =>
    row.map(
      (text, columnIndex) =>
        `<text x="${COLUMN_XS[columnIndex]}" y="${getRowCenterY(rowIndex)}" dy="0.36em">${text}</text>`,
    ),
  );
  const svg = `<svg width="${PAGE_WIDTH_PX}" height="${PAGE_HEIGHT_PX}" font-family="sans-serif" font-size="${FONT_SIZE_PX}">
    <rect width="100%" height="100%" fill="white"/>${texts.join('')}${overlay}</svg>`;
  const {data, info} = await sharp(Buffer.from(svg))
    .rotate(rotationDeg, {background: 'white'})
    .blur(blurSigmaPx)
    .jpeg()
    .toBuffer({resolveWithObject: true});
  return {
    uri: await writeTemporaryJpeg(outputDirectory, data),
    width: info.width,
    height: info.height,
  };
}

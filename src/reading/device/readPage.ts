import type {Transcript} from '../transcript';
import {detectText} from './detection/detectText';
import type {PagePixels} from './detection/detectText';
import {computeLayout, transformDetection} from './layout/pageLayout';
import type {PageLayout} from './layout/pageLayout';
import {computeRegion} from './layout/region';
import {getWidth, mergeBoxes} from './layout/textBox';
import type {TextBox} from './layout/textBox';
import {computeMean, sortBy} from './math/statistics';
import {createRotation} from './math/transform';
import {sampleCrop} from './recognition/crop';
import {createAlphabet, extractFrames} from './recognition/frames';
import {decodeGreedily, joinGlyphs} from './recognition/greedyDecoder';
import type {OcrModels} from './runtime';

const CROP_HEIGHT_PX = 48;
const MIN_DIGIT_PROBABILITY = 0.9;

export async function readPage(
  pixels: PagePixels,
  models: OcrModels,
  onProgress: (fraction: number) => void,
): Promise<Transcript> {
  const alphabet = createAlphabet(models.dictionary);

  async function readBox({imageToPage}: PageLayout, box: TextBox) {
    const padded = {
      ...box,
      left: box.left - 0.9 * box.height,
      right: box.right + 0.9 * box.height,
      height: 2.2 * box.height,
    };
    const width = 8 * Math.ceil((6 * getWidth(padded)) / padded.height);
    const crop = sampleCrop({image: pixels.image, imageToPage}, padded, {
      width,
      height: CROP_HEIGHT_PX,
    });
    const plane = new Float32Array(crop.data).map(level => level / 127.5 - 1);
    const data = new Float32Array(3 * plane.length);
    [0, 1, 2].forEach(channel => data.set(plane, channel * plane.length));
    const dims = [1, 3, CROP_HEIGHT_PX, width];
    const output = await models.runRecognizer({data, dims});
    return decodeGreedily(extractFrames(output, alphabet));
  }

  async function scoreLayout(candidate: PageLayout) {
    const samples = sortBy(candidate.lines.flat(), box =>
      Math.abs(getWidth(box) / box.height - 10),
    ).slice(0, 3);
    const probabilities = [0];
    for (const box of samples) {
      const glyphs = await readBox(candidate, box);
      probabilities.push(...glyphs.map(glyph => glyph.probability));
    }
    return computeMean(probabilities);
  }

  const detection = await detectText(pixels, models.runDetector);
  const upright = computeLayout(detection);
  const flipped = computeLayout(
    transformDetection(detection, createRotation(Math.PI)),
  );
  const isFlipped = (await scoreLayout(flipped)) > (await scoreLayout(upright));
  const layout = isFlipped ? flipped : upright;
  const lines: Transcript['lines'] = [];
  for (const boxes of layout.lines) {
    const cells = [];
    const lineBox = mergeBoxes(boxes);
    for (const box of boxes) {
      const glyphs = await readBox(layout, {...box, height: lineBox.height});
      cells.push({
        text: joinGlyphs(glyphs),
        span: {left: box.left, right: box.right},
        isDoubtful: glyphs.some(
          ({char, probability}) =>
            /\d/.test(char) && probability < MIN_DIGIT_PROBABILITY,
        ),
      });
    }
    lines.push({cells, region: computeRegion(lineBox, layout.imageToPage)});
    onProgress(lines.length / layout.lines.length);
  }
  return {lines};
}

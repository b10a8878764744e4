import {capture} from './capture';
import {claim} from './claim';
import {common} from './common';
import {download} from './download';
import {map} from './map';
import {markers} from './markers';
import {review} from './review';
import {settings} from './settings';
import {share} from './share';
import {sync} from './sync';
import {warnings} from './warnings';

export const simplifiedChinese = {
  capture,
  claim,
  common,
  download,
  map,
  markers,
  review,
  settings,
  share,
  sync,
  warnings,
};

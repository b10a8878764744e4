import {claim} from './claim';
import {common} from './common';
import {download} from './download';
import {map} from './map';
import {markers} from './markers';
import {settings} from './settings';
import {share} from './share';
import {sync} from './sync';

export const simplifiedChinese = {
  claim,
  common,
  download,
  map,
  markers,
  settings,
  share,
  sync,
};

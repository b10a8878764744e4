import type {download as english} from '../en/download';

export const download: typeof english = {};

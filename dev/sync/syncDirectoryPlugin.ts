import type {Plugin} from 'vite';

export const syncDirectoryPlugin: Plugin = {name: 'sync-directory'};

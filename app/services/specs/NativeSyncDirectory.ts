import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export type PickedDirectory = {
  /** A persisted tree URI on Android; a base64 bookmark on iOS. */
  handle: string;
  displayName: string;
};

export type DirectoryFile = {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
};

export interface Spec extends TurboModule {
  /** Shows the system's directory picker. Resolves to null on cancellation. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Lists direct children, including those that are not downloaded yet. */
  listFiles(handle: string): Promise<DirectoryFile[]>;
  /** Reads UTF-8 text. Rejects if the provider cannot supply the content now. */
  readFile(handle: string, name: string): Promise<string>;
  /** Creates or replaces the file. */
  writeFile(handle: string, name: string, text: string): Promise<DirectoryFile>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSyncDirectory');

import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export type PickedDirectory = {
  /** A persisted tree URI on Android; a base64 bookmark on iOS. */
  handle: string;
  displayName: string;
};

/** A size or time that the provider does not report is 0. */
export type DirectoryFile = {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
};

export interface Spec extends TurboModule {
  /** Shows the system's directory picker. Resolves to null on cancellation. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /**
   * Lists direct children, including those that are not downloaded yet. Where
   * a drive has equal names, all but one get a suffix: "x (duplicate 1).json".
   */
  listFiles(handle: string): Promise<DirectoryFile[]>;
  /**
   * Rejects if the provider cannot supply the content now. Invalid UTF-8 gives
   * replacement characters on Android, and an empty string on iOS.
   */
  readFile(handle: string, name: string): Promise<string>;
  /** Creates or replaces the file. */
  writeFile(handle: string, name: string, text: string): Promise<DirectoryFile>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSyncDirectory');

import {memoizeResult, runReactNativeCli} from './project.mjs';
import type {PhonePlatform} from './project.mjs';

interface NativeLibrary {
  name: string;
  root: string;
  platforms: Record<PhonePlatform, object | null>;
}

interface AutolinkingConfig {
  dependencies: Record<string, NativeLibrary>;
  project: Record<PhonePlatform, object | null>;
}

/** The output of the command that Gradle and CocoaPods run to find native libraries. */
export const getAutolinkingConfig = memoizeResult((): AutolinkingConfig =>
  JSON.parse(runReactNativeCli(['config'])),
);

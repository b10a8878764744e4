import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {
  assertEmpty,
  assertFileContains,
  findCaptures,
  listFiles,
  OUTPUT_DIRECTORY,
  packageJson,
  readText,
  runReactNativeCli,
} from './project.mjs';
import type {Checks, PhonePlatform} from './project.mjs';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/cornerpost/modules';
const OBJC_DIRECTORY = 'ios/Cornerpost/Modules';
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

const {codegenConfig} = packageJson;
const moduleNames = listFiles(codegenConfig.jsSrcsDir, /\/Native\w+\.ts$/).map(
  path => basename(path, '.ts'),
);

/** Runs codegen for the app and its libraries, and returns a reader of its output. */
function runCodegen(platform: PhonePlatform): (fileName: string) => string {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  // Codegen creates a temporary directory for each library and deletes none.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'cornerpost-codegen-'));
  try {
    runReactNativeCli(
      ['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`],
      {TMPDIR: temporaryDirectory, TEMP: temporaryDirectory},
    );
  } finally {
    rmSync(temporaryDirectory, {recursive: true});
  }
  const paths = listFiles(outputDirectory);
  return fileName =>
    readText(
      paths.find(path => basename(path) === fileName) ??
        assert.fail(`Codegen did not write ${fileName}`),
    );
}

/** Converts each abstract Java method to the Kotlin declaration that overrides it. */
function listKotlinSignatures(javaSpec: string): string[] {
  return findCaptures(javaSpec, /public abstract \w+ (\w+\(.*\));/g).map(
    method => {
      const signature = method.replace(
        /(\w+) (\w+)/g,
        (_match, type, name) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
      );
      return `override fun ${signature}`;
    },
  );
}

function listObjcSignatures(header: string, moduleName: string): string[] {
  const [protocol = ''] = findCaptures(
    header,
    new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'gs'),
  );
  return findCaptures(protocol, /^(- \([^;]+);/gm);
}

function stripFormatting(code: string): string {
  return code.replace(/\s/g, '').replaceAll(',)', ')');
}

function assertImplements(path: string, signatures: string[]): void {
  assert.ok(signatures.length > 0, `Codegen declared no method for ${path}`);
  const source = stripFormatting(readText(path));
  assertEmpty(
    signatures.filter(
      signature => !source.includes(stripFormatting(signature)),
    ),
    `${path} does not implement`,
  );
}

export const nativeModuleChecks: Checks = {
  'android codegen: each module is registered and implements its spec'() {
    const readGeneratedFile = runCodegen('android');
    for (const name of moduleNames) {
      const className = `${name.replace(/^Native/, '')}Module`;
      assertFileContains(
        `${KOTLIN_DIRECTORY}/CornerpostPackage.kt`,
        `${name}Spec.NAME to ::${className}`,
      );
      assertImplements(
        `${KOTLIN_DIRECTORY}/${className}.kt`,
        listKotlinSignatures(readGeneratedFile(`${name}Spec.java`)),
      );
    }
  },

  'ios codegen: each module is registered and implements its spec'() {
    const header = runCodegen('ios')(`${codegenConfig.name}.h`);
    for (const name of moduleNames) {
      const className = codegenConfig.ios.modulesProvider[name];
      assert.ok(className, `codegenConfig.ios.modulesProvider has no ${name}`);
      assertImplements(
        `${OBJC_DIRECTORY}/${className}.mm`,
        listObjcSignatures(header, name),
      );
    }
  },
};

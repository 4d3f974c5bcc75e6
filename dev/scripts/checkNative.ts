/** Checks the native sources as far as that is possible without the platform SDKs. */
import {execFileSync} from 'node:child_process';
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {
  findMatches,
  KOTLIN_ROOT,
  listFiles,
  readText,
} from '../../test/native/support/nativeFiles';
import {resolveFromRoot, ROOT_DIRECTORY} from '../paths';

const OUTPUT_DIRECTORY = 'build/native';
const GSON_JAR = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';

function runCommandSync(command: string, args: string[]): void {
  execFileSync(command, args, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
}

function checkKotlinStyle(): void {
  runCommandSync('ktlint', ['android/app/src/**/*.kt', 'test/native/**/*.kt']);
}

function runKotlinCore(): void {
  if (!existsSync(GSON_JAR)) {
    throw new Error(`GSON_JAR must name Gson's jar, received ${GSON_JAR}`);
  }
  const classDirectory = `${OUTPUT_DIRECTORY}/classes`;
  runCommandSync('kotlinc', [
    ...[`${KOTLIN_ROOT}/widget/core`, 'test/native/kotlin'],
    // Gradle compiles with Kotlin 2.1.
    ...['-language-version', '2.1', '-api-version', '2.1'],
    ...['-Werror', '-classpath', GSON_JAR, '-d', classDirectory],
  ]);
  runCommandSync('kotlin', [
    ...['-classpath', [classDirectory, GSON_JAR].join(path.delimiter)],
    'com.countalong.app.widget.core.WidgetCoreCheckKt',
  ]);
}

function assertContainsAll(
  names: string[],
  source: string,
  description: string,
) {
  const missingNames = names.filter(name => !source.includes(name));
  if (names.length === 0 || missingNames.length > 0) {
    throw new Error(`${description} lacks [${missingNames.join(', ')}]`);
  }
}

/** Returns the selectors of Objective-C method declarations, such as `purchase:resolve:reject:`. */
function listSelectors(source: string): string[] {
  return findMatches(source, /- \(void\)([^;{]+)/g).map(declaration =>
    findMatches(declaration, /(\w+:)/g).join(''),
  );
}

function checkAndroidModules(): void {
  const kotlin = listFiles([KOTLIN_ROOT], /Module\.kt$/).map(readText);
  const specFiles = listFiles(
    [`${OUTPUT_DIRECTORY}/codegen`],
    /\/Native(BackgroundTimersAndroid|Billing|WidgetBridge|QrDecoderAndroid)Spec\.java$/,
  );
  for (const specFile of specFiles) {
    const specName = path.basename(specFile, '.java');
    const signatures = [
      ...readText(specFile).matchAll(/abstract void (\w+)\((.*)\)/g),
    ].map(
      ([, name, parameters]) =>
        `override fun ${name}(${parameters!.replace(/(\w+) (\w+)/g, '$2: $1').replace(/\bdouble\b/g, 'Double')})`,
    );
    const source = kotlin.find(text => text.includes(`: ${specName}(`)) ?? '';
    assertContainsAll(signatures, source, `The Kotlin subclass of ${specName}`);
  }
}

function checkIosModules(): void {
  const header = readText(
    listFiles([OUTPUT_DIRECTORY], /ios\/.*\/CountalongSpecs\.h$/)[0]!,
  );
  const protocols = header.matchAll(/@protocol Native(\w+)Spec([^@]+)@end/g);
  for (const [, moduleName, body] of protocols) {
    const selectors = listSelectors(body!);
    const adapter = `ios/Countalong/Modules/RCT${moduleName}.mm`;
    const implementation = `ios/Countalong/Modules/${moduleName}Module.swift`;
    assertContainsAll(
      selectors,
      listSelectors(readText(adapter)).join(),
      adapter,
    );
    assertContainsAll(
      selectors.map(selector => `@objc(${selector})`),
      readText(implementation),
      implementation,
    );
  }
}

function checkGeneratedInterfaces(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      ...['--path', '.', '--targetPlatform', 'all', '--source', 'library'],
      ...['--outputPath', `${OUTPUT_DIRECTORY}/codegen`],
    ],
    {cwd: ROOT_DIRECTORY},
  );
  checkAndroidModules();
  checkIosModules();
}

function checkProjectFiles(): void {
  runCommandSync('npx', ['jest', '--runInBand', 'test/native/']);
}

rmSync(resolveFromRoot(OUTPUT_DIRECTORY), {
  recursive: true,
  force: true,
});
for (const runCheck of [
  checkKotlinStyle,
  runKotlinCore,
  checkGeneratedInterfaces,
  checkProjectFiles,
]) {
  console.log(`Running ${runCheck.name}`);
  runCheck();
}

/**
 * Fails a release build whose settings are incomplete. Gradle and Xcode run it,
 * and pass the names of the environment variables that their signing needs.
 */
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {parseReleaseSettings} from '../lib/Platform/releaseSettings';

function checkReleaseSettings(variableNames: string[]): void {
  const fileSettings = existsSync('.env')
    ? parseEnv(readFileSync('.env', 'utf8'))
    : {};
  const {config} = parseReleaseSettings({...fileSettings, ...process.env});
  const missingNames = variableNames.filter(name => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing build variables: ${missingNames.join(', ')}`);
  }
  // Xcode cannot read .env, so the entitlements take the host from a build setting.
  const {LINK_HOST} = process.env;
  const expectedHost = new URL(config.linkOrigin).host;
  if (LINK_HOST && LINK_HOST !== expectedHost) {
    throw new Error(
      `LINK_HOST must be ${expectedHost}, the host of LINK_ORIGIN, received ${LINK_HOST}`,
    );
  }
}

try {
  checkReleaseSettings(process.argv.slice(2));
} catch (error) {
  // Xcode lists lines with this prefix as build errors.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}

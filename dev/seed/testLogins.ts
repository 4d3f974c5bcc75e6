import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {hashSecret} from '../../lib/Domain/secrets';
import type {Device} from '../../lib/Domain/documents';
import {getTestLogin, type TestLogin} from '../../test/fakes/onboarding';
import {beginTestScope, endTestScope} from '../../test/support/cleanup';
import {readDocument} from '../emulatorAdmin';
import {createSampleCounters} from './sampleCounters';

async function isLoginValid({
  deviceId,
  recoveryCode,
}: TestLogin): Promise<boolean> {
  const device = await readDocument<Device>(`devices/${deviceId}`);
  return (
    device?.deletedAt === null && device.secretHash === hashSecret(recoveryCode)
  );
}

/** Returns the logins saved at `filePath`, or seeds new sample data if one no longer works. */
export async function loadTestLogins(filePath: string): Promise<TestLogin[]> {
  if (existsSync(filePath)) {
    const savedLogins: TestLogin[] = JSON.parse(readFileSync(filePath, 'utf8'));
    if ((await Promise.all(savedLogins.map(isLoginValid))).every(Boolean)) {
      return savedLogins;
    }
  }
  beginTestScope();
  const {sam, mia} = await createSampleCounters(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  await endTestScope();
  const logins = [sam, mia].map(getTestLogin);
  writeFileSync(filePath, JSON.stringify(logins, null, 2));
  return logins;
}

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { refuse } from '@harvest/domain';
import { describe, expect, test } from 'vitest';

import { createLocalFarm } from '../testing/local-farm.ts';

const SUPERVISOR = 'supervisor@local.example';

/** A phone that was closed with a bag pending, and has been opened again with no signal. */
async function lockedOffline(prepare) {
  const farm = createLocalFarm();
  const phone = await farm.phoneAtScale();
  await prepare?.(phone);
  farm.hasSignal = false;
  await phone.record('1', 12.4);
  await phone.launch();
  const signIn = async (password, email = SUPERVISOR, more) =>
    (await phone.account.signIn({ email, password, ...more })).code;
  return { farm, phone, signIn, stage: () => phone.account.state.value.stage };
}

describe('a first sign-in', () => {
  test.each([
    ['wrong_credentials', SUPERVISOR, 'guess', true],
    ['account_disabled', 'disabled@local.example', 'local', true],
    ['no_connection', SUPERVISOR, 'local', false],
    [undefined, ' Supervisor@Local.example ', 'local', true],
  ])('gives %s', async (code, email, password, hasSignal) => {
    const farm = createLocalFarm();
    const phone = await farm.newPhone();
    farm.hasSignal = hasSignal;
    expect((await phone.account.signIn({ email, password })).code).toBe(code);
  });

  test('stores no password, and less than a keychain item holds', async () => {
    const phone = await createLocalFarm().phoneAtScale();
    const stored = JSON.parse(phone.hardware.secrets.get('account'));
    expect(stored.password).toEqual({
      salt: expect.stringMatching(/^\w{32}$/),
      cost: 2,
      hash: expect.stringMatching(/^\w{64}$/),
    });
    expect(JSON.stringify(stored).length).toBeLessThan(2000);
  });
});

describe('after a relaunch', () => {
  test('the password unlocks with no signal, and recording goes on', async () => {
    const { phone, signIn } = await lockedOffline();
    expect(phone.account.state.value).toMatchObject({ stage: 'locked', waiting: 1 });
    expect(await signIn('guess')).toBe('wrong_offline');
    expect(await signIn('local')).toBeUndefined();
    await phone.record('2', 10);
    expect(phone.app.queue.count.value).toBe(2);
  });

  test('ten wrong passwords, restarts or not, leave only the server to ask', async () => {
    const { farm, phone, signIn } = await lockedOffline();
    for (let tries = 0; tries < 9; tries += 1) expect(await signIn('guess')).toBe('wrong_offline');
    await phone.launch();
    expect(await signIn('guess')).toBe('offline_tries_used');
    expect(await signIn('local')).toBe('offline_tries_used');
    farm.hasSignal = true;
    expect(await signIn('local')).toBeUndefined();
  });

  test('the bags upload while the app is still locked', async () => {
    const { farm, phone } = await lockedOffline();
    farm.hasSignal = true;
    await phone.account.uploadNow();
    expect(phone.account.state.value).toMatchObject({ stage: 'locked', waiting: 0 });
  });

  test('biometrics unlock with no signal, but only once they have been turned on', async () => {
    const without = await lockedOffline();
    expect((await without.phone.account.biometrics.unlock()).code).toBe('needs_password');
    const { phone, stage } = await lockedOffline((first) =>
      first.account.biometrics.setEnabled(true),
    );
    await phone.account.biometrics.unlock();
    expect([without.stage(), stage()]).toEqual(['locked', 'open']);
  });

  test('three biometric failures need the password, and backing out is no failure', async () => {
    const { phone, signIn } = await lockedOffline((first) =>
      first.account.biometrics.setEnabled(true),
    );
    const codes = [];
    for (const answer of ['failed', 'cancelled', 'failed', 'failed', 'verified']) {
      phone.hardware.biometricAnswer = answer;
      codes.push((await phone.account.biometrics.unlock()).code);
      await phone.launch();
    }
    expect(codes).toEqual(['failed', 'cancelled', 'failed', 'needs_password', 'needs_password']);
    await signIn('local');
    expect(phone.account.biometrics.state.value).toBe('on');
  });

  test('an expired session needs the password, and signing in again keeps the queue', async () => {
    const { farm, phone, signIn } = await lockedOffline((first) =>
      first.account.biometrics.setEnabled(true),
    );
    farm.services.auth.refresh = async () => refuse('session_expired');
    farm.hasSignal = true;
    await phone.account.uploadNow();
    expect(phone.account.biometrics.state.value).toBe('needs_password');
    farm.hasSignal = false;
    await signIn('local');
    expect([phone.app.isSessionExpired.value, phone.app.queue.count.value]).toEqual([true, 1]);
    farm.hasSignal = true;
    await signIn('local');
    await farm.advance(0);
    expect([phone.app.isSessionExpired.value, phone.app.queue.count.value]).toEqual([false, 0]);
  });
});

describe('leaving the phone', () => {
  test('sign-out waits for the bags, or for a file of them, and keeps the store', async () => {
    const { farm, phone, signIn } = await lockedOffline();
    await signIn('local');
    expect((await phone.account.signOut()).code).toBe('bags_waiting');
    const { value: confirmFile } = await phone.app.queue.saveToFile();
    expect((await phone.account.signOut()).code).toBe('bags_waiting');
    await confirmFile();
    const [file] = phone.hardware.savedFiles.values();
    expect(JSON.parse(file).checkouts).toMatchObject([
      { bags: [{ workerId: 'worker-0001', weightKg: 12.4 }], bins: [{ binNumber: 'A1' }] },
    ]);
    expect((await phone.account.signOut()).ok).toBe(true);
    expect(phone.hardware.secrets.size).toBe(0);
    farm.hasSignal = true;
    await phone.signIn();
    expect(phone.app.ownBags.all.value).toMatchObject([{ syncState: 'uploaded' }]);
  });

  test("the next user is warned of the last one's bags, and never sees them", async () => {
    const { farm, phone, signIn } = await lockedOffline();
    const { uploadBags } = farm.services.sync;
    farm.services.sync.uploadBags = async () => refuse('server_busy');
    farm.hasSignal = true;
    expect(await signIn('local', 'supervisor2@local.example')).toBe('bags_waiting');
    await signIn('local', 'supervisor2@local.example', { despiteWaitingBags: true });
    expect([phone.app.user.value.name, phone.app.queue.count.value]).toEqual(['Nandi Sithole', 0]);
    await phone.account.signOut();
    farm.services.sync.uploadBags = uploadBags;
    await phone.signIn();
    expect(phone.app.ownBags.all.value).toMatchObject([{ syncState: 'uploaded' }]);
  });
});

describe('a store that cannot be used', () => {
  const damage = (path) => {
    writeFileSync(path, 'This was once a database.'.repeat(500));
  };
  const upgrade = (path) => {
    const database = new DatabaseSync(path);
    database.exec('pragma user_version = 999');
    database.close();
  };

  test.each([
    ['unreadable', damage],
    ['newer', upgrade],
  ])('is reported as %s and left as it is', async (problem, spoil) => {
    const { phone } = await lockedOffline();
    await phone.device.close();
    const path = join(phone.folder, readdirSync(phone.folder)[0]);
    spoil(path);
    const before = readFileSync(path);
    await phone.launch();
    await phone.account.reopenStore();
    expect(phone.account.state.value).toEqual({ stage: 'store_problem', problem });
    expect(readFileSync(path).equals(before)).toBe(true);
  });
});

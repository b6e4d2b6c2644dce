import { randomUUID } from 'node:crypto';
import { ApiClient } from '@kitesurf/kit/api-client';
import { PASSWORD, signInRider, signUpRider } from '@kitesurf/kit/seed';
import { describe, expect, test } from 'vitest';
import { expectError, useTestServer } from '../../../test/support';

const server = useTestServer();
const NEW_PASSWORD = 'maré-cheia-22';
const postAuth = (path, body) => server.signedOut.request('POST', `/auth/${path}`, body);

async function createAccount(fields = {}) {
  const email = `${randomUUID()}@example.com`;
  return { email, rider: await signUpRider(server.url, { email, ...fields }) };
}

describe('signing up and in', () => {
  test('the email ignores case and surrounding spaces', async () => {
    const { email, rider } = await createAccount();
    expect((await signInRider(server.url, ` ${email.toUpperCase()} `)).id).toBe(rider.id);
  });

  test('an email has one account', async () => {
    const { email } = await createAccount();
    await expectError(
      postAuth('sign-up', { email, name: 'Ana', password: PASSWORD }),
      'email_taken',
    );
  });

  test.each([
    ['Password1', 'password_too_common'],
    ['seven77', 'invalid_input'],
    ['ab'.repeat(65), 'invalid_input'],
  ])('the password %s is refused', async (password, code) => {
    await expectError(
      postAuth('sign-up', { email: 'new@example.com', name: 'Ana', password }),
      code,
    );
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await createAccount();
    const known = await postAuth('sign-in', { email, password: 'incorrect' });
    const unknown = await postAuth('sign-in', {
      email: 'nobody@example.com',
      password: 'incorrect',
    });
    expect([known.status, known.body]).toEqual([401, unknown.body]);
  });

  test('ten failures throttle the account on every instance', async () => {
    const { email } = await createAccount();
    for (let attempt = 0; attempt < 10; attempt++) {
      await postAuth('sign-in', { email, password: 'incorrect' });
    }
    const otherInstance = new ApiClient((await server.addInstance()).context.settings.publicUrl);
    await expectError(
      otherInstance.request('POST', '/auth/sign-in', { email, password: PASSWORD }),
      'rate_limited',
    );
  });
});

describe('logins', () => {
  test('an access token expires after 15 minutes', async () => {
    const { rider } = await createAccount();
    await rider.get('/me');
    server.clock.advanceMinutes(15);
    await expectError(rider.requestOnce('GET', '/me'), 'unauthenticated');
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    const { rider } = await createAccount();
    await postAuth('refresh', rider.tokens);
    expect([await rider.refreshTokens(), await rider.refreshTokens()]).toEqual([true, true]);
  });

  test('replaying a token after its successor was used ends the login', async () => {
    const { rider } = await createAccount();
    const copiedTokens = rider.tokens;
    await rider.refreshTokens();
    await rider.refreshTokens();
    await expectError(postAuth('refresh', copiedTokens), 'unauthenticated');
    await expectError(rider.request('GET', '/me'), 'unauthenticated');
  });

  test('signing out stops the next request', async () => {
    const { rider } = await createAccount();
    await rider.get('/me');
    await postAuth('sign-out', rider.tokens);
    await expectError(rider.request('GET', '/me'), 'unauthenticated');
  });

  test('changing the password ends only the other logins', async () => {
    const { email, rider } = await createAccount();
    const otherDevice = await signInRider(server.url, email);
    await rider.post('/auth/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
    await expectError(otherDevice.request('GET', '/me'), 'unauthenticated');
    expect(await rider.get('/me')).toMatchObject({ email });
  });
});

describe('resetting a password', () => {
  async function requestCode(fields?) {
    const { email, rider } = await createAccount(fields);
    await postAuth('reset-code', { email });
    await server.runQueuedJobs();
    const mail = server.mailbox.mails.find(({ to }) => to === email);
    return {
      rider,
      mail,
      reset: { email, code: /\d{6}/.exec(mail.text)[0], password: NEW_PASSWORD },
    };
  }

  test('the code sets a new password and ends existing logins', async () => {
    const { rider, reset } = await requestCode();
    await postAuth('reset', reset);
    expect((await postAuth('sign-in', reset)).status).toBe(200);
    await expectError(rider.request('GET', '/me'), 'unauthenticated');
  });

  test('the code works once', async () => {
    const { reset } = await requestCode();
    await postAuth('reset', reset);
    await expectError(postAuth('reset', reset), 'invalid_reset_code');
  });

  test('the code expires after 10 minutes', async () => {
    const { reset } = await requestCode();
    server.clock.advanceMinutes(10);
    await expectError(postAuth('reset', reset), 'invalid_reset_code');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %d wrong tries the right code gets status %d', async (tryCount, status) => {
    const { reset } = await requestCode();
    await Promise.all(
      Array.from({ length: tryCount }, () => postAuth('reset', { ...reset, code: 'xxxxxx' })),
    );
    expect((await postAuth('reset', reset)).status).toBe(status);
  });

  test("the mail is in the rider's language", async () => {
    expect((await requestCode({ language: 'pt' })).mail.subject).toBe(
      'Seu código do Kitesurf Community',
    );
  });

  test('an unknown email gets the same answer and no mail', async () => {
    const { status } = await postAuth('reset-code', { email: 'nobody@example.com' });
    await server.runQueuedJobs();
    expect(status).toBe(204);
    expect(server.mailbox.mails.map(({ to }) => to)).not.toContain('nobody@example.com');
  });
});

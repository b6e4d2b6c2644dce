import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { AppError } from './app-error';
import { Login } from './login';

const TOKENS = { riderId: randomUUID(), accessToken: 'expired', refreshToken: 'first' };

async function createLogin(handleRefresh) {
  const values = new Map();
  const secureStore = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  const login = new Login(secureStore, { POST: handleRefresh });
  await login.signIn(TOKENS);
  return login;
}

function sendRequest(login) {
  return login.authorize(async ({ authorization }) => {
    if (authorization === 'Bearer expired') throw new AppError('unauthenticated');
    return authorization;
  });
}

test('concurrent requests with an expired token share one refresh', async () => {
  const handleRefresh = vi.fn(async () => ({ data: { ...TOKENS, accessToken: 'renewed' } }));
  const login = await createLogin(handleRefresh);
  expect(await Promise.all([sendRequest(login), sendRequest(login)])).toEqual([
    'Bearer renewed',
    'Bearer renewed',
  ]);
  expect(handleRefresh).toHaveBeenCalledOnce();
});

test.each([
  ['network', TOKENS],
  ['unauthenticated', null],
])('after a refresh fails with %s, the stored tokens are %j', async (code, expectedTokens) => {
  const login = await createLogin(() => Promise.reject(new AppError(code)));
  await expect(sendRequest(login)).rejects.toMatchObject({ code });
  expect(login.store.getState().tokens).toEqual(expectedTokens);
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  createClient,
  signUp,
  type ContractTarget,
} from './contractSuiteTarget.ts';

export function defineAccountTests(target: ContractTarget): void {
  it('returns the city without a token', async () => {
    const city = await createClient(target).call('city', {});
    assert.equal(city.timeZone, 'Asia/Seoul');
  });

  it('rejects a reused sign-in code', async () => {
    const { email, code } = await signUp(target);
    assert.equal(
      await createClient(target).getError('signIn', { email, code }),
      '400 wrongCode',
    );
  });

  it('rejects a duplicate nickname in any case', async () => {
    const nickname = (await signUp(target)).nickname.toUpperCase();
    const otherUser = await signUp(target);
    assert.equal(
      await otherUser.getError('updateMe', { nickname }),
      '409 nicknameTaken',
    );
  });

  it('rejects input that fails its schema', async () => {
    const user = await signUp(target);
    assert.equal(
      await user.getError('updateMe', { nickname: 'x' }),
      '400 invalid',
    );
  });

  it('accepts a refresh token again after a lost response', async () => {
    const { refreshToken, id } = await signUp(target);
    await createClient(target).call('refreshTokens', { refreshToken });
    const { accessToken } = await createClient(target).call('refreshTokens', {
      refreshToken,
    });
    const { user } = await createClient(target, accessToken).call('me', {});
    assert.equal(user.id, id);
  });

  it('revokes both tokens at sign-out', async () => {
    const user = await signUp(target);
    const { refreshToken } = user;
    await user.call('signOut', { refreshToken });
    assert.equal(await user.getError('me', {}), '401 signedOut');
    assert.equal(
      await user.getError('refreshTokens', { refreshToken }),
      '401 signedOut',
    );
  });

  it('accepts a push token', async () => {
    const user = await signUp(target);
    assert.deepEqual(
      await user.call('registerPushToken', { token: 'abc', platform: 'ios' }),
      {},
    );
  });

  it('exports an account as text', async () => {
    const user = await signUp(target);
    assert.ok((await user.call('exportMe', {})).includes(user.email));
  });

  it("rejects a deleted account's token", async () => {
    const user = await signUp(target);
    await user.call('deleteMe', {});
    assert.equal(await user.getError('me', {}), '401 signedOut');
  });
}

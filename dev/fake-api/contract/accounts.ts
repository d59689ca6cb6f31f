import type { Backend } from './backends';
import { buildSignup, connectClient, describeOutcome, signUp } from './steps';

export function defineAccountTests(getBackend: () => Backend): void {
  it('signs up, confirms and logs in with the default preferences', async () => {
    const signup = buildSignup();
    const client = await signUp(getBackend(), signup);

    expect((await client.GET('/me')).data).toEqual({
      id: expect.any(String),
      email: signup.email,
      displayName: signup.displayName,
      theme: 'system',
      mailOnPublish: true,
      mailBeforeDeadline: true,
    });
  });

  it('rejects a wrong confirmation code', async () => {
    const client = connectClient(getBackend());
    const signup = buildSignup();
    await client.POST('/auth/signup', { body: signup });

    const result = await client.POST('/auth/confirm', { body: { email: signup.email, code: '1' } });

    expect(describeOutcome(result)).toBe('422 invalid_code code');
  });

  it('rejects a login with an unknown address', async () => {
    const result = await connectClient(getBackend()).POST('/auth/login', { body: buildSignup() });

    expect(describeOutcome(result)).toBe('401 invalid_credentials');
  });

  it('revokes the session on logout', async () => {
    const client = await signUp(getBackend());

    await client.POST('/auth/logout');

    expect(describeOutcome(await client.GET('/leagues'))).toBe('401 unauthenticated');
  });

  it('revokes the session on a password reset', async () => {
    const signup = buildSignup();
    const { email } = signup;
    const client = await signUp(getBackend(), signup);
    await getBackend().advanceClock(60);
    await client.POST('/auth/forgot-password', { body: { email } });
    const code = await getBackend().readMailedCode(email);

    await client.POST('/auth/reset-password', {
      body: { email, code, password: 'nuova-password' },
    });

    expect(describeOutcome(await client.GET('/me'))).toBe('401 unauthenticated');
  });

  it('rejects a password change with a wrong current password', async () => {
    const client = await signUp(getBackend());

    const result = await client.PUT('/me/password', {
      body: { currentPassword: 'sbagliata', newPassword: 'nuova-password' },
    });

    expect(describeOutcome(result)).toBe('422 wrong_password currentPassword');
  });

  it('revokes the session when the account is deleted', async () => {
    const client = await signUp(getBackend());

    await client.DELETE('/me');

    expect(describeOutcome(await client.GET('/me'))).toBe('401 unauthenticated');
  });
}

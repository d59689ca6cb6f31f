import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type Schemas, unwrap, useApi } from '@/api';
import { setTheme } from '@/store/preferences';
import { startSession } from '@/store/session';
import { setUnconfirmedEmail } from '@/store/unconfirmedSignup';

import { pendingSignupStore } from './pendingSignup';

type AuthMutation<Body> = UseMutationResult<unknown, Error, Body>;

const meta = { skipErrorToast: true, skipInvalidation: true };

/** On success the route guards leave the signed-out screens. */
export function useLoginMutation(): UseMutationResult<
  Schemas['SessionView'],
  Error,
  Schemas['LoginInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/auth/login', { body })),
    onSuccess: ({ token, user }) => {
      pendingSignupStore.setState({ signup: null });
      setUnconfirmedEmail(null);
      setTheme(user.theme);
      startSession({ token, userId: user.id });
    },
    meta,
  });
}

export function useSignupMutation(): AuthMutation<Schemas['SignupInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/auth/signup', { body })),
    onSuccess: (_response, signup) => {
      pendingSignupStore.setState({ signup });
      setUnconfirmedEmail(signup.email);
    },
    meta,
  });
}

export function useConfirmSignupMutation(): AuthMutation<Schemas['ConfirmationInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/auth/confirm', { body })),
    onSuccess: () => setUnconfirmedEmail(null),
    meta,
  });
}

export function useForgotPasswordMutation(): AuthMutation<Schemas['ForgotPasswordInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/auth/forgot-password', { body })),
    meta,
  });
}

export function useResetPasswordMutation(): AuthMutation<Schemas['PasswordResetInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/auth/reset-password', { body })),
    meta,
  });
}

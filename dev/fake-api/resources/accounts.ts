import { randomInt, randomUUID } from 'node:crypto';

import type { Schemas, User } from '@/api/types';

import { requireFound, requireUser } from '../access';
import { type Handlers, HttpError } from '../routes';
import type { FakeState, FakeUser } from '../state';

type Signup = Schemas['SignupInput'];

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function findUser(state: FakeState, email: string): FakeUser | undefined {
  return state.users.find((user) => user.email === normalizeEmail(email));
}

function buildUserView({ password: _password, ...user }: FakeUser): User {
  return user;
}

export function createUser(state: FakeState, signup: Signup): FakeUser {
  const user: FakeUser = {
    ...signup,
    id: randomUUID(),
    email: normalizeEmail(signup.email),
    theme: 'system',
    mailOnPublish: true,
    mailBeforeDeadline: true,
  };
  state.users.push(user);
  return user;
}

/** Returns the token of a new session. */
export function createSession(state: FakeState, userId: string): string {
  const token = randomUUID();
  state.userIdsByToken.set(token, userId);
  return token;
}

function revokeSessions(state: FakeState, userId: string): void {
  state.userIdsByToken = new Map([...state.userIdsByToken].filter(([, id]) => id !== userId));
}

function mailCode(state: FakeState, email: string, signup?: Signup): void {
  const code = String(randomInt(100_000, 1_000_000));
  state.mailedCodes.push({ email: normalizeEmail(email), code, signup });
}

/** Consumes a mailed code and returns the sign-up that asked for it, if any. */
function redeemCode(state: FakeState, input: Schemas['ConfirmationInput']): Signup | undefined {
  const email = normalizeEmail(input.email);
  const mailed = state.mailedCodes.find(
    (entry) => entry.email === email && entry.code === input.code,
  );
  if (!mailed) throw new HttpError(422, 'invalid_code', 'code');
  state.mailedCodes = state.mailedCodes.filter((entry) => entry.email !== email);
  return mailed.signup;
}

export const accountHandlers: Handlers = {
  'POST /auth/signup': ({ state, body }) => {
    if (!findUser(state, body.email)) mailCode(state, body.email, body);
  },

  'POST /auth/confirm': ({ state, body }) => {
    createUser(state, requireFound(redeemCode(state, body)));
  },

  'POST /auth/login': ({ state, body }) => {
    const user = findUser(state, body.email);
    if (user?.password !== body.password) throw new HttpError(401, 'invalid_credentials');
    return { token: createSession(state, user.id), user: buildUserView(user) };
  },

  'POST /auth/logout': ({ state, token = '' }) => {
    state.userIdsByToken.delete(token);
  },

  'POST /auth/forgot-password': ({ state, body }) => {
    if (findUser(state, body.email)) mailCode(state, body.email);
  },

  'POST /auth/reset-password': ({ state, body }) => {
    redeemCode(state, body);
    const user = requireFound(findUser(state, body.email));
    user.password = body.password;
    revokeSessions(state, user.id);
  },

  'GET /me': (request) => buildUserView(requireUser(request)),

  'PATCH /me': (request) => buildUserView(Object.assign(requireUser(request), request.body)),

  'PUT /me/password': (request) => {
    const user = requireUser(request);
    if (user.password !== request.body.currentPassword) {
      throw new HttpError(422, 'wrong_password', 'currentPassword');
    }
    user.password = request.body.newPassword;
  },

  'DELETE /me': (request) => {
    const { state } = request;
    const { id } = requireUser(request);
    state.users = state.users.filter((user) => user.id !== id);
    state.players = state.players.filter((player) => player.userId !== id);
    revokeSessions(state, id);
  },
};

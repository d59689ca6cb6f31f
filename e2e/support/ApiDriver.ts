import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';

import { type ApiClient, createApiClient, parseResponse } from './apiClient';

/** The password of the seeded users too. */
const PASSWORD = 'tredici13';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
  /** Sends requests with this user's session. */
  client: ApiClient;
}

/** The /dev routes are not part of the OpenAPI file. */
interface MailMessage {
  subject: string;
  text: string;
}

export function generateEmail(): string {
  return `utente.${randomUUID().slice(0, 8)}@example.com`;
}

/** Controls the accounts, the mail outbox and the clock of the worker's server. */
export class ApiDriver {
  /** Sends requests with no session. */
  readonly client: ApiClient;

  constructor(
    readonly url: string,
    private readonly request: APIRequestContext,
  ) {
    this.client = createApiClient(url);
  }

  async createUser(displayName = 'Luca Ferri'): Promise<TestUser> {
    const email = generateEmail();
    const body = { email, password: PASSWORD, displayName };
    await parseResponse(this.client.POST('/auth/signup', { body }));
    const code = await this.readMailedCode(email);
    await parseResponse(this.client.POST('/auth/confirm', { body: { email, code } }));
    return this.logIn(email);
  }

  async logIn(email: string): Promise<TestUser> {
    const body = { email, password: PASSWORD };
    const { token, user } = await parseResponse(this.client.POST('/auth/login', { body }));
    return { ...user, ...body, token, client: createApiClient(this.url, token) };
  }

  /** Returns the messages sent to `email`, oldest first. */
  async listMail(email: string): Promise<MailMessage[]> {
    const response = await this.request.get(`${this.url}/dev/mail`, {
      params: { to: email },
      failOnStatusCode: true,
    });
    return response.json();
  }

  /** Waits until `email` has received `codeCount` codes, and returns the latest. */
  async readMailedCode(email: string, codeCount = 1): Promise<string> {
    let codes: string[] = [];
    await expect(async () => {
      const messages = await this.listMail(email);
      codes = messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
      expect(codes.length, `codes mailed to ${email}`).toBeGreaterThanOrEqual(codeCount);
    }).toPass({ timeout: 15_000 });
    return codes.at(-1) ?? '';
  }

  /** Moves the server's clock forward, runs the scheduled jobs and returns the new time. */
  async advanceClock(seconds: number): Promise<Date> {
    const response = await this.request.post(`${this.url}/dev/clock`, {
      data: { advanceSeconds: seconds },
      failOnStatusCode: true,
    });
    const { now }: { now: string } = await response.json();
    return new Date(now);
  }

  /** Earlier tests of the worker may have moved the clock, so it differs from `new Date()`. */
  async getServerTime(): Promise<Date> {
    const { response } = await this.client.GET('/health');
    return new Date(response.headers.get('X-Server-Time') ?? '');
  }
}

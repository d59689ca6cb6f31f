import { startTestServer } from '../../scripts/testServer';
import { FakeApi } from '../FakeApi';

/** What the contract suite needs from an implementation of the API. */
export interface Backend {
  url: string;
  fetch: (request: Request) => Promise<Response>;
  readMailedCode: (email: string) => Promise<string>;
  advanceClock: (seconds: number) => Promise<void>;
  stop: () => Promise<void>;
}

export async function startFakeBackend(): Promise<Backend> {
  const fakeApi = new FakeApi();
  return {
    url: 'https://api.example.com',
    fetch: (request) => {
      // Real requests take time. Without it, a join right after a publish would share its timestamp.
      fakeApi.advanceClock(0.001);
      return fakeApi.fetch(request);
    },
    readMailedCode: async (email) => fakeApi.getMailedCode(email),
    advanceClock: async (seconds) => fakeApi.advanceClock(seconds),
    stop: async () => fakeApi.disconnect(),
  };
}

export async function startRealBackend(): Promise<Backend> {
  const { url, stop } = await startTestServer();
  return {
    url,
    fetch,
    async readMailedCode(email) {
      const response = await fetch(`${url}/dev/mail?to=${encodeURIComponent(email)}`);
      const messages: { text: string }[] = await response.json();
      return messages.at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? '';
    },
    async advanceClock(advanceSeconds) {
      await fetch(`${url}/dev/clock`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ advanceSeconds }),
      });
    },
    stop,
  };
}

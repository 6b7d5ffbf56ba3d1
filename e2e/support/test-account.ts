import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';

import type {
  Home,
  HomeList,
  HomeRequest,
  Session,
  SignUpRequest,
  Subscription,
} from '@/models/api-schema';
import sampleData from '@dev/sample-data/sample-data.json';
import { urls } from '@dev/scripts/addresses';

import { createHttpClient } from './http-client';
import { TestHome } from './test-home';
import { generateEmail } from './unique-values';

export type SampleLogin = keyof typeof sampleData.accounts;

const sendAnonymousRequest = createHttpClient(urls.server);

/** A signed-in user of the public API. */
export class TestAccount {
  readonly id;
  readonly email;
  readonly displayName;
  readonly token;
  /** Calls any route as this user. */
  readonly sendRequest;

  private constructor(
    { user, token }: Session,
    readonly password: string,
  ) {
    this.id = user.id;
    this.email = user.email;
    this.displayName = user.displayName;
    this.token = token;
    this.sendRequest = createHttpClient(urls.server, token);
  }

  static async signUp(overrides?: Partial<SignUpRequest>) {
    const { password, accounts } = sampleData;
    const { displayName } = accounts.owner;
    const request = { email: generateEmail(), password, displayName, ...overrides };
    const session = await sendAnonymousRequest<Session>('POST', '/v1/auth/sign-up', request);
    return new TestAccount(session, request.password);
  }

  static async signIn(email: string, password: string) {
    const session = await sendAnonymousRequest<Session>('POST', '/v1/auth/sign-in', {
      email,
      password,
    });
    return new TestAccount(session, password);
  }

  /** The defaults are the name, address and location of the sample home. */
  async createHome(overrides?: Partial<HomeRequest>) {
    const request = { ...sampleData.homes.mapleStreet.details, ...overrides };
    return new TestHome(await this.sendRequest<Home>('POST', '/v1/homes', request), this);
  }

  async getFirstHome() {
    const [home] = (await this.sendRequest<HomeList>('GET', '/v1/homes')).items;
    if (!home) throw new Error(`account ${this.email} has no home`);
    return new TestHome(home, this);
  }

  startSubscription(expiresAt = addDays(new Date(), 30)) {
    const receipt = `sandbox.${randomUUID()}.${getUnixTime(expiresAt)}`;
    return this.sendRequest<Subscription>('PUT', '/v1/me/subscription', { receipt });
  }

  /** Gives the user a phone that receives pushes although the app is not open. */
  async registerPushToken() {
    await this.sendRequest('PUT', '/v1/me/push-token', { token: randomUUID(), platform: 'ios' });
  }

  /** Also stops the simulated devices. Does nothing after a deletion or a password change. */
  async deleteIfPresent() {
    const { email, password } = this;
    const account = await TestAccount.signIn(email, password).catch(() => undefined);
    await account?.sendRequest('DELETE', '/v1/me', { password });
  }
}

/** Every test shares the sample accounts. A test that changes data creates its own account. */
export function signInSample(login: SampleLogin) {
  return TestAccount.signIn(sampleData.accounts[login].email, sampleData.password);
}

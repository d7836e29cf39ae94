import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createEmulatorChecks, startJobs, type RunningJobs } from '../../../dev/jobs';
import { buildRoomUrl } from '../../../domain/codes';
import type { Language } from '../../../domain/languages';
import { PROBED_SERVICES } from '../../../domain/model/alert';
import type { Room } from '../../../domain/model/hospital';
import { getEmulatorPorts } from '../../../scripts/lib/emulatorSettings';
import type { TestHospital, TestSharedPost, TestStaff } from '../TestHospital';
import { clearDatabase, createBrowserServer, type BrowserServer } from './browserServer';
import { createTranslateFunction } from './catalogs';
import { createClient, type Client, type ClientOptions } from './clients';
import type { Service } from './serviceOutage';
import { SITE_ORIGIN } from './site';

export interface AppOptions {
  /** The language of the browsers, the hospital and the staff that a test opens. */
  language: Language;
}

interface TestFixtures extends AppOptions {
  t: TFunction;
  /** The escalation and shift jobs, which run on an empty database from the start of each test. */
  jobs: RunningJobs;
  /** Add a service to make the server's probe of it fail. */
  failingServices: Set<Service>;
  hospital: TestHospital;
  openClient: (options?: ClientOptions) => Promise<Client>;
  openPatient: (room: Pick<Room, 'roomCode'>, options?: ClientOptions) => Promise<Client>;
  openMember: (member: TestStaff | TestSharedPost, options?: ClientOptions) => Promise<Client>;
}

function createChecks({ dependencies }: BrowserServer, failingServices: Set<Service>) {
  const checks = createEmulatorChecks(dependencies, getEmulatorPorts('browser').functions);
  return Object.fromEntries(
    PROBED_SERVICES.map((service) => [
      service,
      async (signal: AbortSignal) => {
        if (failingServices.has(service)) throw new Error(`Injected failure of "${service}"`);
        await checks[service]?.(signal);
      },
    ]),
  );
}

export const test = baseTest.extend<TestFixtures, { server: BrowserServer }>({
  language: ['en', { option: true }],

  t: async ({ language }, use) => use(await createTranslateFunction(language)),

  server: [
    async ({}, use) => {
      const server = createBrowserServer();
      await use(server);
      await server.database.terminate();
    },
    { scope: 'worker' },
  ],

  failingServices: async ({}, use) => use(new Set()),

  jobs: [
    async ({ server, failingServices }, use) => {
      await clearDatabase();
      const jobs = startJobs(server.dependencies, createChecks(server, failingServices));
      await use(jobs);
      await jobs.stop();
    },
    { auto: true },
  ],

  hospital: async ({ server, language }, use) =>
    use(await server.createHospital({ defaultLang: language })),

  openClient: async ({ browser, server, language }, use) => {
    const clients: Client[] = [];
    await use(async ({ path = '/', ...options } = {}) => {
      const client = await createClient(browser, server.dependencies.auth, {
        language,
        ...options,
      });
      clients.push(client);
      if (path !== null) await client.page.goto(path);
      return client;
    });
    await Promise.all(clients.map(({ context }) => context.close()));
    expect(clients.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },

  openPatient: async ({ openClient }, use) =>
    use(({ roomCode }, options) =>
      openClient({ path: buildRoomUrl(SITE_ORIGIN, roomCode), ...options }),
    ),

  openMember: async ({ openClient, server, language }, use) =>
    use(async (member, options) => {
      // Staff see the app in the language of their document, not of their browser.
      const lang = options?.language ?? language;
      if ('lang' in member && lang !== 'en') {
        const staffPath = `hospitals/${member.hospitalId}/staff/${member.id}`;
        await server.database.doc(staffPath).update({ lang });
      }
      return openClient({ caller: member.caller, ...options });
    }),
});

export { expect };

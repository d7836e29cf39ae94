import { delay, range } from 'es-toolkit';
import { CONCURRENCY_LIMIT, ITEM_TIMEOUT_MS, RETRY_DELAY_MS, WorkQueue } from './WorkQueue';

const ITEM_DURATION_MS = 100;

let completedIds: string[];
let failedIds: string[];
let controller: AbortController;
let queue: WorkQueue;

beforeEach(() => {
  jest.useFakeTimers();
  completedIds = [];
  failedIds = [];
  controller = new AbortController();
  queue = new WorkQueue({
    processItem: async ({ id }) => {
      if (id.startsWith('hung')) await new Promise(jest.fn());
      await delay(ITEM_DURATION_MS);
      if (id.startsWith('failing')) throw new Error('Injected failure');
      completedIds.push(id);
    },
    onFailure: ({ id }) => failedIds.push(id),
    getCurrentTime: () => new Date(),
    signal: controller.signal,
  });
});

afterEach(() => jest.useRealTimers());

function addItem(id: string, { hospitalId = 'first', isUrgent = false } = {}) {
  queue.addItem({ id, hospitalId, isUrgent });
}

function addBacklog(prefix: string, options = {}) {
  for (const index of range(10 * CONCURRENCY_LIMIT)) addItem(`${prefix}-${index}`, options);
}

test("an item does not wait for another hospital's emergencies", async () => {
  addBacklog('emergency', { isUrgent: true });
  addItem('other', { hospitalId: 'second' });
  await jest.advanceTimersByTimeAsync(ITEM_DURATION_MS);
  expect(completedIds).toContain('other');
});

test("an emergency does not wait for its hospital's routine items", async () => {
  addBacklog('routine');
  addItem('emergency', { isUrgent: true });
  await jest.advanceTimersByTimeAsync(ITEM_DURATION_MS);
  expect(completedIds).toContain('emergency');
});

test("one hospital's backlog runs only a few items at a time", async () => {
  addBacklog('routine');
  await jest.advanceTimersByTimeAsync(ITEM_DURATION_MS);
  expect(completedIds).toHaveLength(CONCURRENCY_LIMIT);
});

test('an item that two polls find runs once', async () => {
  addItem('call');
  addItem('call');
  await jest.runAllTimersAsync();
  expect(completedIds).toEqual(['call']);
});

test('a hung item times out by itself', async () => {
  addItem('hung');
  addItem('call');
  await jest.advanceTimersByTimeAsync(ITEM_TIMEOUT_MS);
  expect({ completedIds, failedIds }).toEqual({ completedIds: ['call'], failedIds: ['hung'] });
});

test('a failed item runs again only after the retry delay', async () => {
  const attemptCounts = [];
  for (const waitMs of [RETRY_DELAY_MS / 2, RETRY_DELAY_MS, ITEM_DURATION_MS]) {
    addItem('failing');
    await jest.advanceTimersByTimeAsync(waitMs);
    attemptCounts.push(failedIds.length);
  }
  expect(attemptCounts).toEqual([1, 1, 2]);
});

test('an item does not wait for the retries of failed ones', async () => {
  addBacklog('failing');
  await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);
  addBacklog('failing');
  addItem('call');
  await jest.advanceTimersByTimeAsync(ITEM_DURATION_MS);
  expect(completedIds).toEqual(['call']);
});

test('a run that ends finishes its running items and starts no others', async () => {
  addBacklog('routine');
  await jest.advanceTimersByTimeAsync(1);
  controller.abort();
  await jest.runAllTimersAsync();
  expect(completedIds).toHaveLength(CONCURRENCY_LIMIT);
});

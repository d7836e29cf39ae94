import { act, renderHook, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../domain/errors';
import { recordConnectionStatus, resetConnection } from '../services/connection/connectionStore';
import { useRequestResult } from './useAsyncState';

afterEach(resetConnection);

/** The request fails once, and then succeeds. */
async function renderFailedRequest() {
  const request = jest
    .fn<Promise<string>, []>()
    .mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'))
    .mockResolvedValue('data');
  const { result } = renderHook(() => useRequestResult('key', request));
  await waitFor(() => expect(result.current.status).toBe('error'));
  return result;
}

test('a request that failed during an outage loads when the connection returns', async () => {
  const result = await renderFailedRequest();
  await act(async () => recordConnectionStatus('connected'));
  expect(result.current.data).toBe('data');
});

test('a heartbeat does not repeat a request that failed while connected', async () => {
  recordConnectionStatus('connected');
  const result = await renderFailedRequest();
  await act(async () => recordConnectionStatus('connected'));
  expect(result.current.status).toBe('error');
});

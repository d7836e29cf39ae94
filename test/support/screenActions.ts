import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError, type ErrorCode } from '../../domain/errors';
import { sendRequest } from '../../src/services/firebase/requests';

/** Waits for a button with this name, presses the topmost, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', { name })).slice(-1);
  await act(async () => button && fireEvent.press(button));
}

export function fillFields(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Sets the result or the error code of each operation. The test file mocks `firebase/requests`. */
export function mockResponses(responses: Record<string, object | ErrorCode>): void {
  jest.mocked(sendRequest).mockImplementation(async (_endpoint, operation) => {
    const response = responses[operation] ?? null;
    if (typeof response === 'string')
      throw new RequestError(response, `${String(operation)} was refused`);
    return response;
  });
}

export function getRequestInputs(operation: string): unknown[] {
  return jest
    .mocked(sendRequest)
    .mock.calls.filter(([, name]) => name === operation)
    .map(([, , input]) => input);
}

import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Composer } from '../../../src/components/chat/Composer';
import { Button } from '../../../src/components/common/Button';
import { renderWithProviders } from '../renderWithProviders';
import { advanceTime } from './voiceMocks';

export const onSendRecording = jest.fn();

function ComposerWithText({ initialText }: { initialText: string }) {
  const [text, setText] = useState(initialText);
  return (
    <Composer
      senderKind="staff"
      text={text}
      onChangeText={setText}
      onSendText={jest.fn()}
      onSendRecording={onSendRecording}
      quickReplies={<Button label="Yes" onPress={jest.fn()} />}
    />
  );
}

export const renderComposer = (initialText = '') =>
  renderWithProviders(<ComposerWithText initialText={initialText} />);

export const pressButton = (name: string) =>
  userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(screen.getByRole('button', { name }));

/** `fireGestureHandler` plays a whole gesture at once, but time must pass during a hold. */
async function emitHoldEvent(eventName: string, event: object) {
  const { handlerTag } = getByGestureTestId('record-hold');
  const position = { translationX: 0, translationY: 0 };
  await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...position, ...event }));
}

export const changeHoldState = (oldState: State, state: State) =>
  emitHoldEvent('onGestureHandlerStateChange', { oldState, state });
export const slideFinger = (translation: { translationX?: number; translationY?: number }) =>
  emitHoldEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...translation });
export const releaseFinger = () => changeHoldState(State.ACTIVE, State.END);
export const tapRecordButton = () =>
  act(async () => fireGestureHandler(getByGestureTestId('record-tap')));

export async function holdRecordButton(durationMs: number) {
  await changeHoldState(State.UNDETERMINED, State.BEGAN);
  await changeHoldState(State.BEGAN, State.ACTIVE);
  await advanceTime(durationMs);
}

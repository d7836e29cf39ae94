import { useEffect, useEffectEvent } from 'react';
import { toAsciiDigits } from '../../../domain/text';

/** Lets a computer's keyboard operate the PIN pad. */
export function useDigitKeys(onDigit: (digit: string) => void, onDelete: () => void): void {
  const handleKeyDown = useEffectEvent(({ key, repeat, ctrlKey, metaKey }: KeyboardEvent) => {
    if (repeat || ctrlKey || metaKey) return;
    if (/^\p{Nd}$/u.test(key)) onDigit(toAsciiDigits(key));
    if (key === 'Backspace') onDelete();
  });

  useEffect(() => {
    const keyListener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', keyListener);
    return () => document.removeEventListener('keydown', keyListener);
  }, []);
}

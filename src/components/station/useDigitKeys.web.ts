import { useEffect, useEffectEvent } from 'react';

/** Lets a computer's keyboard operate the PIN pad. */
export function useDigitKeys(onDigit: (digit: string) => void, onDelete: () => void): void {
  const handleKeyDown = useEffectEvent(({ key, repeat, ctrlKey, metaKey }: KeyboardEvent) => {
    if (repeat || ctrlKey || metaKey) return;
    if (/^\d$/.test(key)) onDigit(key);
    if (key === 'Backspace') onDelete();
  });

  useEffect(() => {
    const keyListener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', keyListener);
    return () => document.removeEventListener('keydown', keyListener);
  }, []);
}

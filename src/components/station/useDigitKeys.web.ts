import { useEffect } from 'react';

/** Lets a computer's keyboard operate the PIN pad. */
export function useDigitKeys(onDigit: (digit: string) => void, onDelete: () => void): void {
  useEffect(() => {
    function handleKeyDown({ key, repeat, ctrlKey, metaKey }: KeyboardEvent) {
      if (repeat || ctrlKey || metaKey) return;
      if (/^\d$/.test(key)) onDigit(key);
      if (key === 'Backspace') onDelete();
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [onDigit, onDelete]);
}

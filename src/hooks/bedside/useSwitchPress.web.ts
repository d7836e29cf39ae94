import { useEffect, useEffectEvent } from 'react';
import { prepareSounds } from '../../services/audio/ringer';

const SWITCH_KEYS = [' ', 'Enter'];

/**
 * Calls `onPress` once for each press of an accessibility switch, which sends Space or Enter. The
 * keys keep their usual meaning in a text field, and on a control that was reached with Tab. A
 * control that merely kept the focus of a tap does not get them.
 */
export function useSwitchPress(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    let isTabNavigation = false;

    function handleKeyDown(event: KeyboardEvent): void {
      const { key, target } = event;
      if (key === 'Tab') isTabNavigation = true;
      const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
      const isTabbedControl = isTabNavigation && target !== document.body;
      if (!SWITCH_KEYS.includes(key) || isTyping || isTabbedControl) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) handlePress();
    }

    const endTabNavigation = () => (isTabNavigation = false);
    window.addEventListener('keydown', handleKeyDown, true);
    window.addEventListener('pointerdown', endTabNavigation, true);
    prepareSounds();
    return () => {
      window.removeEventListener('keydown', handleKeyDown, true);
      window.removeEventListener('pointerdown', endTabNavigation, true);
    };
  }, []);
}

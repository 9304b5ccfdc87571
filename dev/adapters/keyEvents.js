import { useEffect } from 'react';

function KeyListener({ onKey }) {
  useEffect(() => {
    const handleKeyDown = (event) => onKey({ key: event.code, isRepeat: event.repeat });
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onKey]);

  return null;
}

/** The computer's keyboard stands in for a pedal. */
export const keyEvents = { KeyListener };

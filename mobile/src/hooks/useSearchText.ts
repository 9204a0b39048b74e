import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** The text to search for: null while the field is blank, and behind it while the user types. */
export function useSearchText(typed: string): string | null {
  const text = typed.trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettled(text),
      text === '' ? 0 : TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return (text && settled) || null;
}

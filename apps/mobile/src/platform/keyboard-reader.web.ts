import { useEffect, useEffectEvent } from 'react';

import { STRAY_AFTER_MS, type KeyboardReaderProps } from './reader-contract.ts';

/** Some readers end a code with two keys, such as Tab and Enter. */
const SECOND_ENDING_MS = 100;

function isForSomethingElse({ target, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isField = target instanceof HTMLElement && target.matches(':read-write');
  return isField || ctrlKey || metaKey;
}

/** Gives a function that takes each key, and says whether it was the reader's. */
function collectKeys(onCode: (text: string) => void): (event: KeyboardEvent) => boolean {
  let typed = '';
  let typedAtMs = -Infinity;
  return ({ key, timeStamp }) => {
    const sinceMs = timeStamp - typedAtMs;
    if (sinceMs > STRAY_AFTER_MS) typed = '';
    const code = typed.trim();
    if (key === 'Enter' || key === 'Tab') {
      // With no code before them, these and Space belong to somebody who is using a keyboard.
      if (code === '') return sinceMs < SECOND_ENDING_MS;
      typed = '';
      onCode(code);
    } else if (key.length === 1 && (key !== ' ' || code !== '')) {
      typed += key;
    } else {
      return false;
    }
    typedAtMs = timeStamp;
    return true;
  };
}

/** Takes what a barcode or RFID reader types, and keeps its Enter from pressing a focused button. */
export function KeyboardReader({ onCode }: KeyboardReaderProps): null {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const take = collectKeys((text) => {
      report(text);
    });
    function onKeyDown(event: KeyboardEvent): void {
      if (isForSomethingElse(event) || !take(event)) return;
      event.preventDefault();
      event.stopPropagation();
    }
    window.addEventListener('keydown', onKeyDown, true);
    return () => {
      window.removeEventListener('keydown', onKeyDown, true);
    };
  }, []);
  return null;
}

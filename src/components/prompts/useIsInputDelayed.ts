import { useEffect, useState } from 'react';

const INPUT_DELAY_MS = 500;

/** Returns `true` just after mounting, so that a tap meant for the previous content cannot accept a prompt. */
export function useIsInputDelayed(): boolean {
  const [isDelayed, setIsDelayed] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDelayed;
}

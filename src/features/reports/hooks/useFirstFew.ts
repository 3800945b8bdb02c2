import { useState } from 'react';

const STEP = 30;

/** The start of a long list. `showMore` is null once all of it is shown. */
export function useFirstFew<T>(items: T[], first: number) {
  const [count, setCount] = useState(first);
  return {
    shown: items.slice(0, count),
    showMore: items.length > count ? () => setCount(count + STEP) : null,
  };
}

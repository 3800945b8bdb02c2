import {
  createContext,
  type ReactNode,
  useEffect,
  useReducer,
  useRef,
} from 'react';

export const SLIDE_MS = 200;

export const IsClosingContext = createContext(false);

/**
 * Screens mount a sheet from state. This keeps one that was taken away for as
 * long as it needs to slide out, which also absorbs a double tap on its Save.
 */
export function SheetSlot({ children }: { children: ReactNode }) {
  const last = useRef<ReactNode>(null);
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (children) {
      last.current = children;
    } else if (last.current) {
      const timer = setTimeout(() => {
        last.current = null;
        redraw();
      }, SLIDE_MS);
      return () => clearTimeout(timer);
    }
  }, [children]);

  return (
    <IsClosingContext value={!children}>
      {children || last.current}
    </IsClosingContext>
  );
}

import { type ReactNode, useDeferredValue } from 'react';

/** Renders `children` after the rest of the screen has been painted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

import { createContext, type ReactNode, useContext } from 'react';

const White = createContext(false);

/** Wraps what lies on a card or a sheet, where a white control would not show. */
export function WhiteGround({ children }: { children: ReactNode }) {
  return <White value>{children}</White>;
}

export const useWhiteGround = (): boolean => useContext(White);

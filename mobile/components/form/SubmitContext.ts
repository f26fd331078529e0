import { createContext } from 'react';

/** What Enter does, at a desk, in the one-line fields of a screen or dialog. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

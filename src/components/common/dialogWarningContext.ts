import {createContext} from 'react';

/** A warning about the whole app. Each open Dialog repeats it, because a modal covers the page. */
export const DialogWarningContext = createContext<string | null>(null);

import { createContext, type ReactNode } from 'react';

/** What every screen draws under its top bar, such as the Offline bar. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

import { createContext } from 'react';

export interface Question<Value extends string = string> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; variant?: 'primary' | 'outline' | 'danger' | 'dangerOutline' }[];
  cancelLabel?: string;
}

/** Resolves with the chosen value, or null when the user backs out. */
export type Ask = <Value extends string>(question: Question<Value>) => Promise<Value | null>;

export const DialogContext = createContext<Ask | null>(null);

import type { ComponentType } from 'react';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Mounted while a choice is open. Values are wall-clock strings: YYYY-MM-DD or HH:mm. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minimumDate?: string;
  onPick(value: string): void;
  onDismiss(): void;
}

/** Fills its parent with the hosted checkout, and calls onReturn once when the page goes to returnUrl. */
export interface CheckoutBrowserProps {
  url: string;
  returnUrl: string;
  onReturn(): void;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Sends the file's bytes as the request body without holding them in memory. Rejects when no reply comes. */
  upload(request: {
    url: string;
    method: 'POST' | 'PUT';
    headers: Record<string, string>;
    onProgress?(sentFraction: number): void;
  }): Promise<{ status: number; body: string }>;
}

export interface CalendarEntry {
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
  notes: string;
}

export type PushRegistration = { token: string } | { token: null; reason: 'not-asked' | 'denied' | 'unavailable' };

/** Everything that the app needs from a phone and that a browser lacks. */
export interface Device {
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  CheckoutBrowser: ComponentType<CheckoutBrowserProps>;
  shareText(text: string, title: string): Promise<void>;
  files: {
    pick(): Promise<PickedFile | null>;
    share(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
  };
  /** Opens the system's own form, in which the user saves the entry. */
  addToCalendar(entry: CalendarEntry): Promise<void>;
  push: {
    register(options: { mayAsk: boolean }): Promise<PushRegistration>;
    /** Opens the system's settings, the only place where a denied permission can be given. */
    openSettings(): void;
    /** Reports each tapped notification's data, including the one that started the app. Returns how to stop. */
    onOpen(listener: (data: unknown) => void): () => void;
  };
  reportCrash(error: Error): void;
}

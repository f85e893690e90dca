export interface Storage {
  /** Every stored pair whose key starts with `prefix`, with the prefix taken off. */
  readAll(prefix: string): Promise<[key: string, value: string][]>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  removeWhere(matches: (key: string) => boolean): Promise<void>;
}

/** What the stores need from React Native, kept apart so that they also run under Node. */
export interface System {
  storage: Storage;
  newId(): string;
  onNetworkChange(listener: (isConnected: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}

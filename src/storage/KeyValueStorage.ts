/** Synchronous text storage. Each write is atomic and throws when it fails. */
export type KeyValueStorage = {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
  clearAll: () => void;
};

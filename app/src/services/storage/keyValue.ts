/** The part of AsyncStorage that the app relies on. `setMany` is one transaction. */
export interface KeyValue {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export async function readJson<T>(
  storage: KeyValue,
  key: string,
): Promise<T | undefined> {
  const text = (await storage.getMany([key]))[key];
  return text ? (JSON.parse(text) as T) : undefined;
}

export const writeJson = (storage: KeyValue, key: string, value: unknown) =>
  storage.setMany({ [key]: JSON.stringify(value) });

export async function keysUnder(
  storage: KeyValue,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export const removeUnder = async (storage: KeyValue, prefix: string) =>
  storage.removeMany(await keysUnder(storage, prefix));

/** A phone runs one copy of the app, so nothing else changes what it has saved. */
export function watchSavedValue(_name: string, _mayHaveChanged: () => void): () => void {
  return () => undefined;
}

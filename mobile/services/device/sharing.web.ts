/** Most desktop browsers have no share sheet. Closing the sheet rejects, and is no failure. */
export const shareText: ((message: string) => Promise<unknown>) | undefined =
  'share' in navigator ? (text) => navigator.share({ text }).catch(() => undefined) : undefined;

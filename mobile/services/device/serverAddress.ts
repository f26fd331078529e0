/** Fixed when the app is built. */
export const serverAddress = (): string => (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

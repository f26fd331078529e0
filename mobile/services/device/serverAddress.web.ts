/** The server that serves the web app is its API. In development Metro serves it, and `npm run dev` names the API. */
export const serverAddress = (): string => (__DEV__ ? (process.env.EXPO_PUBLIC_API_URL ?? '') : window.location.origin);

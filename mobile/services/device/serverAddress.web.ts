/** The server that serves the web app is its API. */
export const serverAddress = (): string => window.location.origin;

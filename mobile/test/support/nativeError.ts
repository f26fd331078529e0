/** An error as a native module hands it to JavaScript. */
export const nativeError = (code, message) => Object.assign(new Error(message), { code });

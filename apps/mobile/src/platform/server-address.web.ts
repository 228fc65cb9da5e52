/** The browser build works with the server that served it. */
export const builtInServerAddress: string | null = window.location.origin;

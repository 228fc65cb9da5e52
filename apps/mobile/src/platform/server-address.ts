const configured = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** The server that this build was made for. With none, the app asks on its first run. */
export const builtInServerAddress = configured === '' ? null : configured.replace(/\/+$/, '');

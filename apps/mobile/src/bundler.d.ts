// What Metro makes of files that are not code, and the settings that it writes into a bundle.

declare module '*.po' {
  import type { Messages } from '@lingui/core';

  export const messages: Messages;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'expo/internal/async-require-module' {
  const loader: { unstable_createWorker: typeof Worker };
  export default loader;
}

declare const process: {
  env: { EXPO_PUBLIC_SERVER_URL?: string; EXPO_PUBLIC_SERVICES?: string };
};

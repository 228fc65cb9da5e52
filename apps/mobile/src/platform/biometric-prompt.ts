/** The words of the system's prompt, in the language of the moment. */
export type BiometricPrompt = () => { message: string; cancel: string };

import loader from 'expo/internal/async-require-module';

// On a cross-origin isolated page Expo starts workers from a blob, which the server's content
// security policy forbids. The server sends the same isolation headers with the workers' own files.
loader.unstable_createWorker = Worker;

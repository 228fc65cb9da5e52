// The order matters: the system can start the app for its background task, with no screen at all.
import '@/platform/polyfills';
import '@/platform/start-up';
import 'expo-router/entry';

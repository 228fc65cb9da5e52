export { RecordingScreen as default } from '@/features/recording/recording-screen.tsx';

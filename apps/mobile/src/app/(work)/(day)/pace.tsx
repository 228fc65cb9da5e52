export { PaceScreen as default } from '@/features/pace/pace-screen.tsx';

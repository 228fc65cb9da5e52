export { ScaleScreen as default } from '@/features/scale/scale-screen.tsx';

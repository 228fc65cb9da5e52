export { BagsScreen as default } from '@/features/bags/bags-screen.tsx';

export { HandInScreen as default } from '@/features/hand-in/hand-in-screen.tsx';

export { CheckOutScreen as default } from '@/features/instructions/check-out-screen.tsx';

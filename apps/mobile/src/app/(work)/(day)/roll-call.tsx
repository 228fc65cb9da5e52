export { RollCallScreen as default } from '@/features/roll-call/roll-call-screen.tsx';

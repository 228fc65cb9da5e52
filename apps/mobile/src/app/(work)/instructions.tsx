export { InstructionsScreen as default } from '@/features/instructions/instructions-screen.tsx';

export { StartScreen as default } from '@/features/shell/work-layout.tsx';

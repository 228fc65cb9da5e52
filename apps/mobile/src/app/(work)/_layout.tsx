export { WorkLayout as default } from '@/features/shell/work-layout.tsx';

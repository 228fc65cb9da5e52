export { NotFoundScreen as default } from '@/features/shell/work-layout.tsx';

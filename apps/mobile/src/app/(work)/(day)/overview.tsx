export { OverviewScreen as default } from '@/features/day/overview-screen.tsx';

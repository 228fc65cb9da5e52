export { DayLayout as default } from '@/features/day/day-layout.tsx';

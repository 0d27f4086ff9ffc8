export { TeamList as default } from '@/components/kit/team/TeamList';

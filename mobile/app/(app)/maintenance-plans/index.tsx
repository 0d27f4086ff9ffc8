export { PlanList as default } from '@/components/kit/maintenance/PlanList';

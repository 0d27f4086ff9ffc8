export { NewPlanForm as default } from '@/components/kit/maintenance/PlanForm';

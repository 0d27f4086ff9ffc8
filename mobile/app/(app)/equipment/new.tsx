export { UnitForm as default } from '@/components/kit/equipment/UnitForm';

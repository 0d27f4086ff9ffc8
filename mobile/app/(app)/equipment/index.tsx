export { UnitList as default } from '@/components/kit/equipment/UnitList';

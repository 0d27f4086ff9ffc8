export { PartForm as default } from '@/components/kit/parts/PartForm';

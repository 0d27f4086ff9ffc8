export { PartList as default } from '@/components/kit/parts/PartList';

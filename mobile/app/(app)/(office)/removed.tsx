export { RemovedList as default } from '@/components/kit/removing/RemovedList';

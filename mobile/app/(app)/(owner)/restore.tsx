export { RestoreScreen as default } from '@/components/kit/restore/RestoreScreen';

export { ImportScreen as default } from '@/components/kit/imports/ImportScreen';

export { ScanScreen as default } from '@/components/kit/scan/ScanScreen';

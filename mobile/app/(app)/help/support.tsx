export { SupportScreen as default } from '@/components/kit/help/SupportScreen';

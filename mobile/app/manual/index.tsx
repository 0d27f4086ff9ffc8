export { HelpScreen as default } from '@/components/kit/help/HelpScreen';

export { SetupScreen as default } from '@/components/kit/auth/SetupScreen';

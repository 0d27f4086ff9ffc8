export { AccountScreen as default } from '@/components/kit/account/AccountScreen';

export { SubscriptionScreen as default } from '@/components/kit/subscription/SubscriptionScreen';

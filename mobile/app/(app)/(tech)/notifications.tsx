export { NotificationList as default } from '@/components/kit/notifications/NotificationList';

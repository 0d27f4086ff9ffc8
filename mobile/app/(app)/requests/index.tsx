export { RequestList as default } from '@/components/kit/requests/RequestList';

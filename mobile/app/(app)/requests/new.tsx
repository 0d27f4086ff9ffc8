export { RequestForm as default } from '@/components/kit/requests/RequestForm';

export { CustomerForm as default } from '@/components/kit/customers/CustomerForm';

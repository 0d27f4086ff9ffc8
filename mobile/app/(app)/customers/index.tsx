export { CustomerList as default } from '@/components/kit/customers/CustomerList';

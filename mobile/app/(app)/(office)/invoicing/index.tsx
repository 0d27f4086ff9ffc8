export { PackageList as default } from '@/components/kit/invoicing/PackageList';

export { PackageBuilder as default } from '@/components/kit/invoicing/PackageBuilder';

export { SiteForm as default } from '@/components/kit/sites/SiteForm';

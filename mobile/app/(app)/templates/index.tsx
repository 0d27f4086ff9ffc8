export { TemplateList as default } from '@/components/kit/templates/TemplateList';

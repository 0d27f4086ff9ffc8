export { TemplateForm as default } from '@/components/kit/templates/TemplateForm';

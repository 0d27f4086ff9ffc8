import { newestOf } from '@/components/kit/templates/template';
import { TemplateForm } from '@/components/kit/templates/TemplateForm';
import { templateRoute } from '@/components/kit/templates/templateRoute';

export default templateRoute((template) => <TemplateForm original={newestOf(template)} />);

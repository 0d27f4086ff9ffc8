import { TemplateForm } from '@/components/kit/templates/TemplateForm';
import { templateRoute } from '@/components/kit/templates/templateRoute';

export default templateRoute((template) => <TemplateForm template={template} />);

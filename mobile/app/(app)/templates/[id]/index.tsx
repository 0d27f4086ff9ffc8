import { TemplateDetail } from '@/components/kit/templates/TemplateDetail';
import { templateRoute } from '@/components/kit/templates/templateRoute';

export default templateRoute((template) => <TemplateDetail template={template} />);

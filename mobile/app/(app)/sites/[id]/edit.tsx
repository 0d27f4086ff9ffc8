import { recordRoute } from '@/components/kit/records/RecordGate';
import { SiteForm } from '@/components/kit/sites/SiteForm';

export default recordRoute('site', '/customers', SiteForm);

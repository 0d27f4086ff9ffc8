import { recordRoute } from '@/components/kit/records/RecordGate';
import { SiteDetail } from '@/components/kit/sites/SiteDetail';

export default recordRoute('site', '/customers', SiteDetail);

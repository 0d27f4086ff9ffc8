import { EvidenceBuilder } from '@/components/kit/evidence/EvidenceBuilder';
import { recordRoute } from '@/components/kit/records/RecordGate';

export default recordRoute('equipment', '/evidence', EvidenceBuilder);

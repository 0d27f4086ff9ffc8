export { EvidenceUnits as default } from '@/components/kit/evidence/EvidenceUnits';

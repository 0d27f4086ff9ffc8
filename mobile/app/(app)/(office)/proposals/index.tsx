export { ProposalList as default } from '@/components/kit/proposals/ProposalList';

export { Queue as default } from '@/components/kit/queue/Queue';

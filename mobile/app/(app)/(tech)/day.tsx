export { MyDay as default } from '@/components/kit/day/MyDay';

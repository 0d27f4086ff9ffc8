export { IndicatorsScreen as default } from '@/components/kit/indicators/IndicatorsScreen';

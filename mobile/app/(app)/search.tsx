export { SearchScreen as default } from '@/components/kit/search/SearchScreen';

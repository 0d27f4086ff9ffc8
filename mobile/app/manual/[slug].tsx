export { ArticleScreen as default } from '@/components/kit/help/ArticleScreen';

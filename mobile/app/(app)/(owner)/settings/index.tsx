export { SettingsScreen as default } from '@/components/kit/settings/SettingsScreen';

export { EditSettingsScreen as default } from '@/components/kit/settings/WorkspaceForm';

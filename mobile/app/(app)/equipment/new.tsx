import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UnitForm } from '@/components/kit/equipment/UnitForm';

export default function NewUnitScreen(): ReactElement {
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  return <UnitForm siteId={siteId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SiteForm } from '@/components/kit/sites/SiteForm';

export default function NewSiteScreen(): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return <SiteForm customerId={customerId} />;
}

import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { useOnline } from '@/stores/connection';
import { device } from '@/stores/device';
import { findUnit, type Miss } from './findUnit';
import { ScanCamera } from './ScanCamera';

function openUnit(unitId: string, visitId?: string): void {
  const visit = visitId ? device().view.get('visit', visitId) : undefined;
  if (visit?.values.equipmentIds?.includes(unitId)) {
    return router.dismissTo(`/visits/${visit.id}?unit=${unitId}`);
  }
  if (visit) toast.info('This unit is not on the visit, so its record is shown');
  router.push(`/equipment/${unitId}`);
}

/** With `?visit=`, a unit of that visit opens at its place in the form. */
export function ScanScreen(): ReactElement {
  const { visit } = useLocalSearchParams<{ visit?: string }>();
  const online = useOnline();
  const [shown, setShown] = useState(false);
  const [typed, setTyped] = useState('');
  const [miss, setMiss] = useState<Miss | null>(null);
  // Set from the first report of a code until it misses, or until this screen is shown again.
  const looking = useRef(false);
  const lastScanned = useRef('');

  useFocusEffect(
    useCallback(() => {
      looking.current = false;
      lastScanned.current = '';
      setShown(true);
      return () => setShown(false);
    }, []),
  );

  async function look(text: string): Promise<void> {
    if (looking.current) return;
    looking.current = true;
    setMiss(null);
    const found = await findUnit(text, online);
    if (typeof found === 'string') return openUnit(found, visit);
    looking.current = false;
    setMiss(found);
  }

  function onCode(text: string): void {
    // A code that missed offline deserves another look once the connection is back.
    const sighting = `${online}/${text}`;
    if (looking.current || sighting === lastScanned.current) return;
    lastScanned.current = sighting;
    void look(text);
  }

  return (
    <Screen
      title="Scan QR"
      {...(visit ? { back: `/visits/${visit}` } : { eyebrow: 'Register' })}
      width="form"
    >
      {shown && <ScanCamera onCode={onCode} />}
      {miss && <Banner tone="warning" {...miss} />}
      <TextField
        label="Code on the label"
        placeholder="ABCDE-12345"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void look(typed)}
      />
      <Button label="Open unit" onPress={() => void look(typed)} />
    </Screen>
  );
}

import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { colors, radius } from '@/constants/theme';
import { prepareQrDecoder } from '@/lib/platform/qrDecoder';
import type { CameraProblem } from '@/lib/platform/viewfinderTypes';

const PROBLEMS: Record<CameraProblem, string> = {
  denied: 'The camera is not allowed. Allow it in your settings, or type the code from the label.',
  unavailable: 'The camera could not start. Type the code from the label.',
};

async function openCamera(): Promise<'open' | 'denied'> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
  await prepareQrDecoder();
  return 'open';
}

/** Reports a code many times a second, for as long as it is in view. */
export function ScanCamera({ onCode }: { onCode: (text: string) => void }): ReactElement {
  const [state, setState] = useState<CameraProblem | 'opening' | 'open'>('opening');
  useEffect(() => {
    openCamera().then(setState, () => setState('unavailable'));
  }, []);

  if (state === 'denied' || state === 'unavailable') return <Banner message={PROBLEMS[state]} />;
  return (
    <View style={styles.frame} role="img" aria-label="Camera preview">
      {state === 'open' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setState('unavailable')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.ink,
  },
});

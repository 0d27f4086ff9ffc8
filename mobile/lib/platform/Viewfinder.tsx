import { Camera, CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PHOTO_MIME } from './photoFile';
import type { ViewfinderProps } from './viewfinderTypes';

/** The camera inside the app, so that the system has no cause to stop the app for another one. */
export function Viewfinder({
  ref,
  torch,
  onReady,
  onProblem,
}: ViewfinderProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onProblem('denied')),
      () => onProblem('unavailable'),
    );
  }, [onProblem]);

  useImperativeHandle(ref, () => ({
    async take() {
      const { uri } = await camera.current!.takePictureAsync();
      return { uri, name: null, mime: PHOTO_MIME };
    },
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={() => onProblem('unavailable')}
    />
  );
}

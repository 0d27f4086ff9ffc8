import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { PHOTO_MIME } from './photoFile';
import type { ViewfinderProps } from './viewfinderTypes';

const BACK_CAMERA = { facingMode: 'environment', width: 1920, height: 1440 };

const openCamera = async (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });

/** In a browser, expo-camera takes the default 640 px picture, too coarse to read a nameplate. */
export function Viewfinder({ ref, onReady, onProblem }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = openCamera().then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        return stream.getTracks();
      },
      (error: Error) => {
        onProblem(error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
        return [];
      },
    );
    return () => void opening.then((tracks) => tracks.forEach((track) => track.stop()));
  }, [onProblem]);

  useImperativeHandle(ref, () => ({
    async take() {
      const frame = video.current!;
      const canvas = new OffscreenCanvas(frame.videoWidth, frame.videoHeight);
      canvas.getContext('2d')!.drawImage(frame, 0, 0);
      const picture = await canvas.convertToBlob({ type: PHOTO_MIME, quality: 1 });
      return { uri: URL.createObjectURL(picture), name: null, mime: PHOTO_MIME };
    },
  }));

  return (
    <video
      ref={video}
      aria-label="Camera preview"
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady({ hasTorch: false })}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

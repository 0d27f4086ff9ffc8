import { useEffect, useRef, type ReactElement } from 'react';
import Pad from 'signature_pad';
import { colors } from '@/constants/theme';
import { holdsLine, type SignaturePadProps } from '../signing';

const PIXELS_PER_POINT = 2;
const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Fills its parent, and redraws its strokes to scale when that changes size. */
export function SignaturePad({ onInk }: SignaturePadProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = element.current!;
    const pad = new Pad(canvas, { penColor: colors.ink, minWidth: 1.2, maxWidth: 3 });
    pad.addEventListener('endStroke', () => {
      if (holdsLine(pad.toData())) onInk(pad.toDataURL());
    });
    let width = 0;
    const observer = new ResizeObserver(() => {
      if (canvas.clientWidth === 0 || canvas.clientWidth === width) return;
      const scale = canvas.clientWidth / (width || canvas.clientWidth);
      const strokes = pad.toData().map((stroke) => ({
        ...stroke,
        points: stroke.points.map((point) => ({
          ...point,
          x: point.x * scale,
          y: point.y * scale,
        })),
      }));
      width = canvas.clientWidth;
      canvas.width = width * PIXELS_PER_POINT;
      canvas.height = canvas.clientHeight * PIXELS_PER_POINT;
      canvas.getContext('2d')?.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      pad.fromData(strokes);
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, [onInk]);
  return <canvas ref={element} role="img" aria-label="Signature pad" style={FILL} />;
}

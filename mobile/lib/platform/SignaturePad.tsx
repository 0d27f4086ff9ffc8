import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { colors } from '@/constants/theme';
import { holdsLine, type SignaturePadProps, type Stroke } from '../signing';

const BARE_PAD = `body,html{width:100%;height:100%}.m-signature-pad--footer{display:none}
.m-signature-pad{position:absolute;top:0;left:0;width:100%;height:100%;margin:0;border:0;box-shadow:none}
.m-signature-pad--body{top:0;right:0;bottom:0;left:0;border:0}`;

// The library's page ignores a cancelled touch, which has no position. End it where it last was.
const END_CANCELLED_STROKES = `(() => {
  let last;
  for (const type of ['pointerdown', 'pointermove'])
    document.addEventListener(type, ({ clientX, clientY }) => (last = { clientX, clientY }), true);
  document.addEventListener('pointercancel', () =>
    document.dispatchEvent(new PointerEvent('pointerup', last)));
})(); true;`;

function Canvas({ ink, onInk, onDrawing }: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvas}
      // Painted only onto an empty pad, as after the system has stopped its web view.
      dataURL={ink ?? undefined}
      webStyle={BARE_PAD}
      webviewProps={{ injectedJavaScript: END_CANCELLED_STROKES }}
      // Despite its name, this is what keeps Android's scroll view from taking over a stroke.
      nestedScrollEnabled
      // A page that is loaded anew in mid-stroke never reports that stroke's end.
      onLoadEnd={() => onDrawing(false)}
      penColor={colors.ink}
      minWidth={1.2}
      maxWidth={3}
      onBegin={() => onDrawing(true)}
      onEnd={() => {
        onDrawing(false);
        canvas.current?.getData();
      }}
      onGetData={(strokes) => {
        if (ink || holdsLine(JSON.parse(strokes) as Stroke[])) canvas.current?.readSignature();
      }}
      onOK={onInk}
    />
  );
}

/** Fills its parent. A resized canvas loses its strokes, so each width starts from the kept ink. */
export function SignaturePad(props: SignaturePadProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-label="Signature pad"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}
    >
      <Canvas key={width} {...props} />
    </View>
  );
}

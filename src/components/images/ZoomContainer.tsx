import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import {layoutStyles} from '../../theme';
import {ViewerButton} from './ViewerButton';

const BUTTON_ZOOM_SCALE = 2.5;

/** Zooms by pinch and double tap, and by a button for mouse and keyboard users. */
export default function ZoomContainer({
  children,
}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoom(): void {
    zoomRef.current?.zoom(isZoomed ? 1 : BUTTON_ZOOM_SCALE);
    setIsZoomed(!isZoomed);
  }

  function handleGestureEnd(): void {
    setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1);
  }

  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <ResumableZoom ref={zoomRef} maxScale={4} onGestureEnd={handleGestureEnd}>
        {children}
      </ResumableZoom>
      <ViewerButton
        side="left"
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        label={t(
          isZoomed ? 'community.images.zoomOut' : 'community.images.zoomIn',
        )}
        onPress={toggleZoom}
      />
    </GestureHandlerRootView>
  );
}

import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {layoutStyles} from '../../theme';

/** Shrinks above the keyboard. The offset is measured because the header and banners vary in height. */
export function KeyboardAvoidingContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [topOffset, setTopOffset] = useState(0);

  function measureTopOffset(): void {
    containerRef.current?.measureInWindow((_left, top) => setTopOffset(top));
  }

  return (
    <View
      ref={containerRef}
      onLayout={measureTopOffset}
      style={layoutStyles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={layoutStyles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

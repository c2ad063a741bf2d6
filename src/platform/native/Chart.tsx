import SvgChart, {SVGRenderer} from '@wuba/react-native-echarts/svgChart';
import * as echarts from 'echarts/core';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {chartModules} from '../chartModules';
import type {ChartProps} from '../types';

echarts.use([SVGRenderer, ...chartModules]);

export default function Chart({
  option,
  height,
  accessibilityLabel,
}: ChartProps): ReactElement {
  const surfaceRef = useRef(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0) {
      return;
    }
    const chart = echarts.init(surfaceRef.current, null, {
      renderer: 'svg',
      width,
      height,
    });
    chart.setOption(option);
    return () => chart.dispose();
  }, [option, width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {/* The chart's gesture responder would prevent the page from scrolling. */}
      <SvgChart ref={surfaceRef} handleGesture={false} />
    </View>
  );
}

import * as echarts from 'echarts/core';
import {SVGRenderer} from 'echarts/renderers';
import {useEffect, useRef, type ReactElement} from 'react';
import {chartModules} from '../chartModules';
import type {ChartProps} from '../types';

echarts.use([SVGRenderer, ...chartModules]);

export default function Chart({
  option,
  height,
  accessibilityLabel,
}: ChartProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const chart = echarts.init(container, null, {renderer: 'svg'});
    chart.setOption(option);
    const observer = new ResizeObserver(() => chart.resize());
    observer.observe(container);
    return () => {
      observer.disconnect();
      chart.dispose();
    };
  }, [option]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={accessibilityLabel}
      style={{height}}
    />
  );
}

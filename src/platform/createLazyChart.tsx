import {lazy, Suspense, type ComponentType} from 'react';
import {View} from 'react-native';
import type {ChartProps} from './types';

/** Defers loading ECharts until a chart is rendered, and reserves the chart's height meanwhile. */
export function createLazyChart(
  loadChart: () => Promise<{default: ComponentType<ChartProps>}>,
): ComponentType<ChartProps> {
  const Chart = lazy(loadChart);
  return function LazyChart(props) {
    return (
      <Suspense fallback={<View style={{height: props.height}} />}>
        <Chart {...props} />
      </Suspense>
    );
  };
}

// checkNative.ts bundles this entry with Metro, runs it and reads the global chartSvg.
import * as echarts from 'echarts/core';
import {SVGRenderer} from 'echarts/renderers';
import {chartModules} from '../src/platform/chartModules';

echarts.use([SVGRenderer, ...chartModules]);
const chart = echarts.init(null, null, {
  renderer: 'svg',
  ssr: true,
  width: 320,
  height: 200,
});
chart.setOption({
  xAxis: {data: ['March']},
  yAxis: {},
  series: {type: 'bar', data: [3]},
});
Object.assign(globalThis, {chartSvg: chart.renderToSVGString()});
chart.dispose();

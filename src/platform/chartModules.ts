import {BarChart, LineChart, PieChart} from 'echarts/charts';
import {
  GridComponent,
  LegendComponent,
  TooltipComponent,
} from 'echarts/components';

/** The ECharts modules that both Chart implementations register. */
export const chartModules = [
  BarChart,
  LineChart,
  PieChart,
  GridComponent,
  LegendComponent,
  TooltipComponent,
];

import {BarChart, PieChart} from 'echarts/charts';
import {GridComponent} from 'echarts/components';

/** The ECharts modules that both Chart implementations register. */
export const chartModules = [BarChart, PieChart, GridComponent];

import {fireEvent, render, screen} from '@testing-library/react-native';
import Svg from 'react-native-svg';
import Chart from '../../src/platform/native/Chart';

const option = {
  animation: false,
  xAxis: {type: 'category', data: ['March', 'April']},
  yAxis: {},
  series: [{type: 'bar', data: [3, 7]}],
};

it('draws the option as SVG once its width is known', () => {
  render(
    <Chart option={option} height={200} accessibilityLabel="Loans per month" />,
  );
  const chart = screen.getByRole('img', {name: 'Loans per month'});
  expect(chart).toBeEmptyElement();

  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 320}}});

  expect(chart.findByType(Svg).props).toMatchObject({width: 320, height: 200});
  const labels = chart
    .findAllByType('RNSVGTSpan')
    .map(({props}) => props.content);
  expect(labels).toEqual(expect.arrayContaining(['March', 'April']));
});

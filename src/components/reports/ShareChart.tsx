import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {layoutStyles, useColors, type ColorName} from '../../theme';
import {Text} from '../common/Text';
import {FigureRow} from './FigureRow';

const CHART_SIZE = 112;

interface Share {
  label: string;
  value: number;
  color: ColorName;
}

/** A ring with the percentage of main in its centre and both figures beside it. The values must not both be 0. */
export function ShareChart({
  main,
  rest,
}: {
  main: Share;
  rest: Share;
}): ReactElement {
  const {Chart} = usePlatform();
  const colors = useColors();
  const percentage = `${Math.round((100 * main.value) / (main.value + rest.value))}%`;
  const option = useMemo(
    () => ({
      animation: false,
      color: [colors[main.color], colors[rest.color]],
      series: [
        {
          type: 'pie',
          silent: true,
          radius: ['70%', '95%'],
          label: {show: false},
          data: [
            {name: 'main', value: main.value},
            {name: 'rest', value: rest.value},
          ],
        },
      ],
    }),
    [colors, main.color, main.value, rest.color, rest.value],
  );

  return (
    <View style={layoutStyles.row}>
      <View style={styles.ring}>
        <Chart
          option={option}
          height={CHART_SIZE}
          accessibilityLabel={`${main.label}: ${percentage}`}
        />
        <View style={[StyleSheet.absoluteFill, styles.center]} aria-hidden>
          <Text variant="title">{percentage}</Text>
        </View>
      </View>
      <View style={[layoutStyles.fill, layoutStyles.column]}>
        <FigureRow {...main} />
        <FigureRow {...rest} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {width: CHART_SIZE, height: CHART_SIZE},
  center: {alignItems: 'center', justifyContent: 'center'},
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import formatDate from '../../locales/formatDate';

const HEIGHT = 150;
const MIN_BAR_HEIGHT = 3;

/** Leaves room for the count above the tallest bar. */
const HEADROOM_RATIO = 1.3;

/** The chart reserves this padding for axes even when they are hidden; negative margins cancel it. */
const AXIS_PADDING = { top: 18, right: 14, bottom: 12, left: 30 };

const containerStyle = {
  height: HEIGHT,
  marginTop: -AXIS_PADDING.top,
  marginRight: -AXIS_PADDING.right,
  marginBottom: -AXIS_PADDING.bottom,
  marginLeft: -AXIS_PADDING.left,
};

/** days is a list of { date, count } that ends today. */
export default function ActivityChart({ days }) {
  const { t, i18n } = useTranslation('profile');
  const { colors, fonts, typography } = useTheme();
  const [width, setWidth] = useState(0);
  const description = days
    .map(({ date, count }) => `${formatDate(date, 'EEEE', i18n.language)}: ${t('activity.exerciseCount', { count })}`)
    .join(', ');
  const chartTheme = {
    background: colors.transparent,
    plotBackground: colors.transparent,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: { fontFamily: fonts.semibold, axisLabelSize: typography.caption.fontSize },
  };

  function renderBar({ bar, radius }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const activeColor = bar.dataIndex === days.length - 1 ? colors.primary : colors.primarySoft;
    const fill = bar.value > 0 ? activeColor : colors.track;
    return <Rect x={bar.x} y={bar.baselineY - height} width={bar.width} height={height} rx={radius} fill={fill} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={containerStyle}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={days}
          xKey="date"
          yKey="count"
          width={width}
          height={HEIGHT}
          theme={chartTheme}
          yDomain={[0, HEADROOM_RATIO * Math.max(...days.map(({ count }) => count))]}
          barRadius={6}
          barWidthRatio={0.8}
          labelStrategy="show"
          legend={false}
          showValuesOnTopOfBars
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          formatXLabel={(date) => formatDate(date, 'EEEEEE', i18n.language)}
          renderBar={renderBar}
        />
      )}
    </View>
  );
}

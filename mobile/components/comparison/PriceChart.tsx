import { counted, isPartBid, type ComparedBid } from '@tender/models';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';

import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { fonts, palette, size, space, tones, typeSize } from '@/styles/tokens';
import { shortNumber } from '@/utils/numberText';

type Point = { place: number; price: number; color: string };

const theme = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.divider,
  typography: { fontFamily: fonts.drawn, axisLabelSize: typeSize.xs },
  text: palette.text,
  mutedText: palette.secondaryText,
};

function colorOf({ isLowest, overBudget }: ComparedBid): string {
  if (isLowest) return tones.green.text;
  return overBudget ? palette.star : palette.teal;
}

/** The prices from lowest to highest, against a dashed line for the budget. */
export const PriceChart = memo(function PriceChart({ bids, budget }: { bids: ComparedBid[]; budget: number | null }) {
  const [width, setWidth] = useState(0);
  const points: Point[] = bids
    .filter((bid) => !isPartBid(bid))
    .sort((a, b) => a.price - b.price)
    .map((bid, index) => ({ place: index + 1, price: bid.price, color: colorOf(bid) }));
  if (points.length === 0) return null;
  const top = Math.max(budget ?? 0, points.at(-1)?.price ?? 0);

  // The library has no reference line for bars, so the tallest bar, whose scale is known, draws it.
  const renderBar = ({ bar }: BarChartRenderBarProps<Point>) => {
    const budgetY =
      budget !== null && bar.dataIndex === points.length - 1 ? bar.baselineY - (bar.height * budget) / bar.value : null;
    return (
      <G key={bar.key}>
        <Rect x={bar.x} y={bar.y} width={bar.width} height={bar.height} fill={points[bar.dataIndex]?.color} />
        {budgetY !== null && (
          <Line
            x1={size.control}
            x2={width - space.sm}
            y1={budgetY}
            y2={budgetY}
            stroke={palette.text}
            strokeDasharray={[space.sm, space.xs]}
          />
        )}
      </G>
    );
  };

  return (
    <Panel title={budget === null ? 'Prices' : 'Prices against the budget'}>
      <View
        role="img"
        accessible
        aria-label={`Chart of ${counted(points.length, 'price')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <BarChart
            data={points}
            xKey="place"
            yKey="price"
            width={width}
            height={size.chart}
            theme={theme}
            yDomain={{ min: 0, max: top, nice: true }}
            yTickCount={3}
            formatYLabel={shortNumber}
            renderBar={renderBar}
          />
        )}
      </View>
      <AppText kind="tiny" tone="secondary">
        Lowest first.{budget !== null && ' The dashed line is your budget.'}
        {points.length < bids.length && ' Bids that leave items out are not drawn.'}
      </AppText>
    </Panel>
  );
});

const styles = StyleSheet.create({
  chart: { height: size.chart },
});

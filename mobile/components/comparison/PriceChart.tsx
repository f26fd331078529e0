import { counted, isComparable, markedName, type ComparedBid } from '@tender/models';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect, Text, TSpan } from 'react-native-svg';

import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { comparisonSize, fonts, palette, radius, size, space, tones, typeSize } from '@/styles/tokens';
import { amountText } from '@/utils/numberText';

import { shortened, widthOf } from './fitting';

const MOST_BARS = 12;

type Point = { id: string; price: number; bid: ComparedBid };

const theme = { background: palette.card, plotBackground: palette.card };
const lettering = { fontFamily: fonts.drawn, fontSize: typeSize.xs, fill: palette.text };

function colorOf({ isLowest, overBudget }: ComparedBid): string {
  if (isLowest) return tones.green.text;
  return overBudget ? palette.star : palette.teal;
}

/** The prices from lowest to highest, each under its supplier's name, against a dashed line for the budget. */
export const PriceChart = memo(function PriceChart({ bids, budget }: { bids: ComparedBid[]; budget: number | null }) {
  const [width, setWidth] = useState(0);
  const comparable = bids.filter(isComparable).sort((a, b) => a.price - b.price);
  const points: Point[] = comparable.slice(0, MOST_BARS).map((bid) => ({ id: bid.id, price: bid.price, bid }));
  if (points.length === 0) return null;
  const top = Math.max(budget ?? 0, points.at(-1)?.price ?? 0);
  const height = points.length * comparisonSize.chartRow + size.control;

  // The library has no reference line for bars, so the longest bar, whose scale is known, draws it.
  const renderBar = ({ bar }: BarChartRenderBarProps<Point>) => {
    const { bid } = points[bar.dataIndex]!;
    const [price, middle] = [amountText(bid.price), bar.y + bar.height / 2];
    const budgetX = budget !== null && bar.dataIndex === points.length - 1 && bar.x + (bar.width * budget) / bar.value;
    return (
      <G key={bar.key}>
        <Text x={bar.x} y={middle - space.xs} {...lettering}>
          <TSpan fontWeight="bold">{price}</TSpan>
          <TSpan dx={space.sm}>
            {shortened(
              bid.enteredByBuyer ? markedName(bid, bid.supplier.orgName) : bid.supplier.orgName,
              width - bar.x - widthOf(price, 1),
            )}
          </TSpan>
        </Text>
        <Rect x={bar.x} y={middle} width={bar.width} height={space.md} rx={radius.xs} fill={colorOf(bid)} />
        {budgetX !== false && (
          <Line
            x1={budgetX}
            x2={budgetX}
            y1={0}
            y2={middle + space.xl}
            stroke={palette.text}
            strokeDasharray={[space.xs, space.xs]}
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
        style={{ height }}
      >
        {width > 0 && (
          <BarChart
            data={points}
            orientation="horizontal"
            xKey="id"
            yKey="price"
            width={width}
            height={height}
            theme={theme}
            yDomain={{ min: 0, max: top, nice: false }}
            // It keeps room for its own labels even when they are not shown.
            formatXLabel={() => ''}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            renderBar={renderBar}
          />
        )}
      </View>
      <AppText kind="tiny" tone="secondary">
        {points.length < comparable.length ? `The ${points.length} lowest of ${comparable.length}.` : 'Lowest first.'}
        {budget !== null && ' The dashed line is your budget.'}
        {comparable.length < bids.length && ' Bids that are set aside or leave items out are not drawn.'}
      </AppText>
    </Panel>
  );
});

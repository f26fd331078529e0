import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { WindowedGrid } from '@/components/data/WindowedGrid';

import { openAs, sees, serverForEachTest, tap } from './support/phone';
import { itemScenesOn } from '../../server/test/support/itemScenes';

const current = serverForEachTest();

test('the grid draws the rows that are scrolled to, and a basket less one line is awarded', async () => {
  const { server } = current;
  const buyer = await server.buyer();
  const unitPrices = [0, 1].map((bid) => Array.from({ length: 80 }, (_, item) => 1 + ((item + bid) % 2)));
  const { tender } = await itemScenesOn(server).listOpened(buyer, 80, unitPrices);
  await openAs(buyer, `/tenders/${tender.id}/prices`);
  await tap(/^Two: 3,240\.00/);
  await sees('Your award: 3,240.00');
  expect(screen.queryAllByLabelText(/^Item 80 from/)).toHaveLength(0);

  const grid = screen.UNSAFE_getByType(WindowedGrid);
  const rows = grid.findAllByType(ScrollView).at(-1);
  const { height } = grid.findByProps({ role: 'rowgroup' }).props.style;
  await act(async () => fireEvent.scroll(rows, { nativeEvent: { contentOffset: { x: 0, y: height - 500 } } }));
  expect(screen.queryAllByLabelText(/^Item 1 from/)).toHaveLength(0);
  await tap(/Part 80/);
  await tap('Leave unbought', 'radio');
  await tap('Award');
  await sees('1 item left unbought');
  await tap('Award');
  await sees('Awarded: 3,160.00');
  expect((await buyer.get(`/tenders/${tender.id}`)).awards).toMatchObject([{ price: 1600 }, { price: 1560 }]);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createServerWithList } from '../../../../test/listBuilders';
import { openList } from '../../../../test/openList';
import { buildParsedDish, buildParsedItem, buildParseResult } from '../../../../test/parseBuilders';
import { pressControl } from '../../../../test/pressControl';

it('quotes the request beneath a dish that is only its closest match', async () => {
  const server = createServerWithList();
  const dish = buildParsedDish('vegetable pie', [buildParsedItem('pastry')], { requestedName: 'woolton pie' });
  server.handlers.parseText = () => buildParseResult({ dishes: [dish] });
  await openList(server, { account: { hasAiConsent: true } });
  fireEvent.changeText(screen.getByLabelText('Add items, dishes or meals'), 'woolton pie for four');

  await pressControl('Add to list');

  expect(await screen.findByText('Closest match for “woolton pie”')).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { List } from '../ui';

function buildList(rows) {
  return <List data={rows} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(element) {
  return element.type === View ? element.props.onLayout : getCellLayoutHandler(element.parent);
}

test('ignores the late layout event of a removed row', () => {
  render(buildList(['first', 'second']));
  const handleLayout = getCellLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList(['first']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../List';

const renderList = (names: string[]) => (
  <List data={names} keyExtractor={(name) => name} renderItem={({ item }) => <Text>{item}</Text>} />
);

test.each([[[]], [['Squat']]])(
  'a late layout event is harmless after the data shrank to %j',
  async (names) => {
    await render(renderList(['Bench Press', 'Dip', 'Squat']));
    const { onLayout } = screen.getByText('Squat').parent!.props;
    await screen.rerender(renderList(names));

    expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
  },
);

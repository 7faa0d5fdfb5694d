import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Text } from '../../src/components/Text';

it.each([
  { fontScale: 1, numberOfLines: 3, expected: 3 },
  { fontScale: 1.3, numberOfLines: 2, expected: 3 },
  { fontScale: 3, numberOfLines: 3, expected: 6 },
  { fontScale: 2, numberOfLines: 1, expected: 1 },
  { fontScale: 2, numberOfLines: undefined, expected: undefined },
])(
  'turns a limit of $numberOfLines lines into $expected at font scale $fontScale',
  ({ fontScale, numberOfLines, expected }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(<Text numberOfLines={numberOfLines}>Milk</Text>);

    expect(screen.getByText('Milk').props.numberOfLines).toBe(expected);
  },
);

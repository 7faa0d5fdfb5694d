import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FontScaleProvider } from '../../src/components/FontScaleProvider';
import { Text } from '../../src/components/Text';

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
}

it.each([
  { fontScale: 1, numberOfLines: 3, expected: 3 },
  { fontScale: 1.3, numberOfLines: 2, expected: 3 },
  { fontScale: 3, numberOfLines: 3, expected: 6 },
  { fontScale: 2, numberOfLines: 1, expected: 1 },
  { fontScale: 2, numberOfLines: undefined, expected: undefined },
])(
  'turns a limit of $numberOfLines lines into $expected at font scale $fontScale',
  ({ fontScale, numberOfLines, expected }) => {
    setFontScale(fontScale);

    render(<Text numberOfLines={numberOfLines}>Milk</Text>, { wrapper: FontScaleProvider });

    expect(screen.getByText('Milk').props.numberOfLines).toBe(expected);
  },
);

it('updates the line limit when the font scale changes', () => {
  setFontScale(1);
  render(<Text numberOfLines={2}>Milk</Text>, { wrapper: FontScaleProvider });

  setFontScale(2);

  expect(screen.getByText('Milk').props.numberOfLines).toBe(4);
});

import { render, screen, userEvent } from '@testing-library/react-native';
import { Badge } from '../../src/components/Badge';
import { Checkbox } from '../../src/components/Checkbox';
import { Row } from '../../src/components/Row';

function renderRow(checkboxProp) {
  const handlers = { onPress: jest.fn(), onChange: jest.fn() };
  render(
    <Row
      title="Milk"
      {...{ [checkboxProp]: <Checkbox label="Milk" checked={false} onChange={handlers.onChange} /> }}
      trailing={<Badge label="2 l" />}
      onPress={handlers.onPress}
    />,
  );
  return handlers;
}

describe.each(['leading', 'checkbox'])('with a checkbox as `%s`', (checkboxProp) => {
  it.each(['Milk', '2 l'])('calls onPress once for a press on "%s"', async (text) => {
    const { onPress } = renderRow(checkboxProp);

    await userEvent.press(screen.getByText(text));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('leaves a press on a nested control to that control', async () => {
    const { onPress, onChange } = renderRow(checkboxProp);

    await userEvent.press(screen.getByRole('checkbox'));

    expect(onChange).toHaveBeenCalledWith(true);
    expect(onPress).not.toHaveBeenCalled();
  });
});

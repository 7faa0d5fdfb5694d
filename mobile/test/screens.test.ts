import { screen, userEvent, within } from '@testing-library/react-native';
import { areas } from '../src/areas';
import { SideMenu } from '../src/navigation/SideMenu';
import { createHousehold, launchApp, pressControl } from './launch';

test("every area's home page opens from the menu", async () => {
  launchApp();
  await createHousehold();

  for (const { title, pages, home } of areas) {
    await pressControl('Menu');
    await userEvent.press(within(screen.UNSAFE_getByType(SideMenu)).getByRole('button', { name: title }));

    // A page that throws is replaced by its error boundary.
    expect(screen.UNSAFE_getAllByType(pages[home])).toHaveLength(1);
  }
});

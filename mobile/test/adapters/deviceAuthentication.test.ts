import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceAuthentication } from '../../adapters/deviceAuthentication';

test('a device with only a passcode is prompted, with the passcode fallback left enabled', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.SECRET);

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('authenticated');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

test('a device without a screen lock returns noPasscode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(SecurityLevel.NONE);

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('noPasscode');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['unknown: -1004, Caller is not running foreground', 'failed'],
])('the error %j returns %j', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error });

  expect(await deviceAuthentication.authenticate('Unlock')).toBe(expected);
});

test('a native exception returns failed', async () => {
  jest.mocked(authenticateAsync).mockRejectedValueOnce(new Error('MissingActivity'));

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('failed');
});

import { Linking } from 'react-native';
import { linkOpener } from '../linkOpener';

test('passes the URL to the system', async () => {
  await linkOpener.openUrl('sms:07700900123');

  expect(Linking.openURL).toHaveBeenLastCalledWith('sms:07700900123');
});

test.each(['tel:07700900123', 'geo:52.2,-1.5'])('rejects when no app handles %s', async url => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(linkOpener.openUrl(url)).rejects.toThrow('Unable to open URL');
});

test('does not treat a cancelled call as a failure', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(linkOpener.openUrl('tel:07700900123')).resolves.toBeUndefined();
});

test('opens the app’s page in the system settings', async () => {
  await linkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, returnToForeground } from '../../../../tests/support/renderApp';
import { getPhotoNames, renderForm } from './renderForm';

const PICKED_PHOTO = { uri: 'file:///a.jpg', width: 1600, height: 1200 };

describe('photos', () => {
  test('are limited in the gallery to the number that still fits', async () => {
    await renderForm({ photoCount: 9 });

    await pressButton('From gallery');

    expect(screen.getByText('10 of 10')).toBeVisible();
    expect(screen.queryByText(/added$/)).toBeNull();
  });

  test('are kept when another picture of the selection is unreadable', async () => {
    const phone = await renderForm();
    jest.spyOn(phone.services.camera, 'pickFromGallery').mockResolvedValue({
      outcome: 'picked',
      photos: [PICKED_PHOTO],
      unreadableCount: 1,
      excessCount: 0,
    });

    await pressButton('From gallery');

    expect(screen.getByText('1 picture couldn’t be read.')).toBeOnTheScreen();
    expect(getPhotoNames()).toEqual(['Photo 1']);
  });

  test('are reported when the gallery allowed more than fit', async () => {
    const phone = await renderForm({ photoCount: 9 });
    jest.spyOn(phone.services.camera, 'pickFromGallery').mockResolvedValue({
      outcome: 'picked',
      photos: [PICKED_PHOTO],
      unreadableCount: 0,
      excessCount: 2,
    });

    await pressButton('From gallery');

    expect(screen.getByText('2 photos weren’t added')).toBeOnTheScreen();
  });

  test('can be tried again after the camera fails', async () => {
    const phone = await renderForm();
    jest.spyOn(phone.services.camera, 'takePhoto').mockRejectedValue(new Error('Camera in use'));

    await pressButton('Take photo');

    expect(screen.getByText('Couldn’t open the camera')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('return to the grid on Undo', async () => {
    await renderForm({ photoCount: 2 });
    await pressButton('Remove photo 1');

    await pressButton('Undo');

    expect(getPhotoNames()).toEqual(['Photo 1, Before', 'Photo 2, After']);
  });
});

describe('a denied camera', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderForm({ notes: 'All done' });
    phone.settings.setState({ isCameraDenied: true });
    await pressButton('Take photo');
  });

  test('offers the phone’s settings', async () => {
    await pressButton('Open settings');

    expect(phone.openedUrls).toEqual(['app-settings:']);
  });

  test('leaves the gallery and Submit working', async () => {
    await pressButton('From gallery');
    await pressButton('Submit');

    expect(phone.mediaStore.uriByKey.size).toBe(2);
  });

  test('is cleared on returning with the permission granted', async () => {
    phone.settings.setState({ isCameraDenied: false });

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeVisible();
  });
});

describe('the viewer', () => {
  test('pages on from the photo that was opened', async () => {
    await renderForm({ photoCount: 3 });
    await pressButton('Photo 2, After');

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: '3 of 3' })).toBeVisible();
  });

  test.each([
    ['changes', 'After', 'Photo 1, After'],
    ['clears', 'Before', 'Photo 1'],
  ])('%s a label', async (_description, label, expectedName) => {
    await renderForm({ photoCount: 1 });
    await pressButton('Photo 1, Before');

    await pressControl('checkbox', label);
    await pressButton('Close');

    expect(getPhotoNames()).toEqual([expectedName]);
  });

  test('returns to a removed photo on Undo', async () => {
    await renderForm({ photoCount: 3 });
    await pressButton('Photo 3');
    await pressButton('Remove photo');

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: '3 of 3' })).toBeVisible();
  });

  test('closes when the last photo is removed, and leaves Undo on the form', async () => {
    await renderForm({ photoCount: 1 });
    await pressButton('Photo 1, Before');

    await pressButton('Remove photo');
    await pressButton('Undo');

    expect(screen.getByText('1 of 10')).toBeVisible();
  });
});

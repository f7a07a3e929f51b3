import { FakePhone, flushMicrotasks } from '../../../../dev/harness/FakePhone';
import {
  buildSingleJobScenario,
  countPhotoFiles,
  withdrawJob,
} from '../../../../dev/harness/jobFixtures';
import { JobDraftEditor } from '../JobDraftEditor';

const { scenario, job } = buildSingleJobScenario();

let phone;
let editor;

beforeEach(async () => {
  phone = await FakePhone.startPhone({ scenario, network: 'offline' });
  editor = new JobDraftEditor(phone.getEngine(), phone.services.photoFiles, job.id);
});

afterEach(() => phone.close());

/** Each photo has a distinct width: 1, 2, 3 and so on. */
function addPhotos(count) {
  const photos = Array.from({ length: count }, (_, index) => ({
    uri: `file:///${index}.jpg`,
    width: index + 1,
    height: 1200,
  }));
  return editor.addPhotos(job, photos);
}

function getStoredDraft() {
  return phone.getState().records.jobDrafts.get(job.id);
}

function getStoredWidths() {
  return getStoredDraft().photos.map(photo => photo.width);
}

function removePhotoAt(index) {
  return editor.removePhoto(getStoredDraft().photos[index].id);
}

function submitDraft() {
  return editor.submitDraft(job, action =>
    phone.enqueueAction(action).then(
      () => true,
      () => false,
    ),
  );
}

describe('editing', () => {
  test('keeps the notes and photos across a restart', async () => {
    await editor.setNotes(job, 'Valve replaced');
    await addPhotos(2);

    await phone.restartApp();

    expect(getStoredDraft()).toMatchObject({
      notes: 'Valve replaced',
      photos: [{ width: 1 }, { width: 2 }],
    });
    expect(await countPhotoFiles(phone)).toBe(2);
  });

  test('deletes a draft that has been emptied', async () => {
    await editor.setNotes(job, 'V');

    await editor.setNotes(job, '');

    expect(getStoredDraft()).toBeUndefined();
  });

  test('keeps notes that are typed while a photo is being saved', async () => {
    await Promise.all([addPhotos(1), editor.setNotes(job, 'Valve replaced')]);

    expect(getStoredDraft()).toMatchObject({ notes: 'Valve replaced', photos: [{ width: 1 }] });
  });

  test('stores every edit once the storage is no longer full', async () => {
    phone.storage.isFull = true;
    await editor.setNotes(job, 'Valve replaced');
    await addPhotos(1);

    phone.storage.isFull = false;
    await editor.saveDraft();

    expect(getStoredDraft()).toMatchObject({ notes: 'Valve replaced', photos: [{ width: 1 }] });
  });
});

describe('adding photos', () => {
  test('keeps the first 10 and deletes the files of the rest', async () => {
    expect(await addPhotos(12)).toEqual({ failedCount: 0, excessCount: 2 });
    expect(await countPhotoFiles(phone)).toBe(10);
  });

  test('keeps the others when one file cannot be written', async () => {
    jest.spyOn(phone.services.photoFiles, 'savePhoto').mockRejectedValueOnce(new Error('ENOSPC'));

    expect(await addPhotos(3)).toEqual({ failedCount: 1, excessCount: 0 });
    expect(getStoredWidths()).toEqual([2, 3]);
  });

  test('keeps a photo whose job was withdrawn while the camera was open', async () => {
    await phone.setOnline(true);
    await withdrawJob(phone, job);

    await addPhotos(1);

    expect(getStoredWidths()).toEqual([1]);
  });

  test('does not upload a photo whose job was completed elsewhere', async () => {
    phone.server.updateDocument('jobs', job.id, { status: 'completed', completed_at: 1 });
    await phone.setOnline(true);

    await addPhotos(1);

    expect(getStoredWidths()).toEqual([1]);
  });
});

describe('removing photos', () => {
  test('restores consecutive removals at their indexes', async () => {
    await addPhotos(4);
    await removePhotoAt(1);
    await removePhotoAt(1);

    await editor.undoRemovals();

    expect(getStoredWidths()).toEqual([1, 2, 3, 4]);
  });

  test('restores the only photo of a draft without notes', async () => {
    await addPhotos(1);
    await removePhotoAt(0);

    await editor.undoRemovals();

    expect(getStoredWidths()).toEqual([1]);
  });

  test('deletes the file when the undo window ends', async () => {
    await addPhotos(2);
    await removePhotoAt(0);

    await jest.advanceTimersByTimeAsync(8000);

    expect(await countPhotoFiles(phone)).toBe(1);
  });

  test('keeps the file of a restored photo', async () => {
    await addPhotos(2);
    await removePhotoAt(0);
    await editor.undoRemovals();

    await jest.advanceTimersByTimeAsync(8000);

    expect(await countPhotoFiles(phone)).toBe(2);
  });

  test('does not restore a photo beyond the limit', async () => {
    await addPhotos(10);
    await removePhotoAt(0);
    await addPhotos(1);

    await editor.undoRemovals();

    expect(getStoredDraft().photos).toHaveLength(10);
  });
});

describe('the clean-up at midnight', () => {
  async function advanceToMidnight() {
    jest.setSystemTime(new Date('2027-01-13T00:00:00Z'));
    await phone.getEngine().handleForeground();
    await flushMicrotasks();
  }

  test('keeps the file of a removal that can still be undone', async () => {
    await addPhotos(1);
    await removePhotoAt(0);

    await advanceToMidnight();

    expect(await countPhotoFiles(phone)).toBe(1);
  });

  test('keeps the file of a draft that could not be stored', async () => {
    phone.storage.isFull = true;
    await addPhotos(1);

    await advanceToMidnight();

    expect(await countPhotoFiles(phone)).toBe(1);
  });
});

describe('submitting', () => {
  test('replaces the draft with one action of the notes and the photos', async () => {
    await editor.setNotes(job, 'All done');
    await addPhotos(2);

    await submitDraft();

    const { outbox } = phone.getState();
    expect(outbox.map(item => item.kind)).toEqual(['completeJob', 'uploadPhoto', 'uploadPhoto']);
    expect(new Set(outbox.map(item => item.action_id)).size).toBe(1);
    expect(getStoredDraft()).toBeUndefined();
  });

  test('includes a keystroke whose write is still in flight', async () => {
    await editor.setNotes(job, 'All don');

    await Promise.all([editor.setNotes(job, 'All done'), submitDraft()]);

    expect(phone.getState().outbox[0].payload.notes).toBe('All done');
    expect(getStoredDraft()).toBeUndefined();
  });

  test('keeps the draft when the action cannot be stored', async () => {
    await editor.setNotes(job, 'All done');
    phone.storage.isFull = true;

    expect(await submitDraft()).toBe(false);
    expect(getStoredDraft().notes).toBe('All done');
  });
});

describe('photos that are still being resized at Submit', () => {
  async function submitDuringResize(photoCount) {
    await editor.setNotes(job, 'All done');
    const [, result] = await Promise.all([submitDraft(), addPhotos(photoCount)]);
    return result;
  }

  test('follow the completion into the outbox', async () => {
    await submitDuringResize(1);

    expect(phone.getState().outbox.map(item => item.kind)).toEqual(['completeJob', 'uploadPhoto']);
    expect(getStoredDraft()).toBeUndefined();
  });

  test.each([
    [9, 2],
    [10, 3],
  ])('share the limit of 10 with %i submitted photos', async (submittedCount, excessCount) => {
    await addPhotos(submittedCount);

    expect(await submitDuringResize(3)).toEqual({ failedCount: 0, excessCount });
    expect(await countPhotoFiles(phone)).toBe(10);
  });

  test('are discarded with the completion', async () => {
    await submitDuringResize(1);

    await phone.getEngine().actions.discardItem(phone.getState().outbox[0]);

    expect(phone.getState().outbox).toEqual([]);
  });
});

describe('discarding', () => {
  test('deletes the draft and its files', async () => {
    await addPhotos(2);
    await removePhotoAt(0);

    await editor.discardDraft();

    expect(getStoredDraft()).toBeUndefined();
    expect(await countPhotoFiles(phone)).toBe(0);
  });

  test('keeps the files when the draft cannot be deleted', async () => {
    await addPhotos(2);
    phone.storage.isFull = true;

    await expect(editor.discardDraft()).rejects.toThrow('isFull');
    expect(await countPhotoFiles(phone)).toBe(2);
  });

  test('keeps the files that a submission of the same draft still has to upload', async () => {
    await editor.setNotes(job, 'All done');
    await addPhotos(2);
    jest.spyOn(phone.storage, 'removeMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await submitDraft();

    await new JobDraftEditor(phone.getEngine(), phone.services.photoFiles, job.id).discardDraft();

    expect(await countPhotoFiles(phone)).toBe(2);
  });
});

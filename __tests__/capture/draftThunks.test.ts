import {buildRingPoints} from '../../dev/stubs/claimFactory';
import {
  addPastedText,
  changeChoices,
  NoCoordinatesError,
  setFixReverted,
} from '../../src/capture/draftEdits';
import {updateClaim} from '../../src/redux/claimThunks';
import {selectDrafts} from '../../src/redux/draftsSlice';
import {
  createDraft,
  createTypedDraft,
  deleteClaimAndDraft,
  discardDraft,
  editDraft,
  openClaimDraft,
  saveDraft,
  selectIsDraftOutdated,
} from '../../src/redux/draftThunks';
import {
  createDraftServices,
  installFakeTimeouts,
  startDraftHarness,
} from './draftHarness';

installFakeTimeouts();

const UTM_TABLE =
  'Datum Zanderij\nPost;Easting;Northing\n1;699500;575000\n2;700500;575000\n3;700500;576000';

let app;
beforeEach(async () => {
  app = await startDraftHarness(createDraftServices('swapped'));
});

async function readSwappedPage() {
  const draftId = await app.capturePages();
  await app.waitForPage(draftId, {readStatus: 'read'});
  return draftId;
}

function saveAs(draftId, name = 'Witi Kreek') {
  app.dispatch(editDraft(draftId, () => ({name})));
  return app.dispatch(saveDraft(app.getDraft(draftId)));
}

describe('drafts', () => {
  test('an edit is stored as soon as the app leaves the foreground', async () => {
    const draftId = app.dispatch(createDraft(addPastedText('5.2N 55.2W')));

    app.services.deviceMonitor.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect((await startDraftHarness(app.services)).getDraft(draftId)).toEqual(
      app.getDraft(draftId),
    );
  });

  test('an untouched draft is not listed', () => {
    app.dispatch(createTypedDraft());

    expect(selectDrafts(app.getState())).toEqual([]);
  });

  test('text without coordinates creates no draft', () => {
    expect(() =>
      app.dispatch(createDraft(addPastedText('See you at noon'))),
    ).toThrow(NoCoordinatesError);
    expect(selectDrafts(app.getState())).toEqual([]);
  });

  test('discarding deletes the photo', async () => {
    await app.dispatch(discardDraft(await readSwappedPage()));

    expect(await app.listPhotos()).toEqual([]);
  });
});

describe('saveDraft', () => {
  test('records the origin and the automatic fix', async () => {
    expect(await saveAs(await readSwappedPage())).toMatchObject({
      originDetected: 'suriname_dutch',
      autoFixApplied: true,
      autoFixReverted: false,
    });
  });

  test('records a reverted fix', async () => {
    const draftId = await readSwappedPage();
    app.dispatch(editDraft(draftId, setFixReverted('swap', true)));

    expect(await saveAs(draftId)).toMatchObject({autoFixReverted: true});
  });

  test('passes the photo from the draft to the claim', async () => {
    const claim = await saveAs(await readSwappedPage());

    expect(selectDrafts(app.getState())).toEqual([]);
    expect(await app.listPhotos()).toMatchObject([
      {name: `${claim.sourcePhotoId}.jpg`},
    ]);
  });

  test('keeps the draft if the write fails', async () => {
    const draftId = await readSwappedPage();
    jest
      .spyOn(app.services.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(saveAs(draftId)).rejects.toThrow('ENOSPC');
    expect(app.getDraft(draftId).table.rows).toHaveLength(4);
  });

  test('refuses while the zone is unknown', async () => {
    await expect(
      saveAs(app.dispatch(createDraft(addPastedText(UTM_TABLE)))),
    ).rejects.toThrow('"zone"');
  });

  describe('with two parcels', () => {
    const TWO_PARCELS =
      'Block A\n1 5.20N 55.20W\n2 5.20N 55.19W\n3 5.21N 55.19W\nBlock B\n1 5.30N 55.20W\n2 5.30N 55.19W\n3 5.31N 55.19W';

    function saveParcel(draftId, parcelIndex) {
      app.dispatch(editDraft(draftId, changeChoices({parcelIndex})));
      return saveAs(draftId);
    }

    test('keeps the draft until every parcel is saved', async () => {
      const draftId = app.dispatch(createDraft(addPastedText(TWO_PARCELS)));

      await saveParcel(draftId, 0);
      expect(selectDrafts(app.getState())).toHaveLength(1);
      await saveParcel(draftId, 1);
      expect(selectDrafts(app.getState())).toHaveLength(0);
    });
  });
});

describe('editing a saved claim', () => {
  test('keeps the zone and the datum fix', async () => {
    const draftId = app.dispatch(createDraft(addPastedText(UTM_TABLE)));
    app.dispatch(editDraft(draftId, changeChoices({zoneId: '21N'})));
    const claim = await saveAs(draftId);

    const editedClaim = await saveAs(
      app.dispatch(openClaimDraft(claim)),
      'Renamed',
    );

    expect(editedClaim).toMatchObject({
      id: claim.id,
      points: claim.points,
      autoFixApplied: true,
      source: {choices: {zoneId: '21N'}},
    });
  });

  test('keeps corners that were changed without the stored table', async () => {
    const {id} = await saveAs(await readSwappedPage());
    const claim = await app.dispatch(
      updateClaim(id, {points: buildRingPoints()}),
    );

    const editedClaim = await saveAs(
      app.dispatch(openClaimDraft(claim)),
      'Renamed',
    );

    expect(editedClaim.points).toEqual(buildRingPoints());
  });

  test('detects a change made since the draft was opened', async () => {
    const claim = await saveAs(await readSwappedPage());
    const draftId = app.dispatch(openClaimDraft(claim));

    await app.dispatch(updateClaim(claim.id, {points: buildRingPoints()}));

    expect(selectIsDraftOutdated(app.getState(), app.getDraft(draftId))).toBe(
      true,
    );
  });

  test("leaves the claim's photo when the edit is discarded", async () => {
    const claim = await saveAs(await readSwappedPage());

    await app.dispatch(discardDraft(app.dispatch(openClaimDraft(claim))));

    expect(await app.listPhotos()).toHaveLength(1);
  });

  test('does not keep the photo of a deleted claim', async () => {
    const claim = await saveAs(await readSwappedPage());
    app.dispatch(
      editDraft(app.dispatch(openClaimDraft(claim)), () => ({name: 'Unsaved'})),
    );

    await app.dispatch(deleteClaimAndDraft(claim.id));

    expect(await app.listPhotos()).toEqual([]);
  });
});

import fc from 'fast-check';
import { applyOwnerChanges, listChangedSelections, type RoomOwners } from './assignmentDraft';

test('a change for someone whose shift has ended is dropped', () => {
  expect(applyOwnerChanges({ bed1: 'ana' }, { bed1: 'ben' }, ['ana'])).toEqual({ bed1: 'ana' });
});

test('a change of a room that was removed is dropped', () => {
  expect(applyOwnerChanges({ bed1: null }, { bed2: 'ana' }, ['ana'])).toEqual({ bed1: null });
});

test('taking a colleague’s bed sends no selection for that colleague', () => {
  const selections = listChangedSelections(
    { bed1: 'ana', bed2: 'ben' },
    { bed1: 'ana', bed2: 'ana' },
  );
  expect(selections).toEqual([{ staffId: 'ana', roomIds: ['bed1', 'bed2'] }]);
});

test('the selections turn any saved owners into any drafted ones', () => {
  const ownerId = fc.constantFrom('ana', 'ben', 'cem', null);
  const roomOwners = fc.record({ bed1: ownerId, bed2: ownerId, bed3: ownerId, bed4: ownerId });
  fc.assert(
    fc.property(roomOwners, roomOwners, (savedOwners, owners) => {
      const storedOwners: RoomOwners = { ...savedOwners };
      for (const { staffId, roomIds } of listChangedSelections(savedOwners, owners)) {
        for (const roomId of Object.keys(storedOwners)) {
          if (roomIds.includes(roomId)) storedOwners[roomId] = staffId;
          else if (storedOwners[roomId] === staffId) storedOwners[roomId] = null;
        }
      }
      expect(storedOwners).toEqual({ ...owners });
    }),
  );
});

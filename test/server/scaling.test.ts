import { measureCallUsage } from '../support/load/callCost';
import { addWard } from '../support/load/loadHospital';
import { createServerWithRealSender } from '../support/testServer';

test('20 calls read and write as much with 400 beds and 200 staff as with 40 and 20', async () => {
  const server = createServerWithRealSender();
  const hospital = await server.createHospital();
  const ward = await addWard(hospital, 0);
  const smallUsage = await measureCallUsage(server, hospital, {
    ...ward,
    rooms: ward.rooms.slice(0, 20),
  });

  for (let index = 1; index < 10; index += 1) await addWard(hospital, index);
  const largeUsage = await measureCallUsage(server, hospital, {
    ...ward,
    rooms: ward.rooms.slice(20),
  });

  expect(smallUsage.readCount).toBeGreaterThan(0);
  expect(largeUsage).toEqual(smallUsage);
}, 180_000);

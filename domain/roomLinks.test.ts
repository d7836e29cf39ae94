import { buildRoomUrl } from './codes';
import { parseRoomCode } from './roomLinks';

it.each([
  buildRoomUrl('https://wardlight.example', 'ABCDEFGH23'),
  'http://192.0.2.1:8081/r/abcdefgh23/',
  'https://wardlight.example/r/ABCDE-FGH23?source=scanner#top',
  'wardlight://r/ABCDEFGH23',
])('reads the room code of %s', (url) => {
  expect(parseRoomCode(url)).toBe('ABCDEFGH23');
});

it.each([
  'ABCDEFGH23',
  'https://wardlight.example/room',
  'https://wardlight.example/r/',
  'WIFI:S:Guest;;',
])('finds no room code in %s', (text) => {
  expect(parseRoomCode(text)).toBeNull();
});

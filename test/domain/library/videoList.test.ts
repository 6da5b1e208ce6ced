import { filterVideos, sortVideos } from '../../../src/domain/library/videoList';
import { buildVideo } from '../../support/buildVideo';

const TITLES = [
  'Starfall Circuit (Master)',
  '夜明けのパレード ＥＸＰＥＲＴ',
  `Don't say "lazy"`,
  '100% Café ❤️',
  'a/b_c',
];

const buildVideos = (titles) => titles.map((title) => buildVideo({ title }));
const listTitles = (videos) => videos.map((video) => video.title);

test.each([
  ['STARFALL', 'Starfall Circuit (Master)'],
  [' master  star ', 'Starfall Circuit (Master)'],
  ['（ｍａｓ', 'Starfall Circuit (Master)'],
  ['expert', '夜明けのパレード ＥＸＰＥＲＴ'],
  ['ﾊﾟﾚｰﾄﾞ', '夜明けのパレード ＥＸＰＥＲＴ'],
  ['ぱれーど', '夜明けのパレード ＥＸＰＥＲＴ'],
  ['don’t “lazy”', `Don't say "lazy"`],
  ['%', '100% Café ❤️'],
  ['cafe', '100% Café ❤️'],
  ['❤️', '100% Café ❤️'],
  ['_', 'a/b_c'],
  ['/', 'a/b_c'],
])('the search %j finds only %s', (searchText, expected) => {
  expect(listTitles(filterVideos(buildVideos(TITLES), searchText))).toEqual([expected]);
});

test.each(['.*', '\\', '[', '🎵', 'starfall expert'])(
  'the search %j finds nothing',
  (searchText) => {
    expect(filterVideos(buildVideos(TITLES), searchText)).toEqual([]);
  },
);

test.each(['', '   ', '\u3000'])('the blank search %j keeps every video', (searchText) => {
  expect(listTitles(filterVideos(buildVideos(TITLES), searchText))).toEqual(TITLES);
});

test('sorts titles in natural order', () => {
  const videos = buildVideos(['Stage 10', 'Zenith', 'stage 2', 'Étude']);

  expect(listTitles(sortVideos(videos, 'title', 'en-US'))).toEqual([
    'Étude',
    'stage 2',
    'Stage 10',
    'Zenith',
  ]);
});

test('sorts a video that was never opened by its import time', () => {
  const videos = [
    buildVideo({ title: 'Opened first', importedAt: 1, lastOpenedAt: 10 }),
    buildVideo({ title: 'Never opened', importedAt: 20, lastOpenedAt: null }),
    buildVideo({ title: 'Opened last', importedAt: 2, lastOpenedAt: 30 }),
  ];

  expect(listTitles(sortVideos(videos, 'lastOpened', 'en-US'))).toEqual([
    'Opened last',
    'Never opened',
    'Opened first',
  ]);
});

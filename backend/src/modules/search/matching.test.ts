import { serverForEachTest } from '../../../../dev/testing/server';
import { buryHistory, textsFound } from '../../../../dev/testing/server/search';

const server = serverForEachTest();

/** A message, and a query that finds it and no other here. */
const FOUND: [string, string][] = [
  ['Pizza by the LAKE', 'lake PIZZA'],
  ['unbelievable', 'liev'],
  ['A quiz', 'iz qu'],
  ['Crème brûlée', 'creme brulee'],
  ['cafe latte', 'CAFÉ'],
  ['Hôtel'.normalize('NFD'), 'hôtel'],
  ['Große Straße', 'STRASSE'],
  ['Łódź og smørrebrød', 'lodz smorrebrod'],
  ['İstanbul’da ılık', 'ISTANBUL ILIK'],
  ['Đà Nẵng', 'da nang'],
  ["don't say that", 'don’t'],
  ['she said “maybe”…', '"maybe"...'],
  ['bring the blue tent', '“blue tent”'],
  ['run it with --force', '—force'],
  ['Ο κόσμος', 'ΚΟΣ'],
  ['Ещё раз', 'еще'],
  ['мой дом', 'МОЙ'],
  ['شُكْرًا أحمد', 'شكرا احمد'],
  ['שָׁלוֹם', 'שלום'],
  ['צ׳יפס בחו״ל', 'צ\'יפס חו"ל'],
  ['Hawaiʻi', 'hawai’i'],
  ['می\u200Cخواهم ساعت ۱۷:۴۵', 'میخواهم 17:45'],
  ['الرمز 9086', '٩٠٨٦'],
  ['またね〜', 'ね～'],
  ['आज काम है', 'काम'],
  ['周末一起吃火锅', '火锅'],
  ['我的猫很好', '猫 好'],
  ['がっこうへ', 'がっこう'],
  ['ｶﾞｲﾄﾞ ＷｉＦｉ', 'ガイド wifi'],
  ['내일 저녁에 봐'.normalize('NFD'), '저녁'],
  ['ㅋㅋㅠㅠ', 'ㅋㅋ'],
  ['กินข้าวกัน', 'ข้าว'],
  ['yum🍕🌮', '🌮 🍕'],
  ['thanks \u2764', '❤️'],
  ['us 👩‍👩‍👧', '👩‍👩‍👧'],
  ['https://cabins.example/pine-hollow?id=7', 'example/pine'],
  ['soft\u00ADware', 'software'],
  ['first\nsecond', 'second first'],
  ['100% sure', '0%'],
  ['snake_case', 'e_c'],
  ['C:\\games\\', 's\\'],
  ["x:* & !(y|'z')", ":* !(y|'z')"],
];

const NOT_FOUND = [
  'pizza sushi',
  'firstsecond',
  '%%',
  '__',
  'p%a',
  'p_zza',
  'p.*a',
  'कम',
  'かっこう',
  '저녀',
  'ขาว',
  'мои',
];

describe.each([
  ['among the newest messages', false],
  ['through the index', true],
])('%s', (_, isOld) => {
  const resultsOf = (queries: string[]) =>
    Promise.all(queries.map(async (q) => [q, await textsFound(server.host, { q })]));

  beforeEach(async () => {
    await Promise.all(FOUND.map(([text]) => server.host.send(server.general.id, text)));
    if (isOld) await buryHistory(server);
  });

  test('each kind of text is found as people would type it', async () => {
    expect(await resultsOf(FOUND.map(([, query]) => query))).toEqual(
      FOUND.map(([text, query]) => [query, [text]]),
    );
  });

  test('a missing word, a wildcard or a mark that makes another word finds nothing', async () => {
    expect(await resultsOf(NOT_FOUND)).toEqual(NOT_FOUND.map((query) => [query, []]));
  });
});

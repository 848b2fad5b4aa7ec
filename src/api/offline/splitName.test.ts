import { splitName } from './splitName';

test.each([
  ['Sir John Soane’s Museum', 'sir john soanes museum'],
  ['Soane´s', 'soanes'],
  ['Cafe\u0301 OTO', 'cafe oto'],
  ['V&A', 'v and a'],
  ['St Martin-in-the-Fields', 'st martin in fields'],
  ['The', 'the'],
  ["Søren's Œuvre", 'sorens oeuvre'],
  ['Æthelred', 'aethelred'],
  ['Þórður', 'thordur'],
  ['Ħaġar Qim', 'hagar qim'],
  ['Ǿresund', 'oresund'],
  ['Łódź', 'lodz'],
  ['Đoković', 'dokovic'],
  ['Topkapı İstanbul', 'topkapi istanbul'],
  ['Große Straße', 'grosse strasse'],
  ['Dungeon™', 'dungeontm'],
  ['% _', ''],
])('splits "%s" into "%s", as the server does', (name, expected) => {
  expect(splitName(name).join(' ')).toBe(expected);
});

import {expect, test} from 'vitest';
import {splitFolderPath} from './folderPaths';
import {listSubtreeIds} from './folderTree';
import {normalizeHashtag, parseHashtags} from './hashtags';
import {itemUpdateSchema} from './schemas';

test.each([
  ['#camera #Video', ['camera', 'Video']],
  ['＃カメラ\u3000ｶﾒﾗ', ['カメラ']],
  ['#a#b  A\n#', ['a', 'b']],
  ['', []],
])('parseHashtags(%j) returns %j', (text, expectedHashtags) => {
  expect(parseHashtags(text)).toEqual(expectedHashtags);
});

test('normalizeHashtag ignores the prefix, case and width', () => {
  expect(normalizeHashtag('＃ＤＩＹｶﾒﾗ')).toBe('diyカメラ');
});

test('itemUpdateSchema converts blank values and adds no default', () => {
  expect(itemUpdateSchema.parse({})).toEqual({});
  expect(
    itemUpdateSchema.parse({
      isbn: ' ',
      author: '',
      description: null,
      price: 0,
    }),
  ).toEqual({isbn: null, author: null, description: '', price: null});
});

test('splitFolderPath trims names and omits empty ones', () => {
  expect(splitFolderPath('/Cameras / Lenses//')).toEqual(['Cameras', 'Lenses']);
});

test('listSubtreeIds finds descendants that precede their parent', () => {
  const folders = [
    {id: 'c', parentId: 'b'},
    {id: 'b', parentId: 'a'},
    {id: 'a', parentId: null},
    {id: 'd', parentId: null},
  ];
  expect(listSubtreeIds(folders, 'a')).toEqual(['a', 'b', 'c']);
});
